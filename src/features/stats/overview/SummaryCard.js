import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { ProgressRing } from "../../../../components/ProgressRing";
import { RowDivider } from "../../../../components/RowDivider";
import { spacing } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { useDatasetSelector } from "../../../context/useDatasetSelector";
import { getProvinceKind } from "../../../geo/getProvinceKind";
import { useFormatters } from "../../../i18n/useFormatters";
import { selectProgress, selectProvinceProgress, selectVisitedCodes } from "../../../redux/progressSelectors";
import { useProgressText } from "../useProgressText";
import { calculateCoverage } from "./calculateCoverage";

function useProvinceSummary() {
  const { t } = useTranslation();
  const provinceProgress = useDatasetSelector(selectProvinceProgress).filter(
    ({ province }) => getProvinceKind(province.code) === "province",
  );
  const startedCount = provinceProgress.filter((progress) => progress.visitedCount > 0).length;
  const completeCount = provinceProgress.filter((progress) => progress.isComplete).length;
  if (startedCount === 0) return t("stats.noProvincesStarted");

  const startedText = t("stats.provincesStarted", { count: startedCount });
  if (completeCount === 0) return startedText;
  const completeText = t("stats.provincesComplete", { count: completeCount });
  return t("stats.provinceSummary", { startedText, completeText });
}

function CoverageFigure({ percentage, label }) {
  const percentageText = useFormatters().formatPercentage(percentage);
  return (
    <View accessible accessibilityLabel={`${percentageText} ${label}`} style={styles.figure}>
      <AppText variant="headline" weight="800" isTabular>
        {percentageText}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function SummaryCard() {
  const { t } = useTranslation();
  const dataset = useDataset();
  const progress = useDatasetSelector(selectProgress);
  const visitedCodes = useDatasetSelector(selectVisitedCodes);
  const coverage = useMemo(() => calculateCoverage(dataset, visitedCodes), [dataset, visitedCodes]);
  const { visitedText, totalText, percentageText, progressLabel } = useProgressText(progress);
  const provinceSummary = useProvinceSummary();

  return (
    <Card isPadded={false}>
      <View accessible accessibilityLabel={`${progressLabel}. ${provinceSummary}`} style={styles.total}>
        <ProgressRing fraction={progress.visitedCount / progress.totalCount} size={88} strokeWidth={8}>
          <AppText weight="800" isTabular maxFontSizeMultiplier={1}>
            {percentageText}
          </AppText>
        </ProgressRing>
        <View style={styles.counts}>
          <AppText variant="overline" color="textMuted">
            {t("stats.visited")}
          </AppText>
          <AppText variant="numeral">
            {visitedText}
            <AppText variant="numeral" weight="500" color="textMuted" style={styles.totalCount}>
              {` /\u00a0${totalText}`}
            </AppText>
          </AppText>
          <AppText variant="caption" color="textMuted">
            {provinceSummary}
          </AppText>
        </View>
      </View>
      <RowDivider />
      <View style={styles.coverage}>
        <CoverageFigure percentage={coverage.areaPercentage} label={t("stats.areaCoverage")} />
        <CoverageFigure percentage={coverage.populationPercentage} label={t("stats.populationCoverage")} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg },
  counts: { flex: 1 },
  totalCount: { fontSize: 15, letterSpacing: -0.2, fontVariant: ["proportional-nums"] },
  coverage: { flexDirection: "row", gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  figure: { flex: 1 },
});
