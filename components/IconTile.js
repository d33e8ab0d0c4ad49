import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppIcon } from "./AppIcon";
import { useAppTheme } from "./theme";
import { TONE_COLORS } from "./tones";

/** A tinted square with an icon, or with a spinner when `icon` is omitted. */
export function IconTile({ icon, tone = "primary", size, style }) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3 },
        { backgroundColor: colors[background], borderColor: `${colors[foreground]}26` },
        style,
      ]}
    >
      {icon ? (
        <AppIcon name={icon} color={foreground} size={size / 2} />
      ) : (
        <ActivityIndicator color={colors[foreground]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderWidth: 1 },
});
