import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Badge } from "../../../../components/Badge";
import { Silhouette } from "../../../../components/maps/Silhouette";
import { useDataset } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";
import { HereHeader } from "./HereHeader";

const SILHOUETTE_SIZE = 64;

export function CurrentMunicipality({ municipalityCode, visit }) {
  const { t } = useTranslation();
  const { formatProvinceName, formatVisitDate } = useFormatters();
  const dataset = useDataset();
  const { name, provinceCode } = dataset.getMunicipality(municipalityCode);

  const artwork = (
    <Silhouette
      dataset={dataset}
      municipalityCode={municipalityCode}
      size={SILHOUETTE_SIZE}
      isVisited={Boolean(visit)}
    />
  );
  return (
    <HereHeader artwork={artwork} title={t("here.found", { name })}>
      <AppText color="textMuted">{formatProvinceName(dataset.getProvince(provinceCode))}</AppText>
      {visit && (
        <Badge
          tone="success"
          icon="check"
          label={visit.date ? `${t("common.visited")} · ${formatVisitDate(visit.date)}` : t("common.visited")}
          style={styles.badge}
        />
      )}
    </HereHeader>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-start", maxWidth: "100%", marginTop: 6 },
});
