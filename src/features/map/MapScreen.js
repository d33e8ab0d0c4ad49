import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useAppTheme } from "../../../components/theme";
import { useServices } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { selectProgress, selectVisitedCodesByProvince } from "../../redux/progressSelectors";
import { selectSettings, setMapMode } from "../../redux/settingsSlice";
import { markVisit } from "../../redux/visitActions";
import { EmptyHint } from "./controls/EmptyHint";
import { MapCredit } from "./controls/MapCredit";
import { MapToolbar } from "./controls/MapToolbar";
import { ProgressHeader } from "./controls/ProgressHeader";
import { ShowAllButton } from "./controls/ShowAllButton";
import { StatusBarScrim } from "./controls/StatusBarScrim";
import { CONTROL_GAP } from "./getMapLayout";
import { HerePanel } from "./here/HerePanel";
import { OverlayMap } from "./overlay/OverlayMap";
import { OwnMap } from "./own/OwnMap";
import { MunicipalityCard } from "./panel/MunicipalityCard";
import { SheetPanel } from "./panel/SheetPanel";
import { SidePanel } from "./panel/SidePanel";
import { useMapLayout } from "./useMapLayout";
import { useMapSelection } from "./useMapSelection";

export function MapScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { colors } = useAppTheme();
  const { dataset, haptics } = useServices();
  const progress = useDatasetSelector(selectProgress);
  const visitedCodesByProvince = useDatasetSelector(selectVisitedCodesByProvince);
  const isOverlay = useSelector((state) => selectSettings(state).mapMode === "overlay");

  const mapRef = useRef(null);
  const [initialRegion, setInitialRegion] = useState(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [{ selectedCode, focusRequest, userPosition, hereRequestId }, selectionActions] = useMapSelection();
  const hasHint = progress.visitedCount === 0;
  const hasPanel = hereRequestId !== null || selectedCode !== null;
  const layout = useMapLayout({ hasHint, hasPanel });
  const hasSheet = hasPanel && !layout.hasSidePanel;

  const focusCode = route.params?.focusCode;
  useEffect(() => {
    if (focusCode && dataset.hasMunicipality(focusCode)) {
      selectionActions.focusMunicipality(focusCode);
      // Clearing the parameter lets the same municipality be focused again.
      navigation.setParams({ focusCode: undefined });
    }
  }, [dataset, focusCode, navigation, selectionActions]);

  // The panel is measured after it opens, so a request is repeated when the covered edges change.
  useEffect(() => {
    if (focusRequest) {
      mapRef.current.focusMunicipality(focusRequest.code);
    }
  }, [focusRequest, layout.contentInsets.bottom, layout.contentInsets.right]);

  const openDetail = useCallback(
    (municipalityCode) => navigation.navigate("Detail", { municipalityCode }),
    [navigation],
  );

  const markMunicipality = useCallback(
    (municipalityCode, source = "manual") => {
      const change = dispatch(markVisit({ municipalityCode, source }));
      if (change) {
        haptics.playMark();
      }
      selectionActions.closePanel();
      openDetail(municipalityCode);
    },
    [dispatch, haptics, openDetail, selectionActions],
  );

  const pressMunicipality = useCallback(
    (code) => {
      if (code) {
        haptics.playSelection();
      }
      selectionActions.selectMunicipality(code);
    },
    [haptics, selectionActions],
  );

  function showAll() {
    selectionActions.clearFocusRequest();
    mapRef.current.showAll();
  }

  function toggleLayer() {
    setInitialRegion(mapRef.current.getRegion());
    dispatch(setMapMode(isOverlay ? "own" : "overlay"));
  }

  const ActiveMap = isOverlay ? OverlayMap : OwnMap;
  const Panel = layout.hasSidePanel ? SidePanel : SheetPanel;
  const panel = hasPanel && (
    <Panel
      maxHeight={layout.maxPanelHeight}
      onClose={selectionActions.closePanel}
      onHeightChange={layout.setPanelHeight}
    >
      {hereRequestId === null ? (
        <MunicipalityCard municipalityCode={selectedCode} onMark={markMunicipality} onOpenDetail={openDetail} />
      ) : (
        <HerePanel
          key={hereRequestId}
          onPositionChange={selectionActions.setUserPosition}
          onFocusMunicipality={selectionActions.focusHereResult}
          onMark={(code) => markMunicipality(code, "gps")}
          onOpenDetail={openDetail}
        />
      )}
    </Panel>
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.mapBackground }]}>
      <ActiveMap
        ref={mapRef}
        initialRegion={initialRegion}
        size={layout.size}
        homeInsets={layout.homeInsets}
        contentInsets={layout.contentInsets}
        visitedCodesByProvince={visitedCodesByProvince}
        selectedCode={selectedCode}
        userPosition={userPosition}
        onPressMunicipality={pressMunicipality}
        onLongPressMunicipality={markMunicipality}
        onZoomedChange={setIsZoomed}
      />
      <StatusBarScrim height={layout.column.top + CONTROL_GAP} />
      <View style={[styles.column, layout.column]}>
        <View onLayout={layout.measureHeader}>
          <ProgressHeader progress={progress} onShare={() => navigation.navigate("Share")} />
        </View>
        {isZoomed && <ShowAllButton onPress={showAll} />}
        <View aria-hidden={hasSheet} style={styles.bottomControls}>
          {layout.hasSidePanel && panel}
          {hasHint && !hasPanel && (
            <EmptyHint onScanPhotos={() => navigation.navigate("PhotoScan")} onLayout={layout.measureHint} />
          )}
          <MapToolbar
            isOverlay={isOverlay}
            onSearch={() => navigation.navigate("Search")}
            onToggleLayer={toggleLayer}
            onLocate={selectionActions.startLocating}
            onStats={() => navigation.navigate("Stats")}
            onSettings={() => navigation.navigate("Settings")}
          />
        </View>
      </View>
      <MapCredit insets={layout.contentInsets} />
      {hasSheet && panel}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  column: { position: "absolute", gap: CONTROL_GAP, pointerEvents: "box-none" },
  bottomControls: { marginTop: "auto", gap: CONTROL_GAP },
});
