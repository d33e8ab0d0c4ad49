import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppDialog } from "../../../components/AppDialog";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { getTintColor } from "../../../components/getTintColor";
import { Silhouette } from "../../../components/maps/Silhouette";
import { spacing, useAppTheme } from "../../../components/theme";
import { useIsLargeText } from "../../../components/useIsLargeText";
import { useDataset } from "../../context/ServicesContext";
import { getProvinceKind } from "../../geo/getProvinceKind";
import { useFormatters } from "../../i18n/useFormatters";

// Indexed by the number of silhouettes minus one.
const SILHOUETTE_SIZES = [168, 120, 76];

function getCardText(provinces, t, formatProvinceName) {
  if (provinces.length === 1) {
    const [province] = provinces;
    return {
      badgeLabel: t(`celebration.badge.${getProvinceKind(province.code)}`),
      title: formatProvinceName(province),
      message: t("celebration.message", { count: province.municipalityCount }),
    };
  }
  const names = provinces.slice(0, SILHOUETTE_SIZES.length).map(formatProvinceName).join(", ");
  const remainingCount = provinces.length - SILHOUETTE_SIZES.length;
  const groupKind = provinces.every(({ code }) => getProvinceKind(code) === "province") ? "provinces" : "territories";
  return {
    badgeLabel: t(`celebration.badge.${groupKind}`),
    title: t(`celebration.title.${groupKind}`, { count: provinces.length }),
    message: remainingCount > 0 ? t("celebration.moreProvinces", { names, count: remainingCount }) : names,
  };
}

export function CelebrationCard({ provinces, onShare, onDismiss }) {
  const { t } = useTranslation();
  const { formatProvinceName } = useFormatters();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const badgeIcon = useIsLargeText() ? null : "check-decagram";
  const drawnProvinces = provinces.slice(0, SILHOUETTE_SIZES.length);
  const { badgeLabel, title, message } = getCardText(provinces, t, formatProvinceName);
  const backgroundColor = provinces.length === 1 ? getTintColor(provinces[0].colorHex) : colors.fill;
  return (
    <AppDialog isVisible announcement={`${badgeLabel}: ${title}`} onDismiss={onDismiss}>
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
        <Badge tone="warning" icon={badgeIcon} label={badgeLabel} style={styles.badge} />
        <AppText role="heading" variant="largeTitle" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {message}
        </AppText>
        <AppButton icon="export-variant" label={t("celebration.share")} onPress={onShare} style={styles.share} />
        <AppButton isCompact variant="text" label={t("celebration.dismiss")} onPress={onDismiss} />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  artwork: {
    minHeight: 168,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  body: { gap: spacing.sm, padding: 20, paddingBottom: spacing.md },
  badge: { maxWidth: "100%", alignSelf: "center" },
  centered: { textAlign: "center" },
  share: { marginTop: spacing.md },
});
