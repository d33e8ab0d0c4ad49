import { readFileSync } from "node:fs";
import path from "node:path";
import { getTopology } from "../../src/geo/getTopology";
import { TABLE_DIRECTORY } from "./directories";
import { readCsvFile } from "./readCsvFile";
import { isTerritoryCode, OTHER_TERRITORIES } from "./territories";

const collator = new Intl.Collator("es");

/** Returns each code's alphabetical index. Official names have the article last, so La Acebeda sorts under A. */
function buildNameOrders(records) {
  const sortedRecords = records.toSorted((first, second) => collator.compare(first.officialName, second.officialName));
  return new Map(sortedRecords.map(({ code }, index) => [code, index]));
}

function buildProvinces({ provinces, municipalities }) {
  const colorRows = readCsvFile(path.join(TABLE_DIRECTORY, "provinceColors.csv"));
  const colorsByCode = new Map(colorRows.map((row) => [row.province_code, row.color_hex]));
  const nameOrders = buildNameOrders(provinces.filter((province) => province !== OTHER_TERRITORIES));
  nameOrders.set(OTHER_TERRITORIES.code, nameOrders.size);

  return provinces.map(({ code, name, communityCode }) => ({
    code,
    name,
    colorHex: colorsByCode.get(code),
    communityCode,
    municipalityCount: municipalities.filter(({ provinceCode }) => provinceCode === code).length,
    nameOrder: nameOrders.get(code),
  }));
}

/** Builds the only part that loads at launch: what is needed to validate and count visits. */
export function buildHierarchy(sourceData) {
  const { municipalities, communities } = sourceData;
  const nameOrders = buildNameOrders(communities);
  return {
    codes: municipalities.map(({ code }) => code),
    provinceCodes: municipalities.map(({ provinceCode }) => provinceCode),
    provinces: buildProvinces(sourceData),
    communities: communities.map(({ code, name }) => ({ code, name, nameOrder: nameOrders.get(code) })),
  };
}

/** Builds one array per field, in code order, so that loading the catalog allocates no object per municipality. */
export function buildCatalog({ municipalities }, dataset) {
  const { getMunicipalityPolygons, getRingBbox } = getTopology(dataset);
  const nameOrders = buildNameOrders(municipalities);
  return {
    names: municipalities.map(({ name }) => name),
    nameOrders: municipalities.map(({ code }) => nameOrders.get(code)),
    territoryFlags: municipalities.map(({ code }) => isTerritoryCode(code)),
    populations: municipalities.map(({ population }) => population),
    areas: municipalities.map(({ areaKm2 }) => areaKm2),
    altitudes: municipalities.map(({ altitude }) => altitude),
    islandNames: municipalities.map(({ islandName }) => islandName),
    wikiTitles: municipalities.map(({ wikiTitle }) => wikiTitle),
    labelPoints: municipalities.flatMap(({ labelPoint }) => labelPoint),
    mainBboxes: municipalities.flatMap(({ code }) => getRingBbox(getMunicipalityPolygons(code)[0][0])),
  };
}

export function readLandBorderCodes() {
  return readFileSync(path.join(TABLE_DIRECTORY, "landBorderCodes.txt"), "utf8").trim().split(/\s+/);
}
