import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { ListRow } from "../../../../components/ListRow";
import { RowDivider } from "../../../../components/RowDivider";
import { SectionTitle } from "../../../../components/SectionTitle";
import { spacing } from "../../../../components/theme";
import { useServices } from "../../../context/ServicesContext";
import { useDatasetSelector } from "../../../context/useDatasetSelector";
import { selectVisits } from "../../../redux/progressSelectors";
import { formatCalendarDate } from "../../../visits/visitDate";
import { ScanPhotosButton } from "../ScanPhotosButton";
import { buildMonthlySeries } from "./buildMonthlySeries";
import { ProgressChart } from "./ProgressChart";

export function ChartCard({ width }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const visits = useDatasetSelector(selectVisits);
  const today = formatCalendarDate(clock.getNow());
  const series = useMemo(() => buildMonthlySeries(visits, today), [visits, today]);
  const undatedCount = series[0].cumulativeCount;

  if (visits.length === 0) {
    return (
      <Card style={styles.content}>
        <SectionTitle>{t("stats.chart.title")}</SectionTitle>
        <AppText variant="title">{t("stats.empty.title")}</AppText>
        <AppText color="textSecondary">{t("stats.empty.chartMessage")}</AppText>
        <ScanPhotosButton isCompact variant="secondary" style={styles.scanButton} />
      </Card>
    );
  }
  return (
    <Card isPadded={false}>
      <View style={styles.content}>
        <SectionTitle>{t("stats.chart.title")}</SectionTitle>
        <ProgressChart series={series} width={width - 2 * spacing.lg} />
        {undatedCount > 0 && (
          <AppText variant="caption" color="textMuted">
            {t("stats.chart.undated", { count: undatedCount })}
          </AppText>
        )}
      </View>
      <RowDivider />
      <ListRow
        icon="timeline-text-outline"
        title={t("common.screens.timeline")}
        hasChevron
        onPress={() => navigation.navigate("Timeline")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
  scanButton: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
