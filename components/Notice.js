import { StyleSheet, View } from "react-native";
import { AppButton } from "./AppButton";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { radius, spacing, useAppTheme } from "./theme";
import { TONE_COLORS } from "./tones";

/** An inline message with up to two actions. */
export function Notice({
  icon = "information-outline",
  tone = "primary",
  title,
  message,
  actionLabel,
  onAction,
  secondaryActionLabel,
  onSecondaryAction,
  style,
}) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background], borderColor: `${colors[foreground]}26` }, style]}
    >
      <AppIcon scalesWithText name={icon} color={foreground} size={20} />
      <View style={styles.content}>
        {title ? <AppText weight="600">{title}</AppText> : null}
        {message ? (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        ) : null}
        {actionLabel ? (
          <View style={styles.actions}>
            <AppButton isCompact variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
            {secondaryActionLabel ? (
              <AppButton
                isCompact
                variant="text"
                label={secondaryActionLabel}
                onPress={onSecondaryAction}
                style={styles.action}
              />
            ) : null}
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.md, padding: spacing.md, borderRadius: radius.tile, borderWidth: 1 },
  content: { flex: 1, justifyContent: "center", gap: 2 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  action: { maxWidth: "100%", paddingHorizontal: 0 },
});
