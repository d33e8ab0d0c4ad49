import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { SectionTitle } from "../../../components/SectionTitle";
import { spacing } from "../../../components/theme";

export function RecentPlacesHeader({ onClear }) {
  const { t } = useTranslation();
  return (
    <View style={styles.recentHeader}>
      <SectionTitle>{t("search.recent")}</SectionTitle>
      <AppButton
        label={t("search.clearRecent")}
        accessibilityLabel={t("search.clearRecentLabel")}
        variant="text"
        isCompact
        onPress={onClear}
        style={styles.clearButton}
      />
    </View>
  );
}

/** Explains why one postal code has several rows. Other results have no header. */
export function ResultsHeader({ results }) {
  const { t } = useTranslation();
  const isSharedPostcode =
    results.length > 1 && results.every((place) => place.kind === "postcode" && place.label === results[0].label);
  if (!isSharedPostcode) return null;

  return (
    <SectionTitle style={styles.resultsHeader}>{t("search.sharedPostcode", { count: results.length })}</SectionTitle>
  );
}

const styles = StyleSheet.create({
  recentHeader: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: spacing.xs,
  },
  clearButton: { paddingHorizontal: spacing.xs },
  resultsHeader: { marginLeft: spacing.xs, marginTop: spacing.sm, marginBottom: spacing.md },
});
