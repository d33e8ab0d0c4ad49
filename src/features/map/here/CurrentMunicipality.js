import { useTranslation } from "react-i18next";
import { AppText } from "../../../../components/AppText";
import { Silhouette } from "../../../../components/maps/Silhouette";
import { useDataset } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";
import { PanelHeader } from "../panel/PanelHeader";
import { VisitStatus } from "../panel/VisitStatus";

const SILHOUETTE_SIZE = 64;

export function CurrentMunicipality({ municipalityCode, visit }) {
  const { t } = useTranslation();
  const { formatProvinceName } = useFormatters();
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
    <PanelHeader artwork={artwork} title={t("here.found", { name })}>
      <AppText color="textMuted">{formatProvinceName(dataset.getProvince(provinceCode))}</AppText>
      {visit && <VisitStatus visit={visit} />}
    </PanelHeader>
  );
}
