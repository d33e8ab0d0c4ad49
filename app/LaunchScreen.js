import { Image, StyleSheet, View } from "react-native";
import { useAppTheme } from "../components/theme";

/** Matches the native splash screen in app.config.js. */
export function LaunchScreen() {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.mapBackground }]}>
      <Image accessible accessibilityLabel="Lindes" source={require("../assets/splash.png")} style={styles.logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center" },
  logo: { width: 160, height: 160 },
});
