import { useEffect, useEffectEvent, useImperativeHandle, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { getViewport } from "../../../src/features/map/overlay/buildShapes";
import { buildProvinceOutlines } from "../../../src/features/map/overlay/buildOverlayFrame";
import { getLayerTransform } from "../../../src/features/map/own/cameraMath";
import { DrawnViewContext, FakePolygon } from "./FakeMapShapes";
import { useFakeMapGestures } from "./useFakeMapGestures";

const LIGHT_PALETTE = { sea: "#c9e1f0", land: "#f3f1ea", blank: "#f6f4ee", grid: "#e2dfd5", text: "#4b5563" };
const DARK_PALETTE = { sea: "#16233d", land: "#2b3038", blank: "#24272c", grid: "#34383f", text: "#c4c9d1" };
const GRID_CELL_SIZE = 32;

/** Draws its children over a plain base. During a gesture it transforms the last drawing. */
export function FakeBaseMap({ ref, dataset, hasTiles, ...props }) {
  const { size, insets, isDark, onCameraChange, children, ...gestureProps } = props;
  const { gesture, camera, settledCamera, moveCamera, handleWheel } = useFakeMapGestures({ size, ...gestureProps });
  const drawnView = useMemo(() => ({ camera: settledCamera, size }), [settledCamera, size]);
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(() => {
    reportCamera(settledCamera);
  }, [settledCamera]);

  useImperativeHandle(ref, () => ({ moveCamera }));

  const base = useMemo(
    () =>
      hasTiles ? (
        <Land dataset={dataset} {...drawnView} color={palette.land} />
      ) : (
        <Path testID="base-map-grid" d={buildGridPath(drawnView.size)} stroke={palette.grid} />
      ),
    [dataset, drawnView, hasTiles, palette],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="base-map"
        collapsable={false}
        onWheel={handleWheel}
        style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: hasTiles ? palette.sea : palette.blank }]}
      >
        <View style={[styles.drawing, size, { transform: getLayerTransform(settledCamera, camera) }]}>
          <Svg {...size} style={styles.svg}>
            <DrawnViewContext value={drawnView}>
              {base}
              {children}
            </DrawnViewContext>
          </Svg>
        </View>
        {/* Marks where MapKit draws its logo and legal link. */}
        <Text
          allowFontScaling={false}
          style={[styles.legalLink, { left: insets.left, bottom: insets.bottom, color: palette.text }]}
        >
          Legal
        </Text>
      </View>
    </GestureDetector>
  );
}

function Land({ dataset, camera, size, color }) {
  return buildProvinceOutlines(dataset, getViewport(camera, size)).map(({ id, coordinates, holes }) => (
    <FakePolygon key={id} coordinates={coordinates} holes={holes} fillColor={color} strokeColor={color} />
  ));
}

function buildGridPath({ width, height }) {
  let path = "";
  for (let x = 0; x < width; x += GRID_CELL_SIZE) path += `M${x} 0V${height}`;
  for (let y = 0; y < height; y += GRID_CELL_SIZE) path += `M0 ${y}H${width}`;
  return path;
}

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
  drawing: { pointerEvents: "none" },
  legalLink: {
    position: "absolute",
    marginLeft: 16,
    marginBottom: 6,
    fontSize: 10,
    textDecorationLine: "underline",
    pointerEvents: "none",
  },
  svg: { overflow: "visible" },
});
