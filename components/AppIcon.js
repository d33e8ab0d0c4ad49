import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useAppTheme } from "./theme";

/** A decorative icon, hidden from VoiceOver. `color` is a key of the theme's `colors`. */
export function AppIcon({ name, size = 22, color = "textSecondary", style }) {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
