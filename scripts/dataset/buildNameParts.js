import { getFullNameForms, getNameForms, getNameKey } from "../../src/geo/names/nameForms";

/** Builds the whole-name indexes of the CSV import. Each maps a name key to its space-separated codes. */
export function buildNameParts(sourceData, dataset) {
  const { municipalities } = sourceData;
  return {
    nameIndex: {
      codesByOfficialName: buildIndex(
        municipalities.map(({ code, name, officialName }) => ({ code, names: [name, officialName] })),
        getFullNameForms,
      ),
      codesByOtherName: buildIndex(municipalities.map(getOtherNames), getNameForms),
      provinceCodesByRegionName: buildIndex(
        sourceData.provinces.map((province) => getRegionNames(province, dataset)),
        getNameForms,
      ),
    },
  };
}

function getOtherNames({ code, name, alternativeNames }) {
  const officialForms = getFullNameForms(name);
  const shortForms = getNameForms(name).filter((form) => !officialForms.includes(form));
  return { code, names: [...shortForms, ...alternativeNames] };
}

/** A province column often holds an island or an autonomous community. */
function getRegionNames({ code, name, alternativeNames }, dataset) {
  const { communityCode } = dataset.getProvince(code);
  const communityName = dataset.getCommunities().find((community) => community.code === communityCode)?.name;
  const islandNames = new Set(dataset.getProvinceMunicipalities(code).map(({ islandName }) => islandName));
  return { code, names: [name, ...alternativeNames, communityName, ...islandNames].filter(Boolean) };
}

function buildIndex(entries, getForms) {
  const codesByKey = new Map();
  for (const { code, names } of entries) {
    for (const key of new Set(names.flatMap(getForms).map(getNameKey).filter(Boolean))) {
      codesByKey.set(key, [...(codesByKey.get(key) ?? []), code]);
    }
  }
  return Object.fromEntries([...codesByKey].map(([key, codes]) => [key, codes.join(" ")]));
}
