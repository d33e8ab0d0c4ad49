import { Pressable, StyleSheet } from "react-native";
import { PRESSED_OPACITY, radius } from "../../../../components/theme";

/** A rounded button that centres an image or an icon. `label` is its VoiceOver label. */
export function TileButton({ label, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      style={({ pressed }) => [styles.tile, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.tile },
  pressed: { opacity: PRESSED_OPACITY },
});
