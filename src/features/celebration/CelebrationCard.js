import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { getTintColor } from "../../../components/getTintColor";
import { Silhouette } from "../../../components/maps/Silhouette";
import { radius, spacing, useAppTheme } from "../../../components/theme";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useDataset } from "../../context/ServicesContext";
import { useFormatters } from "../../i18n/useFormatters";

// Indexed by the number of silhouettes minus one.
const SILHOUETTE_SIZES = [168, 120, 84];

function getCardText(provinces, t, formatProvinceName) {
  if (provinces.length === 1) {
    const [province] = provinces;
    return {
      title: formatProvinceName(province),
      message: t("celebration.message", { count: province.municipalityCount }),
    };
  }
  const names = provinces.slice(0, SILHOUETTE_SIZES.length).map(formatProvinceName).join(", ");
  const remainingCount = provinces.length - SILHOUETTE_SIZES.length;
  return {
    title: t("celebration.provinces", { count: provinces.length }),
    message: remainingCount > 0 ? t("celebration.moreProvinces", { names, count: remainingCount }) : names,
  };
}

export function CelebrationCard({ provinces, onShare, onDismiss }) {
  const { t } = useTranslation();
  const { formatProvinceName } = useFormatters();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const drawnProvinces = provinces.slice(0, SILHOUETTE_SIZES.length);
  const badgeLabel = t("celebration.badge", { count: provinces.length });
  const { title, message } = getCardText(provinces, t, formatProvinceName);
  const backgroundColor = provinces.length === 1 ? getTintColor(provinces[0].colorHex) : colors.fill;
  useAnnouncement(`${badgeLabel}: ${title}`);
  return (
    <ScrollView role="dialog" bounces={false} style={styles.card}>
      <View style={[styles.artwork, { backgroundColor }]}>
        {drawnProvinces.map(({ code }) => (
          <Silhouette
            key={code}
            isVisited
            dataset={dataset}
            provinceCode={code}
            size={SILHOUETTE_SIZES[drawnProvinces.length - 1]}
          />
        ))}
      </View>
      <View style={styles.body}>
        <Badge tone="warning" icon="check-decagram" label={badgeLabel} style={styles.badge} />
        <AppText role="heading" variant="largeTitle" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {message}
        </AppText>
        <AppButton icon="export-variant" label={t("celebration.share")} onPress={onShare} style={styles.share} />
        <AppButton isCompact variant="text" label={t("celebration.dismiss")} onPress={onDismiss} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet },
  artwork: {
    minHeight: 168,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  body: { gap: spacing.sm, padding: 20, paddingBottom: spacing.md },
  badge: { alignSelf: "center" },
  centered: { textAlign: "center" },
  share: { marginTop: spacing.md },
});
