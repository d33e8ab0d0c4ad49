import { useDataset } from "../../context/ServicesContext";
import { MunicipalityDetail } from "./MunicipalityDetail";

export function DetailScreen({ route }) {
  const municipality = useDataset().getMunicipality(route.params.municipalityCode);
  // The key discards the note draft's state and the scroll position when the route's params change.
  return <MunicipalityDetail key={municipality.code} municipality={municipality} />;
}
