import { StyleSheet, View } from "react-native";
import { radius, useAppTheme } from "./theme";

/** `fraction` is from 0 to 1. The bar is decorative unless it has an `accessibilityLabel`. */
export function ProgressBar({ fraction, colorHex, height = 6, accessibilityLabel, style }) {
  const { colors } = useAppTheme();
  const accessibilityProps = accessibilityLabel && {
    accessible: true,
    accessibilityLabel,
    role: "progressbar",
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(fraction * 100),
  };
  return (
    <View style={[styles.rounded, { height, backgroundColor: colors.track }, style]} {...accessibilityProps}>
      {fraction > 0 && (
        <View
          style={[
            styles.rounded,
            { height, width: `${fraction * 100}%`, minWidth: height, backgroundColor: colorHex ?? colors.primary },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.pill },
});
