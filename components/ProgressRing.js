import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useAppTheme } from "./theme";

/** `fraction` is from 0 to 1. `children` are centred inside the ring. */
export function ProgressRing({ fraction, size, strokeWidth, colorHex, children }) {
  const { colors } = useAppTheme();
  const center = size / 2;
  const ringRadius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = { cx: center, cy: center, r: ringRadius, strokeWidth, fill: "none" };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circleProps} stroke={colors.track} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={colorHex ?? colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
