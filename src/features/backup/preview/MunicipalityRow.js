import { AppText } from "../../../../components/AppText";
import { ListRow } from "../../../../components/ListRow";
import { Silhouette } from "../../../../components/maps/Silhouette";
import { useDataset } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";

const SILHOUETTE_SIZE = 36;

function joinTexts(texts) {
  return texts.filter(Boolean).join(" · ");
}

/** details follow the province name, and effects say what the import does to the visit. Falsy entries are left out. */
export function MunicipalityRow({ municipalityCode, isVisited = true, details = [], effects = [], note, ...rowProps }) {
  const dataset = useDataset();
  const { formatProvinceName } = useFormatters();
  const { name, provinceCode } = dataset.getMunicipality(municipalityCode);
  const effectText = joinTexts(effects);

  return (
    <ListRow
      accessible
      title={name}
      description={joinTexts([formatProvinceName(dataset.getProvince(provinceCode)), ...details])}
      leading={
        <Silhouette
          dataset={dataset}
          municipalityCode={municipalityCode}
          size={SILHOUETTE_SIZE}
          isVisited={isVisited}
        />
      }
      {...rowProps}
    >
      {note ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {joinTexts(note.split("\n"))}
        </AppText>
      ) : null}
      {effectText ? (
        <AppText variant="caption" color="textSecondary" weight="600">
          {effectText}
        </AppText>
      ) : null}
    </ListRow>
  );
}
