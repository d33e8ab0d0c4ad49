import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Circle, Marker, Polygon } from "react-native-maps";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { convertCameraToRegion, convertRegionToCamera } from "../geo/regions";

const MOVE_DURATION_MS = 400;

/**
 * Apple Maps as the overlay's base map. Cameras describe the whole view of `size`. `insets` are the edges that
 * controls cover; the Apple logo and the legal link stay clear of them. `children` are the components attached below.
 */
export function AppleBaseMap({
  ref,
  initialCamera,
  size,
  insets,
  isDark,
  onCameraChange,
  onPress,
  onLongPress,
  children,
}) {
  const safeAreaInsets = useSafeAreaInsets();
  const mapRef = useRef(null);
  const isReadyRef = useRef(false);
  const pendingCameraRef = useRef(null);
  const [initialRegion] = useState(() => getMapKitRegion(initialCamera, size, insets));

  function moveCamera(camera, { isAnimated }) {
    if (isReadyRef.current) {
      mapRef.current.animateToRegion(getMapKitRegion(camera, size, insets), isAnimated ? MOVE_DURATION_MS : 0);
    } else {
      // The native view applies initialRegion when it starts to render, which would undo an earlier move.
      pendingCameraRef.current = camera;
    }
  }

  function handleMapReady() {
    isReadyRef.current = true;
    if (pendingCameraRef.current) moveCamera(pendingCameraRef.current, { isAnimated: false });
  }

  function handleRegionChangeComplete(region) {
    // The native view reports a span that is NaN as 0.
    if (region.longitudeDelta > 0) onCameraChange(getViewCamera(region, size, insets));
  }

  function handlePress(event) {
    onPress(event.nativeEvent.coordinate);
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={getMapPadding(insets, safeAreaInsets)}
      mapType="mutedStandard"
      userInterfaceStyle={isDark ? "dark" : "light"}
      rotateEnabled={false}
      pitchEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={handlePress}
      // A marker has its own tap recognizer, which takes the tap from the map.
      onMarkerPress={handlePress}
      onLongPress={(event) => onLongPress(event.nativeEvent.coordinate)}
    >
      {children}
    </MapView>
  );
}

/** A circle whose `radius` is in points at every zoom. */
function Dot({ coordinate, radius, fillColor, strokeColor, strokeWidth }) {
  const diameter = 2 * radius + strokeWidth;
  return (
    <Marker coordinate={coordinate}>
      <View
        style={{
          width: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          borderWidth: strokeWidth,
          borderColor: strokeColor,
          backgroundColor: fillColor,
        }}
      />
    </Marker>
  );
}

AppleBaseMap.Polygon = Polygon;
AppleBaseMap.Circle = Circle;
AppleBaseMap.Dot = Dot;

/** mapPadding sets the view's layoutMargins, to which UIKit adds the safe area. */
function getMapPadding(insets, safeAreaInsets) {
  return Object.fromEntries(
    ["top", "right", "bottom", "left"].map((edge) => [edge, Math.max(0, insets[edge] - safeAreaInsets[edge])]),
  );
}

/** A MapKit region covers only the area inside the layout margins. The offsets go from the view's centre to its centre. */
function getMarginArea(size, { top, right, bottom, left }) {
  return {
    width: size.width - left - right,
    height: size.height - top - bottom,
    offsetX: (left - right) / 2,
    offsetY: (top - bottom) / 2,
  };
}

function getMapKitRegion({ x, y, scale }, size, insets) {
  const area = getMarginArea(size, insets);
  return convertCameraToRegion({ x: x + area.offsetX / scale, y: y + area.offsetY / scale, scale }, area);
}

function getViewCamera(mapKitRegion, size, insets) {
  const area = getMarginArea(size, insets);
  const { x, y, scale } = convertRegionToCamera(mapKitRegion, area);
  return { x: x - area.offsetX / scale, y: y - area.offsetY / scale, scale };
}
