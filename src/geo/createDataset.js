/** Wraps the output of the dataset build. partLoaders maps a part name to a function that returns its JSON value. */
export function createDataset({ isSample, partLoaders }) {
  const partsByName = new Map();

  function loadPart(partName) {
    let part = partsByName.get(partName);
    if (part === undefined) {
      if (!partLoaders[partName]) throw new Error(`The dataset has no partName "${partName}". Run "npm run dataset".`);
      part = partLoaders[partName]();
      partsByName.set(partName, part);
    }
    return part;
  }

  const { codes, provinceCodes, provinces, communities } = loadPart("hierarchy");
  const provincesByCode = new Map(provinces.map((province) => [province.code, province]));
  const indicesByCode = new Map();
  codes.forEach((code, index) => indicesByCode.set(code, index));

  const municipalitiesByIndex = new Array(codes.length);
  const municipalitiesByProvince = new Map();
  let allMunicipalities;

  function readMunicipality(index) {
    const catalog = loadPart("catalog");
    return {
      code: codes[index],
      name: catalog.names[index],
      provinceCode: provinceCodes[index],
      isTerritory: catalog.territoryFlags[index],
      population: catalog.populations[index],
      areaKm2: catalog.areas[index],
      altitude: catalog.altitudes[index],
      islandName: catalog.islandNames[index],
      wikiTitle: catalog.wikiTitles[index],
      bbox: loadPart("municipalityBoxes").slice(index * 4, index * 4 + 4),
      mainBbox: catalog.mainBboxes.slice(index * 4, index * 4 + 4),
      labelPoint: { latitude: catalog.labelPoints[index * 2 + 1], longitude: catalog.labelPoints[index * 2] },
      nameOrder: catalog.nameOrders[index],
    };
  }

  function getMunicipality(code) {
    const index = indicesByCode.get(code);
    if (index === undefined) return undefined;
    municipalitiesByIndex[index] ??= readMunicipality(index);
    return municipalitiesByIndex[index];
  }

  function getMunicipalities() {
    allMunicipalities ??= codes.map(getMunicipality);
    return allMunicipalities;
  }

  function getProvinceMunicipalities(provinceCode) {
    if (!municipalitiesByProvince.has(provinceCode)) {
      const municipalities = codes.filter((code, index) => provinceCodes[index] === provinceCode).map(getMunicipality);
      municipalities.sort((first, second) => first.nameOrder - second.nameOrder);
      municipalitiesByProvince.set(provinceCode, municipalities);
    }
    return municipalitiesByProvince.get(provinceCode);
  }

  return {
    isSample,
    municipalityCount: codes.length,
    loadPart,
    hasMunicipality: (code) => indicesByCode.has(code),
    getMunicipalityCodes: () => codes,
    getMunicipalityIndex: (code) => indicesByCode.get(code),
    getMunicipality,
    getMunicipalities,
    getProvinceCode: (code) => provinceCodes[indicesByCode.get(code)],
    getProvinces: () => provinces,
    getProvince: (provinceCode) => provincesByCode.get(provinceCode),
    getProvinceMunicipalities,
    getCommunities: () => communities,
  };
}
