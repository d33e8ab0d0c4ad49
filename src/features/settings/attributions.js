import { BOUNDARY_CREDIT } from "../../geo/boundaryCredit";

const CC_BY = { label: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" };
const CC_BY_SA = { label: "CC BY-SA 4.0", url: "https://creativecommons.org/licenses/by-sa/4.0/" };
const CC0 = { label: "CC0", url: "https://creativecommons.org/publicdomain/zero/1.0/" };
const IGN = { label: "ign.es", url: "https://www.ign.es" };

/** `credit` is the wording that the licensor requires, so it is the same in both languages. */
export const ATTRIBUTIONS = [
  { id: "boundaries", credit: BOUNDARY_CREDIT, links: [IGN, CC_BY] },
  { id: "entities", credit: "Obra derivada de NGMEP 2026 CC-BY 4.0 ign.es", links: [IGN, CC_BY] },
  {
    id: "statistics",
    credit:
      "Elaboración propia con datos extraídos del sitio web del INE: www.ine.es. IGR_POBLACIONES 2024 CC-BY 4.0 scne.es",
    links: [{ label: "ine.es", url: "https://www.ine.es" }, CC_BY],
  },
  { id: "wikidata", links: [{ label: "wikidata.org", url: "https://www.wikidata.org" }, CC0] },
  { id: "wikipedia", links: [{ label: "es.wikipedia.org", url: "https://es.wikipedia.org" }, CC_BY_SA] },
];
