import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { spacing } from "./theme";

/** An empty, denied, failed or finished state. `children` are the buttons that say what to do next. */
export function MessageState({ icon, tone = "primary", title, message, children, style }) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={72} style={styles.iconTile} />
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
  iconTile: { alignSelf: "center", marginBottom: spacing.sm },
  centered: { textAlign: "center" },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
