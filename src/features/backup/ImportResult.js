import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { BottomActionBar } from "../../../components/BottomActionBar";
import { StaticMap } from "../../../components/maps/StaticMap";
import { MessageState } from "../../../components/MessageState";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { radius, spacing, useAppTheme } from "../../../components/theme";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { selectVisitedCodesByProvince } from "../../redux/progressSelectors";

const MAX_MAP_WIDTH = 520;

/** counts maps keys of backup.counts to numbers; zeros are not shown. */
export function ImportResult({ counts, onUndo }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const dataset = useDataset();
  const visitedCodesByProvince = useDatasetSelector(selectVisitedCodesByProvince);
  const [mapLayout, setMapLayout] = useState(null);
  const summary = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`backup.counts.${key}`, { count }))
    .join("\n");
  useAnnouncement(summary);

  return (
    <>
      <ScreenScrollView isCentered maxWidth={MAX_MAP_WIDTH} contentContainerStyle={styles.content}>
        <MessageState
          icon="check-bold"
          tone="success"
          title={t("backup.result.title")}
          message={summary}
          style={styles.message}
        />
        <View style={[styles.mapCard, { backgroundColor: colors.mapBackground }]}>
          <View style={styles.map} onLayout={(event) => setMapLayout(event.nativeEvent.layout)}>
            {mapLayout && (
              <StaticMap
                dataset={dataset}
                visitedCodesByProvince={visitedCodesByProvince}
                width={mapLayout.width}
                height={mapLayout.height}
                colors={colors}
                insetLabel={t("map.inset")}
              />
            )}
          </View>
        </View>
      </ScreenScrollView>
      <BottomActionBar>
        {/* Undo is not in the position of the preview's button, where a double tap would hit it. */}
        <AppButton isCompact variant="text" label={t("backup.result.undo")} onPress={onUndo} />
        <AppButton label={t("backup.result.showMap")} onPress={() => navigation.popTo("Map")} />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.sm },
  mapCard: { flexGrow: 1, minHeight: 200, maxHeight: 420, borderRadius: radius.card },
  map: { position: "absolute", inset: spacing.md },
  content: { paddingBottom: spacing.lg },
});
