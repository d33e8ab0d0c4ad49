import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Silhouette } from "../../../components/maps/Silhouette";
import { MAX_CONTENT_WIDTH, spacing } from "../../../components/theme";
import { useContentStyle } from "../../../components/useContentStyle";
import { useDataset } from "../../context/ServicesContext";
import { useFormatters } from "../../i18n/useFormatters";

const MAX_SILHOUETTE_SIZE = 148;
const SILHOUETTE_WIDTH_RATIO = 0.27;

/** Selects the largest text style in which `name` wraps to few lines and no word breaks. */
function selectTitleVariant(name) {
  const longestWordLength = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  if (name.length > 36 || longestWordLength > 13) {
    return "title";
  }
  return name.length > 20 || longestWordLength > 10 ? "largeTitle" : "numeral";
}

export function DetailHeader({ municipality, isVisited, backgroundColor, maxWidth }) {
  const { t } = useTranslation();
  const { formatProvinceName } = useFormatters();
  const { width, height, fontScale } = useWindowDimensions();
  const { paddingHorizontal, paddingTop } = useContentStyle({ maxWidth });
  const dataset = useDataset();
  const provinceName = formatProvinceName(dataset.getProvince(municipality.provinceCode));
  const titleVariant = width > MAX_CONTENT_WIDTH ? "numeral" : selectTitleVariant(municipality.name);
  const silhouetteSize = Math.min(MAX_SILHOUETTE_SIZE, (width * SILHOUETTE_WIDTH_RATIO) / Math.max(fontScale, 1));

  return (
    <View
      style={[
        styles.header,
        { backgroundColor, paddingHorizontal, marginHorizontal: -paddingHorizontal, marginTop: -paddingTop },
      ]}
    >
      <View style={[styles.overscrollFill, { backgroundColor, height, top: -height }]} />
      <View style={styles.text}>
        <AppText variant="overline" color="textSecondary">
          {[provinceName, municipality.islandName].filter(Boolean).join(" · ")}
        </AppText>
        <AppText role="heading" variant={titleVariant} style={styles.name}>
          {municipality.name}
        </AppText>
        <View style={styles.badges}>
          {isVisited ? (
            <Badge icon="check" tone="success" label={t("common.visited")} />
          ) : (
            <Badge label={t("common.notVisited")} />
          )}
          {municipality.isTerritory && <Badge label={t("detail.territory")} />}
        </View>
      </View>
      <Silhouette
        dataset={dataset}
        municipalityCode={municipality.code}
        size={Math.round(silhouetteSize)}
        isVisited={isVisited}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  overscrollFill: { position: "absolute", left: 0, right: 0 },
  text: { flex: 1, gap: 2, paddingLeft: spacing.xs },
  name: { fontVariant: [] },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
});
