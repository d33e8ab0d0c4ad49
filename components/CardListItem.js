import { StyleSheet, View } from "react-native";
import { RowDivider } from "./RowDivider";
import { radius, useAppTheme } from "./theme";

/** Wraps one row of a virtualized list, so that consecutive rows look like one Card. */
export function CardListItem({ isFirst, isLast, children }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: "hidden" },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
