import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { getTintColor } from "../../../components/getTintColor";
import { Silhouette } from "../../../components/maps/Silhouette";
import { radius, spacing, useAppTheme } from "../../../components/theme";
import { useDataset } from "../../context/ServicesContext";

const IMAGE_SIZE = 80;
const SILHOUETTE_SIZE = 60;

const MunicipalityTile = memo(function MunicipalityTile({ municipalityCode, style }) {
  const dataset = useDataset();
  const { colors } = useAppTheme();
  const municipality = dataset.getMunicipality(municipalityCode);
  const backgroundColor = municipality
    ? getTintColor(dataset.getProvince(municipality.provinceCode).colorHex)
    : colors.fill;
  return (
    <Card isFloating style={[styles.tile, style]}>
      <View style={[styles.image, { backgroundColor }]}>
        {municipality ? (
          <Silhouette isVisited dataset={dataset} municipalityCode={municipalityCode} size={SILHOUETTE_SIZE} />
        ) : (
          <AppIcon name="image-outline" color="textMuted" size={28} />
        )}
      </View>
      <AppText variant="caption" weight="700" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.name}>
        {municipality?.name}
      </AppText>
    </Card>
  );
});

/** Decorative artwork: up to three municipalities, framed like printed photos. */
export function MunicipalityTiles({ municipalityCodes }) {
  return (
    <View aria-hidden style={styles.row}>
      <MunicipalityTile municipalityCode={municipalityCodes[0]} style={styles.left} />
      <MunicipalityTile municipalityCode={municipalityCodes[1]} style={styles.center} />
      <MunicipalityTile municipalityCode={municipalityCodes[2]} style={styles.right} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", paddingTop: spacing.sm, paddingBottom: 20 },
  tile: { gap: 6, padding: 6, borderRadius: radius.tile },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, alignItems: "center", justifyContent: "center", borderRadius: 7 },
  name: { width: IMAGE_SIZE, height: 18, paddingHorizontal: spacing.sm, textAlign: "center" },
  left: { transform: [{ translateY: 12 }, { rotate: "-9deg" }] },
  center: { zIndex: 1, marginHorizontal: -spacing.sm, transform: [{ scale: 1.08 }] },
  right: { transform: [{ translateY: 12 }, { rotate: "9deg" }] },
});
