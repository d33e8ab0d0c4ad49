import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { SectionTitle } from "../../../../components/SectionTitle";
import { spacing } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { useDatasetSelector } from "../../../context/useDatasetSelector";
import { findNearestMunicipalities } from "../../../geo/findNearestMunicipalities";
import { useFormatters } from "../../../i18n/useFormatters";
import { selectVisitedCodes } from "../../../redux/progressSelectors";
import { useIsTextLarge } from "../panel/useIsTextLarge";
import { HereRow } from "./HereRow";

const ROW_COUNT = 5;

/** The unvisited municipalities nearest to position, with the distance to each one's border. */
export function NearbyList({ position, excludedCodes, onOpenDetail }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isStacked = useIsTextLarge();
  const dataset = useDataset();
  const visitedCodes = useDatasetSelector(selectVisitedCodes);
  const matches = useMemo(
    () =>
      findNearestMunicipalities(dataset, position, {
        maxCount: ROW_COUNT,
        isIncluded: (code) => !visitedCodes.has(code) && !excludedCodes.includes(code),
      }),
    [dataset, excludedCodes, position, visitedCodes],
  );
  if (matches.length === 0) return null;

  return (
    <View testID="here-nearby" style={styles.section}>
      <SectionTitle>{t("here.nearby.title")}</SectionTitle>
      <Card isPadded={false}>
        {matches.map(({ code, distance }, index) => (
          <HereRow
            key={code}
            hasChevron
            municipalityCode={code}
            isFirst={index === 0}
            statusLabel={t("here.nearby.distance", { distance: formatDistance(distance) })}
            description={isStacked && formatDistance(distance)}
            trailing={
              !isStacked && (
                <AppText isTabular variant="caption" weight="600" color="textMuted">
                  {formatDistance(distance)}
                </AppText>
              )
            }
            onPress={() => onOpenDetail(code)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
