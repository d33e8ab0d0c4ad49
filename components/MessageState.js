import { StyleSheet, View } from "react-native";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { spacing, useAppTheme } from "./theme";
import { TONE_COLORS } from "./tones";

/** An empty, denied, failed or finished state. `children` are the buttons that say what to do next. */
export function MessageState({ icon, tone = "primary", title, message, children, style }) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.iconTile, { backgroundColor: colors[background], borderColor: `${colors[foreground]}26` }]}>
        <AppIcon name={icon} color={foreground} size={36} />
      </View>
      <AppText role="heading" variant="title" style={styles.centered}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.centered}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  iconTile: {
    width: 72,
    height: 72,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: 22,
    borderWidth: 1,
  },
  centered: { textAlign: "center" },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
