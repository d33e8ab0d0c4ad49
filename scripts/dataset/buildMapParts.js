import { FULL_DETAIL_LEVEL } from "../../src/geo/detailLevels";
import { COARSEST_LEVEL, getArcPathPartName, STORED_PATH_LEVELS } from "../../src/geo/frame/arcPaths";
import { getTilePartName } from "../../src/geo/frame/buildFrame";
import { createDot } from "../../src/geo/frame/getDots";
import { mergeRects } from "../../src/geo/frame/rects";
import { INSET_RECT, projectBox } from "../../src/geo/projection";
import { buildArcPathTable } from "./map/buildArcPathTable";
import { buildMapLabels } from "./map/buildMapLabels";
import { buildMapTiles } from "./map/buildMapTiles";

/** The other territories, Ceuta and Melilla, in drawing order: Ceuta's dot overlaps that of Isla del Perejil. */
const DOT_PROVINCE_CODES = ["54", "51", "52"];

/** `provinces` covers the main polygon of each unit; `provinceExtents` also covers remote islets. */
function buildMapRects(dataset) {
  const provinces = {};
  const provinceExtents = {};
  for (const { code } of dataset.getProvinces()) {
    const municipalities = dataset.getProvinceMunicipalities(code);
    provinces[code] = municipalities.map(({ mainBbox }) => projectBox(mainBbox)).reduce(mergeRects);
    provinceExtents[code] = municipalities.map(({ bbox }) => projectBox(bbox)).reduce(mergeRects);
  }
  return { country: Object.values(provinces).reduce(mergeRects, INSET_RECT), provinces, provinceExtents };
}

export function buildMapParts(_sourceData, dataset) {
  const parts = {
    mapRects: buildMapRects(dataset),
    mapDots: DOT_PROVINCE_CODES.flatMap((code) => dataset.getProvinceMunicipalities(code)).map(createDot),
    mapLabels: buildMapLabels(dataset),
  };
  for (const level of STORED_PATH_LEVELS) {
    parts[getArcPathPartName(level)] = buildArcPathTable(dataset, level);
  }
  // The tiles of those levels are joined from the stored paths.
  const extendedDataset = { ...dataset, loadPart: (partName) => parts[partName] ?? dataset.loadPart(partName) };
  for (let level = FULL_DETAIL_LEVEL + 1; level <= COARSEST_LEVEL; level += 1) {
    parts[getTilePartName(level)] = buildMapTiles(extendedDataset, level);
  }
  return parts;
}
