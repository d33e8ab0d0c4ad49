import { ListRow } from "../../../../components/ListRow";
import { Silhouette } from "../../../../components/maps/Silhouette";
import { RowDivider } from "../../../../components/RowDivider";
import { useDataset } from "../../../context/ServicesContext";

const SILHOUETTE_SIZE = 28;

/** A compact row, so that the panel leaves the position on the map in view. */
export function HereRow({ municipalityCode, isVisited = false, isFirst, statusLabel, ...rowProps }) {
  const dataset = useDataset();
  const { name } = dataset.getMunicipality(municipalityCode);
  return (
    <>
      {!isFirst && <RowDivider />}
      <ListRow
        isCompact
        title={name}
        accessibilityLabel={`${name}, ${statusLabel}`}
        leading={
          <Silhouette
            dataset={dataset}
            municipalityCode={municipalityCode}
            size={SILHOUETTE_SIZE}
            isVisited={isVisited}
          />
        }
        {...rowProps}
      />
    </>
  );
}
