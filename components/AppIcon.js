import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useAppTheme } from "./theme";

const MAX_ICON_SCALE = 1.5;

/** A decorative icon, hidden from VoiceOver. `color` is a key of the theme's `colors`. */
export function AppIcon({ name, size = 22, color = "textSecondary", scalesWithText = false, style }) {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={scalesWithText}
      maxFontSizeMultiplier={MAX_ICON_SCALE}
      style={style}
    />
  );
}
