import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { CenteredLayout } from "../../../components/CenteredLayout";
import { ListRow } from "../../../components/ListRow";
import { RowDivider } from "../../../components/RowDivider";
import { ScreenHeading } from "../../../components/ScreenHeading";
import { useFormatters } from "../../i18n/useFormatters";
import { selectSettings } from "../../redux/settingsSlice";
import { MunicipalityTiles } from "./MunicipalityTiles";

// Ronda, Patones and Comillas.
const ARTWORK_CODES = ["29084", "28107", "39024"];

function FeatureRow({ icon, name }) {
  const { t } = useTranslation();
  return (
    <ListRow
      accessible
      leading={<AppIcon name={icon} color="primary" size={24} />}
      title={t(`photoScan.introduction.${name}Title`)}
      description={t(`photoScan.introduction.${name}Description`)}
    />
  );
}

export function ScanIntroduction({ onStart }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { lastScanAt } = useSelector(selectSettings);
  return (
    <CenteredLayout
      actions={<AppButton icon="image-search-outline" label={t("photoScan.introduction.start")} onPress={onStart} />}
    >
      <MunicipalityTiles municipalityCodes={ARTWORK_CODES} />
      <ScreenHeading
        isCentered
        title={t("photoScan.introduction.title")}
        message={t("photoScan.introduction.message")}
      />
      <Card isPadded={false}>
        <FeatureRow icon="shield-lock-outline" name="private" />
        <RowDivider />
        <FeatureRow icon="calendar-check-outline" name="dates" />
        <RowDivider />
        <FeatureRow icon="checkbox-multiple-marked-circle-outline" name="review" />
      </Card>
      {lastScanAt ? (
        <AppText variant="caption" color="textMuted" style={styles.lastScan}>
          {t("photoScan.introduction.lastScan", { dateTime: formatDateTime(lastScanAt) })}
        </AppText>
      ) : null}
    </CenteredLayout>
  );
}

const styles = StyleSheet.create({
  lastScan: { textAlign: "center" },
});
