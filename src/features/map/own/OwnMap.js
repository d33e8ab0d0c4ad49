import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import { useAppTheme } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { getWorldRect } from "../../../geo/frame/buildFrame";
import { isVacatedByInset, unprojectPoint } from "../../../geo/projection";
import { findPressedCode } from "../findPressedCode";
import { getCameraRegion, getFocusCamera, getHomeCamera, getRegionCamera, getRevealCamera } from "./cameraFraming";
import { clampCamera } from "./cameraMath";
import { CameraTransform } from "./CameraTransform";
import { FrameLayers } from "./FrameLayers";
import { buildOverviewFrame, buildSettledFrame } from "./mapFrames";
import { useMapCamera } from "./useMapCamera";
import { useMapGestures } from "./useMapGestures";

function useCameraLimits(dataset, size, { top, right, bottom, left }) {
  return useMemo(() => {
    const worldRect = getWorldRect(dataset);
    return { worldRect, home: getHomeCamera(worldRect, size, { top, right, bottom, left }) };
  }, [dataset, size, top, right, bottom, left]);
}

/** The app's own map: an overview of the country that stays mounted and, once zoomed, a frame of the settled camera. */
export function OwnMap({
  ref,
  initialRegion,
  size,
  homeInsets,
  contentInsets,
  visitedCodesByProvince,
  selectedCode,
  userPosition,
  onPressMunicipality,
  onLongPressMunicipality,
  onZoomedChange,
}) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const limits = useCameraLimits(dataset, size, homeInsets);
  const [settledCamera, setSettledCamera] = useState(() =>
    initialRegion ? clampCamera(getRegionCamera(initialRegion, size), limits) : limits.home,
  );
  const cameraControls = useMapCamera(settledCamera, setSettledCamera);
  const { camera, opacity, getTargetCamera, moveCamera, applyLimits } = cameraControls;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const isZoomed = !settledCamera.isHome;

  useEffect(() => {
    onZoomedChange(isZoomed);
  }, [isZoomed, onZoomedChange]);

  useEffect(() => {
    scheduleOnUI(applyLimits, limits);
  }, [applyLimits, limits]);

  const revealSelection = useEffectEvent(() => {
    const target = getTargetCamera();
    if (selectedCode && !target.isHome) {
      const { labelPoint } = dataset.getMunicipality(selectedCode);
      const revealCamera = getRevealCamera(labelPoint, target, size, contentInsets);
      if (revealCamera) {
        scheduleOnUI(moveCamera, revealCamera);
      }
    }
  });
  useEffect(() => revealSelection(), [selectedCode, contentInsets.bottom, contentInsets.right]);

  useImperativeHandle(ref, () => ({
    focusMunicipality: (code) =>
      scheduleOnUI(moveCamera, getFocusCamera(dataset.getMunicipality(code), size, contentInsets, userPosition)),
    showAll: () => scheduleOnUI(moveCamera, limits.home),
    getRegion: () => (getTargetCamera().isHome ? null : getCameraRegion(getTargetCamera(), size)),
  }));

  const findCode = useCallback(
    (point) =>
      isVacatedByInset(point)
        ? null
        : findPressedCode(dataset, { coordinate: unprojectPoint(point), pointsPerDegree: point.scale, selectedCode }),
    [dataset, selectedCode],
  );
  const onTap = useCallback((point) => onPressMunicipality(findCode(point)), [findCode, onPressMunicipality]);
  const onLongPress = useCallback(
    (point) => {
      const code = findCode(point);
      if (code) {
        onLongPressMunicipality(code);
      }
    },
    [findCode, onLongPressMunicipality],
  );
  const gesture = useMapGestures({ cameraControls, limits, size, onTap, onLongPress });

  const homeScale = limits.home.scale;
  const overviewFrame = useMemo(() => buildOverviewFrame(dataset, homeScale), [dataset, homeScale]);
  const settledFrame = useMemo(
    () => (settledCamera.isHome ? null : buildSettledFrame(dataset, settledCamera, size)),
    [dataset, settledCamera, size],
  );
  const layerProps = { dataset, camera, viewSize: size, visitedCodesByProvince, colors };
  const annotations = { selectedCode, userPosition, insetLabel: t("map.inset") };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="img"
        accessibilityLabel={t("map.label")}
        accessibilityHint={t("map.accessibilityHint")}
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.map, fadeStyle]}
      >
        <CameraTransform camera={camera} viewSize={size}>
          <FrameLayers
            key={homeScale}
            testID="map-overview"
            frame={overviewFrame}
            annotations={annotations}
            {...layerProps}
          />
          {settledFrame && (
            <FrameLayers
              key={JSON.stringify(settledCamera)}
              testID="map-settled"
              frame={settledFrame}
              annotations={annotations}
              {...layerProps}
            />
          )}
        </CameraTransform>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
});
