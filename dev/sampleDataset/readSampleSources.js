import { isTerritoryCode, OTHER_TERRITORIES } from "../../scripts/dataset/territories";
import { calculateDistance } from "../../src/geo/distance";
import { removeArticle } from "../../src/geo/names/articles";
import { estimatePopulations } from "./estimatePopulations";
import { readAtlasRegions, readAtlasUnits } from "./readAtlasUnits";
import { ISLANDS, MUNICIPALITY_FACTS } from "./samplePlaces";

const SHARED_TERRITORY_PREFIX = "53";

/** Moves a leading article to the end, as official names do. */
function getOfficialName(name) {
  const [firstHalf, ...otherHalves] = name.split("/");
  const baseName = removeArticle(firstHalf);
  const article = firstHalf.slice(0, -baseName.length).trim();
  return [article ? `${baseName}, ${article}` : baseName, ...otherHalves].join("/");
}

function findIslandName(provinceCode, [longitude, latitude]) {
  const getDistance = (island) => calculateDistance(island, { latitude, longitude });
  const islands = ISLANDS.filter((island) => island.provinceCode === provinceCode);
  return islands.sort((first, second) => getDistance(first) - getDistance(second))[0]?.name ?? null;
}

function buildMunicipality(unit, provinceLayer) {
  const { code, name, labelPoint } = unit;
  const { population = null, altitude = null, alternativeNames = [] } = MUNICIPALITY_FACTS[code] ?? {};
  const provinceCode = code.startsWith(SHARED_TERRITORY_PREFIX) ? provinceLayer.findCode(labelPoint) : code.slice(0, 2);
  return {
    ...unit,
    officialName: getOfficialName(name),
    alternativeNames,
    provinceCode,
    population,
    altitude,
    islandName: findIslandName(provinceCode, labelPoint),
    wikiTitle: isTerritoryCode(code) ? null : name.split("/")[0],
  };
}

/** Returns source data in the shape of readFullSources, from the coarse boundaries of the es-atlas package. */
export function readSampleSources() {
  const { arcs, units } = readAtlasUnits();
  const provinceLayer = readAtlasRegions("provinces");
  const communityLayer = readAtlasRegions("autonomous_regions");
  const municipalities = estimatePopulations(units.map((unit) => buildMunicipality(unit, provinceLayer)));
  const factEntries = Object.entries(MUNICIPALITY_FACTS);

  const provinces = provinceLayer.regions
    .filter(({ code }) => code !== OTHER_TERRITORIES.code)
    .map(({ code, name }) => {
      const { labelPoint } = municipalities.find(({ provinceCode }) => provinceCode === code);
      const communityCode = communityLayer.findCode(labelPoint);
      return { code, name, officialName: getOfficialName(name), alternativeNames: [], communityCode };
    });

  return {
    isSample: true,
    arcs,
    municipalities,
    provinces,
    communities: communityLayer.regions
      .filter(({ code }) => provinces.some(({ communityCode }) => communityCode === code))
      .map(({ code, name }) => ({ code, name, officialName: getOfficialName(name) })),
    entities: factEntries.flatMap(([municipalityCode, { entities = {} }]) =>
      Object.entries(entities).map(([name, population]) => ({
        municipalityCode,
        name,
        population,
        isCollective: false,
      })),
    ),
    postcodes: factEntries.flatMap(([municipalityCode, { postcodes = [], population }]) =>
      postcodes.map((postcode) => ({ postcode, municipalityCode, count: population })),
    ),
  };
}
