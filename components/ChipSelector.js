import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing, useAppTheme } from "./theme";

function Chip({ label, isSelected, onPress }) {
  const { colors } = useAppTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, colorStyle]}>
        <AppText weight="600" color={isSelected ? "onFill" : "textSecondary"}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

/**
 * A single choice among more `options` (`[{ value, label }]`) than fit in a SegmentedControl. The chips scroll
 * sideways, into the screen margins, unless `isWrapped` is set.
 */
export function ChipSelector({ options, value, onChange, isWrapped = false }) {
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (isWrapped) {
    return <View style={styles.wrappedChips}>{chips}</View>;
  }
  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrolledChips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrolledChips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  wrappedChips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingVertical: spacing.xs },
  chip: { paddingHorizontal: spacing.lg, paddingVertical: 6, borderRadius: radius.pill, borderWidth: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
