import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Badge } from "../../../../components/Badge";
import { ProgressBar } from "../../../../components/ProgressBar";
import { spacing } from "../../../../components/theme";
import { useDatasetSelector } from "../../../context/useDatasetSelector";
import { selectVisitedCodesByProvince } from "../../../redux/progressSelectors";
import { MapCard } from "../MapCard";
import { useProgressText } from "../useProgressText";

export function ProvinceMapCard({ progress, width, mapHeight }) {
  const { t } = useTranslation();
  const visitedCodesByProvince = useDatasetSelector(selectVisitedCodesByProvince);
  const { visitedText, totalText, percentageText, progressLabel } = useProgressText(progress);
  const { province, visitedCount, totalCount, isComplete } = progress;
  return (
    <MapCard
      provinceCode={province.code}
      visitedCodesByProvince={visitedCodesByProvince}
      width={width}
      mapHeight={mapHeight}
    >
      <View accessible accessibilityLabel={progressLabel} style={styles.figures}>
        <AppText variant="title" isTabular>
          {visitedText}
          <AppText variant="label" weight="500" color="textMuted">{` / ${totalText}`}</AppText>
        </AppText>
        {isComplete ? (
          <Badge tone="warning" icon="check-decagram" label={t("stats.complete")} />
        ) : (
          <AppText variant="label" weight="700" isTabular>
            {percentageText}
          </AppText>
        )}
      </View>
      <ProgressBar fraction={visitedCount / totalCount} colorHex={province.colorHex} />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
