import { decodeArcToGridUnits, getArcIndex, GRID_UNITS_PER_DEGREE } from "./arcs";
import { createArcCache } from "./createArcCache";
import { FULL_DETAIL_LEVEL } from "./detailLevels";
import { parseMunicipalityPolygons } from "./getTopology";

// This module works in grid units: Hermes stores an integer array element in 4 bytes and a fractional one in 20.

const STEPS_PER_GRID_UNIT = 1024;
const ON_BORDER = -1;

/** Rounds to about 1 mm, so that the degrees of a vertex give exactly its integer and later products are exact. */
function convertToGridUnits(degrees) {
  return Math.round(degrees * GRID_UNITS_PER_DEGREE * STEPS_PER_GRID_UNIT) / STEPS_PER_GRID_UNIT;
}

/** Returns how often the eastward ray from (x, y) crosses the line in coordinates, or ON_BORDER. */
function countCrossings(coordinates, x, y) {
  const length = coordinates.length;
  let crossingCount = 0;
  let endY = coordinates[1] - y;
  for (let offset = 3; offset < length; offset += 2) {
    const startY = endY;
    endY = coordinates[offset] - y;
    if (startY * endY > 0) continue;

    const startX = coordinates[offset - 3] - x;
    const endX = coordinates[offset - 1] - x;
    const crossProduct = startX * endY - endX * startY;
    if (crossProduct === 0 && startX * endX <= 0) return ON_BORDER;
    // A vertex on the ray counts only for a segment that continues north of it.
    if ((endY > 0 && crossProduct > 0) || (startY > 0 && crossProduct < 0)) crossingCount += 1;
  }
  return crossingCount;
}

/**
 * Returns containsPoint(code, longitude, latitude), a ray-casting test that includes the border.
 * Crossing parity adds up over all of a municipality's arcs, which accounts for holes and exclaves.
 */
export function createContainmentTest(dataset) {
  const { wests, souths, easts, norths, startLatitudes, endLatitudes } = dataset.loadPart("arcExtents");
  const getCoordinates = createArcCache(dataset, FULL_DETAIL_LEVEL, decodeArcToGridUnits);
  const arcIndicesByCode = new Map();

  function getArcIndices(code) {
    let arcIndices = arcIndicesByCode.get(code);
    if (arcIndices === undefined) {
      arcIndices = parseMunicipalityPolygons(dataset, code).flat(2).map(getArcIndex);
      arcIndicesByCode.set(code, arcIndices);
    }
    return arcIndices;
  }

  return function containsPoint(code, longitude, latitude) {
    const x = convertToGridUnits(longitude);
    const y = convertToGridUnits(latitude);
    let crossingCount = 0;
    for (const arcIndex of getArcIndices(code)) {
      if (y < souths[arcIndex] || y > norths[arcIndex] || x > easts[arcIndex]) continue;

      if (x < wests[arcIndex]) {
        // The whole arc is east of the point, so its end points give the parity and it need not be decoded.
        const startsNorth = startLatitudes[arcIndex] > y;
        const endsNorth = endLatitudes[arcIndex] > y;
        if (startsNorth !== endsNorth) crossingCount += 1;
      } else {
        const arcCrossingCount = countCrossings(getCoordinates(arcIndex), x, y);
        if (arcCrossingCount === ON_BORDER) return true;
        crossingCount += arcCrossingCount;
      }
    }
    return crossingCount % 2 === 1;
  };
}
