import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { RowDivider } from "../../../components/RowDivider";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { useServices } from "../../context/ServicesContext";
import { useFormatters } from "../../i18n/useFormatters";
import { selectSettings } from "../../redux/settingsSlice";
import { DeleteAllDataCard } from "./DeleteAllDataCard";
import { SettingsSection } from "./SettingsSection";
import { SyncCard } from "./SyncCard";

/** `backupSection` is an element of the backup feature, which the route hands in. */
export function SettingsScreen({ navigation, backupSection }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { appInfo } = useServices();
  const { lastScanAt } = useSelector(selectSettings);
  const scanDescription = lastScanAt
    ? t("settings.photos.lastScan", { time: formatDateTime(lastScanAt) })
    : t("settings.photos.neverScanned");

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <SettingsSection title={t("settings.sync.section")}>
        <SyncCard />
      </SettingsSection>
      <SettingsSection title={t("settings.backupSection")}>{backupSection}</SettingsSection>
      <SettingsSection title={t("settings.photos.section")}>
        <Card isPadded={false}>
          <ListRow
            hasChevron
            icon="image-search-outline"
            title={t("settings.photos.scan")}
            description={scanDescription}
            onPress={() => navigation.navigate("PhotoScan")}
          />
        </Card>
      </SettingsSection>
      <SettingsSection title={t("settings.about.section")}>
        <Card isPadded={false}>
          <ListRow
            accessible
            icon="shield-check-outline"
            title={t("settings.about.privacy")}
            description={t("settings.about.privacyStatement")}
          />
          <RowDivider />
          <ListRow
            hasChevron
            icon="book-open-outline"
            title={t("common.screens.attributions")}
            onPress={() => navigation.navigate("Attributions")}
          />
        </Card>
      </SettingsSection>
      <DeleteAllDataCard />
      <AppText variant="caption" color="textMuted" style={styles.version}>
        {appInfo.name} {appInfo.version}
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  version: { textAlign: "center" },
});
