import Flatbush from "flatbush";
import QuickLRU from "quick-lru";
import { decodeArc, getArcIndex, sumArcAreas } from "./arcs";
import { calculateBbox } from "./bbox";
import { cachePerDataset } from "./cachePerDataset";
import { DETAIL_LEVELS, getArcPartName } from "./detailLevels";
import { getPackedString } from "./packedStrings";

function createTopology(dataset) {
  const codes = dataset.getMunicipalityCodes();
  const arcBoxes = dataset.loadPart("arcBoxes");
  const spatialIndex = Flatbush.from(new Int32Array(dataset.loadPart("spatialIndex")).buffer);
  const arcCaches = DETAIL_LEVELS.map(({ cacheSize }) => new QuickLRU({ maxSize: cacheSize }));
  const polygonsByIndex = new Array(codes.length);

  function getArcCoordinates(arcIndex, level) {
    let coordinates = arcCaches[level].get(arcIndex);
    if (coordinates === undefined) {
      coordinates = decodeArc(getPackedString(dataset.loadPart(getArcPartName(level)), arcIndex));
      arcCaches[level].set(arcIndex, coordinates);
    }
    return coordinates;
  }

  function getMunicipalityPolygons(code) {
    const index = dataset.getMunicipalityIndex(code);
    if (index === undefined) throw new Error(`The dataset has no municipality with code "${code}".`);
    polygonsByIndex[index] ??= JSON.parse(getPackedString(dataset.loadPart("municipalityPolygons"), index));
    return polygonsByIndex[index];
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
    return spatialIndex.search(bbox[0], bbox[1], bbox[2], bbox[3]).sort((first, second) => first - second);
  }

  return {
    arcCount: arcBoxes.length / 4,
    getArcCoordinates,
    getArcBoxes: () => arcBoxes,
    getArcOwners: () => dataset.loadPart("arcOwners"),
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
