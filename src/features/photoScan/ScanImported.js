import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { StaticMap } from "../../../components/maps/StaticMap";
import { spacing, useAppTheme } from "../../../components/theme";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { selectVisitedCodesByProvince } from "../../redux/progressSelectors";
import { ScanHeading } from "./ScanHeading";
import { ScanLayout } from "./ScanLayout";

function VisitedMapCard() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const visitedCodesByProvince = useDatasetSelector(selectVisitedCodesByProvince);
  const [mapSize, setMapSize] = useState(0);
  return (
    <Card style={{ backgroundColor: colors.mapBackground }}>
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

export function ScanImported({ visitCount, dateCount, onUndo, onDone }) {
  const { t } = useTranslation();
  const datesText = t("photoScan.imported.dates", { count: dateCount });
  const title = visitCount === 0 && dateCount > 0 ? datesText : t("photoScan.imported.visits", { count: visitCount });
  useAnnouncement(title);
  const actions = (
    <View style={styles.actions}>
      <AppButton variant="neutral" label={t("common.undo")} onPress={onUndo} style={styles.undo} />
      <AppButton label={t("common.done")} onPress={onDone} style={styles.done} />
    </View>
  );
  return (
    <ScanLayout actions={actions}>
      <VisitedMapCard />
      <ScanHeading isCentered title={title} message={t("photoScan.imported.message")} />
      {visitCount > 0 && dateCount > 0 && <Badge tone="success" icon="check" label={datesText} style={styles.badge} />}
    </ScanLayout>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1, overflow: "hidden" },
  credit: { position: "absolute", right: spacing.md, bottom: spacing.xs, fontSize: 10 },
  badge: { alignSelf: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: spacing.sm },
  undo: { flexGrow: 1 },
  done: { flexGrow: 3 },
});
