import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const PEAK_OPACITY = 0.3;
const TIMING = { duration: 900, reduceMotion: ReduceMotion.Never };

/** Replaces the confetti under Reduce Motion: colorHex fades in and out over the screen. */
export function ColorFade({ colorHex }) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withSequence(ReduceMotion.Never, withTiming(PEAK_OPACITY, TIMING), withTiming(0, TIMING)));
  }, [opacity]);
  return (
    <Animated.View
      testID="celebration-fade"
      style={[StyleSheet.absoluteFill, styles.layer, { backgroundColor: colorHex }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
});
