import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { interpolateColor } from "react-native-reanimated";
import { useDispatch, useSelector } from "react-redux";
import { AppButton } from "../../../components/AppButton";
import { BottomActionBar } from "../../../components/BottomActionBar";
import { Card } from "../../../components/Card";
import { RowDivider } from "../../../components/RowDivider";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { spacing, useAppTheme } from "../../../components/theme";
import { useServices } from "../../context/ServicesContext";
import { selectConflictingDraft } from "../../redux/noteConflictsSlice";
import { markVisit, unmarkVisit } from "../../redux/visitActions";
import { selectVisit } from "../../redux/visitSelectors";
import { DetailHeader } from "./DetailHeader";
import { FactTiles } from "./FactTiles";
import { NoteConflict } from "./note/NoteConflict";
import { NoteField } from "./note/NoteField";
import { PhotosSection } from "./photos/PhotosSection";
import { ProvinceLink } from "./ProvinceLink";
import { UnmarkAction } from "./UnmarkAction";
import { COLUMN_GAP, useDetailLayout } from "./useDetailLayout";
import { useDetailNavigationBar } from "./useDetailNavigationBar";
import { useUndoableDispatch } from "./useUndoableDispatch";
import { VisitDateField } from "./VisitDateField";
import { WikipediaSection } from "./wikipedia/WikipediaSection";

const PROVINCE_TINT_RATIO = 0.18;
// Beyond this scroll offset the navigation bar covers the name, and shows it as its title.
const NAME_SCROLL_OFFSET = 64;

export function MunicipalityDetail({ municipality }) {
  const { code: municipalityCode, name, provinceCode } = municipality;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { dataset, haptics } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dispatchWithUndo = useUndoableDispatch();
  const visit = useSelector((state) => selectVisit(state, municipalityCode));
  const conflictingDraft = useSelector((state) => selectConflictingDraft(state, municipalityCode));
  const noteFieldRef = useRef(null);
  const [editingTitle, setEditingTitle] = useState(null);
  const [isNameCovered, setIsNameCovered] = useState(false);
  const { hasTwoColumns, maxWidth, columnWidth } = useDetailLayout(Boolean(visit));
  const columnStyle = [styles.column, { width: columnWidth }];

  const tintRange = [colors.background, dataset.getProvince(provinceCode).colorHex];
  const headerColor = interpolateColor(PROVINCE_TINT_RATIO, [0, 1], tintRange, "RGB", { gamma: 1 });

  useDetailNavigationBar({
    municipalityCode,
    title: editingTitle ?? (isNameCovered ? name : ""),
    backgroundColor: headerColor,
    isEditing: editingTitle !== null,
  });

  function handleMark() {
    dispatch(markVisit({ municipalityCode }));
    haptics.playMark();
    AccessibilityInfo.announceForAccessibility(t("detail.marked", { name }));
  }

  function handleUnmark() {
    // Undo restores the stored note, so a pending draft is saved first.
    noteFieldRef.current?.saveDraft();
    dispatchWithUndo(unmarkVisit(municipalityCode), t("detail.unmark.done", { name }));
    navigation.goBack();
  }

  return (
    <>
      <ScreenScrollView
        maxWidth={maxWidth}
        scrollEventThrottle={32}
        onScroll={(event) => setIsNameCovered(event.nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}
      >
        <DetailHeader
          municipality={municipality}
          isVisited={Boolean(visit)}
          backgroundColor={headerColor}
          maxWidth={maxWidth}
        />
        <View style={[styles.columns, hasTwoColumns && styles.row]}>
          <View style={columnStyle}>
            <FactTiles municipality={municipality} />
            {visit && (
              <>
                <Card isPadded={false}>
                  <VisitDateField visit={visit} />
                  <RowDivider />
                  {conflictingDraft ? (
                    <NoteConflict visit={visit} draftNote={conflictingDraft} />
                  ) : (
                    <NoteField ref={noteFieldRef} visit={visit} onEditingTitleChange={setEditingTitle} />
                  )}
                </Card>
                <PhotosSection municipalityCode={municipalityCode} width={columnWidth} />
              </>
            )}
          </View>
          <View style={columnStyle}>
            <WikipediaSection municipality={municipality} />
            <ProvinceLink provinceCode={provinceCode} />
            {visit && <UnmarkAction name={name} onUnmark={handleUnmark} />}
          </View>
        </View>
      </ScreenScrollView>
      {!visit && (
        <BottomActionBar>
          <AppButton icon="map-marker-check-outline" label={t("detail.mark")} onPress={handleMark} />
        </BottomActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { gap: COLUMN_GAP },
  row: { flexDirection: "row" },
  column: { gap: spacing.md },
});
