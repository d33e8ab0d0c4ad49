import { useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Circle, Marker, Polygon } from "react-native-maps";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMapKitCamera } from "./useMapKitCamera";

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
  const { initialRegion, moveCamera, reportCamera, handleMapReady } = useMapKitCamera(mapRef, {
    initialCamera,
    size,
    insets,
    onCameraChange,
  });

  function handlePress({ nativeEvent }) {
    // The press event of each polygon or marker under the finger also bubbles up to the map, with its own action.
    if (nativeEvent.action === "press") onPress(nativeEvent.coordinate);
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <MapView
      ref={mapRef}
      // With an explicit size, the native view resizes in the same commit as `size` and `insets`.
      style={[styles.map, size]}
      initialRegion={initialRegion}
      mapPadding={getMapPadding(insets, safeAreaInsets)}
      mapType="mutedStandard"
      userInterfaceStyle={isDark ? "dark" : "light"}
      rotateEnabled={false}
      pitchEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={reportCamera}
      onPress={handlePress}
      // A marker has its own tap recognizer, which takes the tap from the map.
      onMarkerPress={(event) => onPress(event.nativeEvent.coordinate)}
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

const styles = StyleSheet.create({
  map: { position: "absolute" },
});
