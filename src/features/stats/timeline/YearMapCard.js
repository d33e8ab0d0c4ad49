import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { spacing } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { groupCodesByProvince } from "../../../geo/groupCodesByProvince";
import { MapCard } from "../MapCard";

// In landscape, a square map would push the year chips below it under the home indicator.
const MAX_WINDOW_HEIGHT_FRACTION = 0.6;

/** The country with only the visits of `periods` filled in. */
export function YearMapCard({ title, periods, width }) {
  const { t } = useTranslation();
  const dataset = useDataset();
  const { height } = useWindowDimensions();
  const mapHeight = Math.min(width, Math.round(height * MAX_WINDOW_HEIGHT_FRACTION));
  const codes = useMemo(
    () => periods.flatMap(({ visits }) => visits.map((visit) => visit.municipalityCode)),
    [periods],
  );
  const visitedCodesByProvince = useMemo(() => groupCodesByProvince(dataset, codes), [dataset, codes]);
  return (
    <MapCard visitedCodesByProvince={visitedCodesByProvince} width={width} mapHeight={mapHeight}>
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
