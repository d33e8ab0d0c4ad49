import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Badge } from "../../../components/Badge";
import { ListRow } from "../../../components/ListRow";
import { spacing } from "../../../components/theme";
import { useFormatters } from "../../i18n/useFormatters";

const MIN_WIDTH_FOR_TRAILING_BADGE = 360;

const STATUS_APPEARANCE = {
  on: { icon: "cloud-check-outline", tone: "success" },
  off: { icon: "cloud-off-outline", tone: "neutral" },
  unavailable: { icon: "cloud-alert-outline", tone: "warning" },
};

export function SyncStatusRow({ status, lastSyncedAt }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_WIDTH_FOR_TRAILING_BADGE * fontScale;
  const { icon, tone } = STATUS_APPEARANCE[status];
  const badge = <Badge tone={tone} label={t(`settings.sync.${status}`)} style={isStacked && styles.stackedBadge} />;
  const description = lastSyncedAt
    ? t("settings.sync.lastSync", { time: formatDateTime(lastSyncedAt) })
    : t("settings.sync.neverSynced");

  return (
    <ListRow
      accessible
      icon={icon}
      title={t("settings.sync.status")}
      description={description}
      trailing={!isStacked && badge}
    >
      {isStacked && badge}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedBadge: { alignSelf: "flex-start", marginTop: spacing.xs },
});
