import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../src/i18n/useFormatters";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { StaticMap } from "./maps/StaticMap";
import { spacing, useAppTheme } from "./theme";

/** The country below its visited count. The card grows into the free height of its parent. */
export function VisitedMapCard({ dataset, visitedCodesByProvince }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { colors } = useAppTheme();
  const [mapLayout, setMapLayout] = useState(null);
  const visitedCount = Object.values(visitedCodesByProvince).flat().length;
  const totalCount = dataset.municipalityCount;
  return (
    <Card style={[styles.card, { backgroundColor: colors.mapBackground }]}>
      <AppText isTabular variant="title" accessibilityLabel={t("common.visitedOfTotal", { visitedCount, totalCount })}>
        {formatInteger(visitedCount)}
        <AppText variant="label" weight="400" color="textSecondary">{` / ${formatInteger(totalCount)}`}</AppText>
      </AppText>
      <View style={styles.mapFrame} onLayout={(event) => setMapLayout(event.nativeEvent.layout)}>
        {mapLayout && (
          <View style={StyleSheet.absoluteFill}>
            <StaticMap
              dataset={dataset}
              visitedCodesByProvince={visitedCodesByProvince}
              width={mapLayout.width}
              height={mapLayout.height}
              colors={colors}
              insetLabel={t("map.inset")}
            />
          </View>
        )}
      </View>
      <AppText color="textSecondary" maxFontSizeMultiplier={1} style={styles.credit}>
        {t("map.credit")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 280, maxHeight: 460 },
  mapFrame: { flexGrow: 1 },
  credit: { position: "absolute", right: spacing.md, bottom: spacing.xs, fontSize: 10 },
});
