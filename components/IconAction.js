import { Pressable, StyleSheet } from "react-native";
import { AppIcon } from "./AppIcon";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from "./theme";

/** An icon-only button. `label` is its VoiceOver label. */
export function IconAction({ icon, label, color = "primary", size = 24, disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      disabled={disabled}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <AppIcon name={icon} color={color} size={size} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
