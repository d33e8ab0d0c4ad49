import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import { StaticMap } from "../../../components/maps/StaticMap";
import { spacing, useAppTheme } from "../../../components/theme";
import { useDataset } from "../../context/ServicesContext";

/** A card with the map of `provinceCode`, or of the country, above `children`, which state its content in text. */
export function MapCard({ provinceCode, visitedCodesByProvince, width, mapHeight, children }) {
  const { t } = useTranslation();
  const dataset = useDataset();
  const { colors } = useAppTheme();
  return (
    <Card isPadded={false}>
      <View aria-hidden style={[styles.map, { height: mapHeight, backgroundColor: colors.mapBackground }]}>
        <StaticMap
          dataset={dataset}
          provinceCode={provinceCode}
          visitedCodesByProvince={visitedCodesByProvince}
          width={width - 2 * spacing.md}
          height={mapHeight - 2 * spacing.md}
          colors={colors}
          insetLabel={t("map.inset")}
        />
      </View>
      <View style={styles.caption}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { alignItems: "center", justifyContent: "center" },
  caption: { padding: spacing.lg, paddingTop: spacing.md },
});
