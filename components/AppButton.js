import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import {
  BUTTON_HEIGHT,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radius,
  spacing,
  useAppTheme,
} from "./theme";
import { useIsLargeText } from "./useIsLargeText";

const VARIANT_COLORS = {
  primary: { background: "primaryFill", foreground: "onFill" },
  secondary: { background: "primarySoft", foreground: "primary" },
  neutral: { background: "fill", foreground: "text" },
  danger: { background: "dangerFill", foreground: "onFill" },
  text: { foreground: "primary" },
  dangerText: { foreground: "danger" },
};

/** `variant` is a key of VARIANT_COLORS. A compact button is 44 pt high. A busy button ignores presses. */
export function AppButton({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const { background, foreground } = VARIANT_COLORS[variant];
  const hasIcon = Boolean(icon) && !isBusy && !isLargeText;
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {hasIcon && <AppIcon name={icon} color={foreground} size={isCompact ? 18 : 22} />}
      <AppText variant={isCompact ? "label" : "headline"} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: "center" },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
