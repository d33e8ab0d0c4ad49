import { StyleSheet, View } from "react-native";
import { radius, spacing, useAppTheme } from "./theme";

/** A bordered surface. A card of ListRows takes `isPadded={false}`; a card over the map takes `isFloating`. */
export function Card({ isPadded = true, isFloating = false, style, ...viewProps }) {
  const { colors, floatingShadow } = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isPadded ? styles.padded : styles.clipped,
        isFloating && { boxShadow: floatingShadow },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
  padded: { padding: spacing.lg },
  clipped: { overflow: "hidden" },
});
