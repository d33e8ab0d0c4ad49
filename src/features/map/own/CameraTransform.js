import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getLayerTransform } from "./cameraMath";

/**
 * The coordinate system of CameraTransform's children. iOS reads a translation as a 32-bit float; an origin in the
 * middle of the country keeps its error under 0.1 pt at the largest scale.
 */
export const REFERENCE_CAMERA = { x: -2.5, y: -42, scale: 1_500 };

/** Moves its children from REFERENCE_CAMERA to the live `camera`. It is the map's only animated transform. */
export function CameraTransform({ camera, viewSize, children }) {
  const transformStyle = useAnimatedStyle(() => ({ transform: getLayerTransform(REFERENCE_CAMERA, camera.get()) }));
  return (
    <Animated.View testID="map-camera" style={[styles.parent, viewSize, transformStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  parent: { position: "absolute", pointerEvents: "none" },
});
