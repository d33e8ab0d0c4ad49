import Flatbush from "flatbush";
import { decodeArc, getArcIndex, GRID_UNITS_PER_DEGREE, sumArcAreas } from "./arcs";
import { calculateBbox } from "./bbox";
import { cachePerDataset } from "./cachePerDataset";
import { createArcCache } from "./createArcCache";
import { DETAIL_LEVELS } from "./detailLevels";
import { getPackedString } from "./packedStrings";

/** The uncached form of getMunicipalityPolygons. */
export function parseMunicipalityPolygons(dataset, code) {
  const index = dataset.getMunicipalityIndex(code);
  if (index === undefined) throw new Error(`The dataset has no municipality with code "${code}".`);
  return JSON.parse(getPackedString(dataset.loadPart("municipalityPolygons"), index));
}

function createTopology(dataset) {
  const codes = dataset.getMunicipalityCodes();
  const tree = Flatbush.from(new Int32Array(dataset.loadPart("municipalityTree")).buffer);
  const arcCaches = DETAIL_LEVELS.map((_, level) => createArcCache(dataset, level, decodeArc));
  const polygonsByCode = new Map();
  const getArcCoordinates = (arcIndex, level) => arcCaches[level](arcIndex);
  const getArcBoxes = () => dataset.loadPart("arcBoxes");
  const getArcOwners = () => dataset.loadPart("arcOwners");

  function getMunicipalityPolygons(code) {
    if (!polygonsByCode.has(code)) polygonsByCode.set(code, parseMunicipalityPolygons(dataset, code));
    return polygonsByCode.get(code);
  }

  /** Omits the last point of each arc, which is the first point of the next one. */
  function getRingCoordinates(ring, level) {
    const coordinates = [];
    for (const directedArc of ring) {
      const arc = getArcCoordinates(getArcIndex(directedArc), level);
      const lastOffset = arc.length - 2;
      if (directedArc < 0) {
        for (let offset = lastOffset; offset > 0; offset -= 2) coordinates.push(arc[offset], arc[offset + 1]);
      } else {
        for (let offset = 0; offset < lastOffset; offset += 2) coordinates.push(arc[offset], arc[offset + 1]);
      }
    }
    return coordinates;
  }

  function getRingBbox(ring) {
    const arcBoxes = getArcBoxes();
    const corners = [];
    for (const directedArc of ring) {
      const offset = getArcIndex(directedArc) * 4;
      corners.push(arcBoxes[offset], arcBoxes[offset + 1], arcBoxes[offset + 2], arcBoxes[offset + 3]);
    }
    return calculateBbox(corners);
  }

  /** Returns square degrees, negative for a hole. */
  function getRingArea(ring) {
    return sumArcAreas(ring, dataset.loadPart("arcAreas"));
  }

  /** Returns the municipalities whose bbox intersects bbox, in code order. */
  function findMunicipalityIndices(bbox) {
    const gridBbox = bbox.map((degrees) => Math.round(degrees * GRID_UNITS_PER_DEGREE));
    return tree.search(...gridBbox).sort((first, second) => first - second);
  }

  return {
    get arcCount() {
      return getArcOwners().length / 2;
    },
    getArcCoordinates,
    getArcBoxes,
    getArcOwners,
    getMunicipalityPolygons,
    getProvincePolygons: (provinceCode) => JSON.parse(dataset.loadPart("provincePolygons")[provinceCode]),
    getRingCoordinates,
    getRingBbox,
    getRingArea,
    findMunicipalityIndices,
    findMunicipalityCodes: (bbox) => findMunicipalityIndices(bbox).map((index) => codes[index]),
  };
}

/**
 * Returns the geometry of a dataset. A ring is an array of directed arcs and a polygon is [outerRing, ...holes].
 * Outer rings are counterclockwise, holes are clockwise, and polygons are listed largest first.
 * Coordinates are flat arrays of degrees. Results are shared and must not be mutated.
 */
export const getTopology = cachePerDataset(createTopology);
