import { createDataset } from "../../src/geo/createDataset";
import { dissolveMunicipalities } from "../../src/geo/dissolveMunicipalities";
import { buildCatalog, buildHierarchy, readLandBorderCodes } from "./buildCatalogParts";
import { buildMapParts } from "./buildMapParts";
import { buildNameParts } from "./buildNameParts";
import { buildSearchParts } from "./buildSearchParts";
import { buildTopologyParts } from "./buildTopologyParts";
import { OTHER_TERRITORIES, resolveCodesInNames } from "./territories";

function sortByCode(records) {
  return records.toSorted((first, second) => Number(first.code) - Number(second.code));
}

export function normalizeSourceData(sourceData) {
  return {
    ...sourceData,
    municipalities: sortByCode(resolveCodesInNames(sourceData.municipalities)),
    provinces: sortByCode([...sourceData.provinces, OTHER_TERRITORIES]),
    communities: sortByCode(sourceData.communities),
  };
}

/** Each province's polygons stay JSON text until they are requested. */
function buildProvincePolygons(dataset) {
  return Object.fromEntries(
    dataset.getProvinces().map((province) => {
      const codes = dataset.getMunicipalityCodes().filter((code) => dataset.getProvinceCode(code) === province.code);
      return [province.code, JSON.stringify(dissolveMunicipalities(dataset, codes))];
    }),
  );
}

/** Converts the result of readFullSources or readSampleSources into { partName: jsonValue }. */
export function buildParts(rawSourceData) {
  const sourceData = normalizeSourceData(rawSourceData);
  const parts = {};
  const partLoaders = {};

  function addParts(newParts) {
    for (const [partName, value] of Object.entries(newParts)) {
      if (partName in parts) throw new Error(`Two builders produce partName "${partName}".`);
      parts[partName] = value;
      partLoaders[partName] = () => value;
    }
  }

  addParts({ hierarchy: buildHierarchy(sourceData), landBorderCodes: readLandBorderCodes() });
  addParts(buildTopologyParts(sourceData));

  // Each later builder reads the earlier parts through the same interface as the app.
  const dataset = createDataset({ isSample: sourceData.isSample, partLoaders });
  addParts({ catalog: buildCatalog(sourceData, dataset), provincePolygons: buildProvincePolygons(dataset) });
  addParts(buildSearchParts(sourceData, dataset));
  addParts(buildNameParts(sourceData, dataset));
  addParts(buildMapParts(sourceData, dataset));
  return parts;
}
