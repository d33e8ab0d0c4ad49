import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { spacing } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { MapCard } from "../MapCard";

function groupCodesByProvince(dataset, visits) {
  const codesByProvince = {};
  for (const { municipalityCode } of visits) {
    (codesByProvince[dataset.getProvinceCode(municipalityCode)] ??= []).push(municipalityCode);
  }
  return codesByProvince;
}

/** The country with only the visits of `periods` filled in. */
export function YearMapCard({ title, periods, width }) {
  const { t } = useTranslation();
  const dataset = useDataset();
  const visits = useMemo(() => periods.flatMap((period) => period.visits), [periods]);
  const visitedCodesByProvince = useMemo(() => groupCodesByProvince(dataset, visits), [dataset, visits]);
  return (
    <MapCard visitedCodesByProvince={visitedCodesByProvince} width={width} mapHeight={width}>
      <View accessible style={styles.caption}>
        <AppText variant="title">{title}</AppText>
        <AppText weight="600" color="textMuted" isTabular>
          {t("stats.timeline.visitCount", { count: visits.length })}
        </AppText>
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between", gap: spacing.sm },
});
