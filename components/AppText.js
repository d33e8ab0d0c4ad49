import { StyleSheet, Text } from "react-native";
import { MAX_FONT_SCALE, typography, useAppTheme } from "./theme";

// As in iOS Dynamic Type, large styles grow less than body text.
const MAX_FONT_SCALE_BY_VARIANT = { numeral: 1.4, largeTitle: 1.5, title: 1.6 };

/** `variant` is a key of `typography`, and `color` is a key of the theme's `colors`. */
export function AppText({ variant = "body", color = "text", weight, isTabular = false, style, ...textProps }) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: weight },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
