import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useAppTheme } from "../../../../components/theme";

/** Fades the map out under the status bar, so that the clock stays legible over fills and names. */
export function StatusBarScrim({ height }) {
  const { mapBackground } = useAppTheme().colors;
  return (
    <LinearGradient
      colors={[`${mapBackground}e6`, `${mapBackground}b3`, `${mapBackground}00`]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, right: 0, left: 0, pointerEvents: "none" },
});
