import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { StaticMap } from "../../../components/maps/StaticMap";
import { spacing, useAppTheme } from "../../../components/theme";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { useFormatters } from "../../i18n/useFormatters";
import { selectProgress, selectVisitedCodesByProvince } from "../../redux/progressSelectors";

export function VisitedMapCard() {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const { visitedCount, totalCount } = useDatasetSelector(selectProgress);
  const visitedCodesByProvince = useDatasetSelector(selectVisitedCodesByProvince);
  const [mapSize, setMapSize] = useState(0);
  return (
    <Card style={{ backgroundColor: colors.mapBackground }}>
      <AppText isTabular variant="title">
        {formatInteger(visitedCount)}
        <AppText variant="label" weight="400" color="textSecondary">{` / ${formatInteger(totalCount)}`}</AppText>
      </AppText>
      <View style={styles.map} onLayout={({ nativeEvent }) => setMapSize(Math.floor(nativeEvent.layout.width))}>
        {mapSize > 0 && (
          <StaticMap
            dataset={dataset}
            visitedCodesByProvince={visitedCodesByProvince}
            width={mapSize}
            height={mapSize}
            colors={colors}
            insetLabel={t("map.inset")}
          />
        )}
      </View>
      <AppText color="textSecondary" maxFontSizeMultiplier={1} style={styles.credit}>
        {t("map.credit")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1, overflow: "hidden" },
  credit: { position: "absolute", right: spacing.md, bottom: spacing.xs, fontSize: 10 },
});
