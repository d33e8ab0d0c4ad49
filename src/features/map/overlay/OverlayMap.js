import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useAppTheme } from "../../../../components/theme";
import { useServices } from "../../../context/ServicesContext";
import { convertCameraToRegion, convertRegionToCamera } from "../../../geo/regions";
import { findPressedCode } from "../findPressedCode";
import { buildOverlayFrame } from "./buildOverlayFrame";
import { getViewport } from "./buildShapes";
import {
  getOverlayFocusCamera,
  getOverlayHomeCamera,
  getOverlayRevealCamera,
  isNearHomeCamera,
} from "./overlayCameras";
import { DotLayer, PositionLayer } from "./PointLayers";
import { OutlineLayer, SelectionLayer, VisitedLayer } from "./PolygonLayers";

/** The municipalities as a translucent layer over the base map. It has the props and the handle of OwnMap. */
export function OverlayMap({ ref, ...props }) {
  const { initialRegion, size, homeInsets, contentInsets, visitedCodesByProvince, selectedCode, userPosition } = props;
  const { onPressMunicipality, onLongPressMunicipality, onZoomedChange } = props;
  const { BaseMap, dataset } = useServices();
  const { dark } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const baseMapRef = useRef(null);

  const homeCamera = getOverlayHomeCamera(size, homeInsets);
  const [initialCamera] = useState(initialRegion ? convertRegionToCamera(initialRegion, size) : homeCamera);
  const [camera, setCamera] = useState(initialCamera);
  const [isZoomed, setIsZoomed] = useState(Boolean(initialRegion));
  const selectedMunicipality = selectedCode ? dataset.getMunicipality(selectedCode) : null;
  const isSelectionVisited = visitedCodesByProvince[selectedMunicipality?.provinceCode]?.includes(selectedCode);

  const viewport = useMemo(() => getViewport(camera, size), [camera, size]);
  const frame = useMemo(
    () => buildOverlayFrame(dataset, viewport, visitedCodesByProvince),
    [dataset, viewport, visitedCodesByProvince],
  );

  function moveCamera(targetCamera) {
    baseMapRef.current.moveCamera(targetCamera, { isAnimated: !isMotionReduced });
  }

  function handleCameraChange(nextCamera) {
    setCamera(nextCamera);
    setIsZoomed(!isNearHomeCamera(nextCamera, homeCamera));
  }

  function findCode(coordinate) {
    return findPressedCode(dataset, { coordinate, pointsPerDegree: camera.scale, selectedCode });
  }

  function handleLongPress(coordinate) {
    const code = findCode(coordinate);
    if (code) onLongPressMunicipality(code);
  }

  const refitCountry = useEffectEvent(() => {
    if (!isZoomed) baseMapRef.current.moveCamera(homeCamera, { isAnimated: false });
  });
  useEffect(() => refitCountry(), [size]);

  const revealSelection = useEffectEvent(() => {
    if (!isZoomed || !selectedMunicipality) return;
    const revealCamera = getOverlayRevealCamera(selectedMunicipality.labelPoint, camera, size, contentInsets);
    if (revealCamera) moveCamera(revealCamera);
  });
  useEffect(() => revealSelection(), [selectedCode, contentInsets.bottom, contentInsets.right]);

  useEffect(() => {
    onZoomedChange(isZoomed);
  }, [isZoomed, onZoomedChange]);

  useImperativeHandle(ref, () => ({
    focusMunicipality: (code) =>
      moveCamera(getOverlayFocusCamera(dataset.getMunicipality(code), size, contentInsets, userPosition)),
    showAll: () => moveCamera(homeCamera),
    getRegion: () => (isZoomed ? convertCameraToRegion(camera, size) : null),
  }));

  return (
    <BaseMap
      ref={baseMapRef}
      initialCamera={initialCamera}
      size={size}
      insets={contentInsets}
      isDark={dark}
      onCameraChange={handleCameraChange}
      onPress={(coordinate) => onPressMunicipality(findCode(coordinate))}
      onLongPress={handleLongPress}
    >
      <OutlineLayer shapes={frame.outlines} />
      <VisitedLayer fills={frame.fills} />
      {selectedMunicipality && (
        <SelectionLayer
          // MapKit draws overlays in the order of their insertion, so the selection mounts again above new shapes.
          key={`${viewport.bbox} ${isSelectionVisited}`}
          code={selectedCode}
          isVisited={isSelectionVisited}
          viewport={viewport}
        />
      )}
      <DotLayer
        pointsPerDegree={camera.scale}
        selectedCode={selectedCode}
        visitedCodesByProvince={visitedCodesByProvince}
      />
      {userPosition && <PositionLayer position={userPosition} />}
    </BaseMap>
  );
}
