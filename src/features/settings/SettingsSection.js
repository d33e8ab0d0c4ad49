import { StyleSheet, View } from "react-native";
import { SectionTitle } from "../../../components/SectionTitle";
import { spacing } from "../../../components/theme";

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});
