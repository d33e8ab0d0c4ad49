import Flatbush from "flatbush";
import { decodeArc, getArcIndex, GRID_UNITS_PER_DEGREE, roundToGridUnits, sumArcAreas } from "./arcs";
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
    const { wests, souths, easts, norths } = dataset.loadPart("arcExtents");
    let west = Infinity;
    let south = Infinity;
    let east = -Infinity;
    let north = -Infinity;
    for (let index = 0; index < ring.length; index += 1) {
      const arcIndex = getArcIndex(ring[index]);
      if (wests[arcIndex] < west) west = wests[arcIndex];
      if (souths[arcIndex] < south) south = souths[arcIndex];
      if (easts[arcIndex] > east) east = easts[arcIndex];
      if (norths[arcIndex] > north) north = norths[arcIndex];
    }
    return [west, south, east, north].map((gridUnits) => gridUnits / GRID_UNITS_PER_DEGREE);
  }

  /** Returns square degrees, negative for a hole. */
  function getRingArea(ring) {
    return sumArcAreas(ring, dataset.loadPart("arcAreas"));
  }

  /** Returns the municipalities whose bbox intersects bbox, in code order. */
  function findMunicipalityIndices(bbox) {
    return tree.search(...bbox.map(roundToGridUnits)).sort((first, second) => first - second);
  }

  return {
    get arcCount() {
      return getArcOwners().length / 2;
    },
    getArcCoordinates,
    getArcBbox: (arcIndex) => getRingBbox([arcIndex]),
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
