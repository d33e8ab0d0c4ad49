import { StyleSheet, View } from "react-native";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { radius, spacing, useAppTheme } from "./theme";
import { TONE_COLORS } from "./tones";

export function Badge({ label, icon, tone = "neutral", style }) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon ? <AppIcon scalesWithText name={icon} color={foreground} size={14} /> : null}
      <AppText variant="caption" weight="700" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
