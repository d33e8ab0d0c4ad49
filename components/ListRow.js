import { Pressable, StyleSheet, View } from "react-native";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, spacing, useAppTheme } from "./theme";

/**
 * One row of a Card or a CardListItem. `icon` is an icon name; `leading`, `trailing` and `children` (below the
 * description) are elements. The row is a button when it has `onPress`.
 */
export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  children,
  hasChevron = false,
  isCompact = false,
  isDestructive = false,
  disabled = false,
  style,
  ...rowProps
}) {
  const { colors } = useAppTheme();
  const rowStyle = [styles.row, isCompact && styles.compact, style];
  const content = (
    <>
      {icon ? <AppIcon name={icon} color={isDestructive ? "danger" : "textSecondary"} /> : leading}
      <View style={styles.text}>
        <AppText variant="label" color={isDestructive ? "danger" : "text"}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <AppIcon name="chevron-right" color="textMuted" size={20} />}
    </>
  );

  if (!rowProps.onPress) {
    return (
      <View style={rowStyle} {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [rowStyle, pressed && { backgroundColor: colors.fill }, disabled && styles.disabled]}
      {...rowProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
  text: { flex: 1, gap: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
