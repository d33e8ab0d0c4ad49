import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing, useAppTheme } from "./theme";

const THUMB_INSET = 3;

/** `options` is `[{ value, label }]`. Each segment is a button with a selected state. */
export function SegmentedControl({ options, value, onChange, style }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.track }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="button"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.thumb }]}>
              <AppText color={isSelected ? "text" : "textSecondary"} weight="600" style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.tile },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: THUMB_INSET },
  thumb: { flexGrow: 1, justifyContent: "center", padding: spacing.xs, borderRadius: radius.tile - THUMB_INSET },
  label: { fontSize: 14, lineHeight: 18, textAlign: "center" },
  pressed: { opacity: PRESSED_OPACITY },
});
