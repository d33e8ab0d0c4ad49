import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ProgressBar } from "../../../components/ProgressBar";
import { spacing } from "../../../components/theme";
import { useFormatters } from "../../i18n/useFormatters";

export function ProgressCard({ progress: { processedCount, totalCount, foundCodes } }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.found}>
        <AppText variant="numeral">{formatInteger(foundCodes.length)}</AppText>
        <AppText color="textMuted" style={styles.foundLabel}>
          {t("photoScan.progress.found", { count: foundCodes.length })}
        </AppText>
      </View>
      <ProgressBar
        fraction={totalCount === 0 ? 0 : processedCount / totalCount}
        height={8}
        accessibilityLabel={t("photoScan.progress.label")}
      />
      <AppText isTabular variant="caption" color="textSecondary">
        {totalCount === 0
          ? t("photoScan.progress.counting")
          : t("photoScan.progress.processed", { processedCount, count: totalCount })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  found: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  foundLabel: { flexShrink: 1 },
});
