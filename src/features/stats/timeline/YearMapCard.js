import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { spacing } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { groupCodesByProvince } from "../../../geo/groupCodesByProvince";
import { MapCard } from "../MapCard";

/** The country with only the visits of `periods` filled in. */
export function YearMapCard({ title, periods, width }) {
  const { t } = useTranslation();
  const dataset = useDataset();
  const codes = useMemo(
    () => periods.flatMap(({ visits }) => visits.map((visit) => visit.municipalityCode)),
    [periods],
  );
  const visitedCodesByProvince = useMemo(() => groupCodesByProvince(dataset, codes), [dataset, codes]);
  return (
    <MapCard visitedCodesByProvince={visitedCodesByProvince} width={width} mapHeight={width}>
      <View accessible style={styles.caption}>
        <AppText variant="title">{title}</AppText>
        <AppText weight="600" color="textMuted" isTabular>
          {t("stats.timeline.visitCount", { count: codes.length })}
        </AppText>
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between", gap: spacing.sm },
});
