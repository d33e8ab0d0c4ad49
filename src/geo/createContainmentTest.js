import { getArcIndex } from "./arcs";
import { FULL_DETAIL_LEVEL } from "./detailLevels";
import { getTopology } from "./getTopology";

// About 0.1 mm: absorbs the rounding error of a point that was computed on a segment.
const BORDER_EPSILON_DEGREES = 1e-9;
const ON_BORDER = -1;

/** Returns how often the eastward ray from the point crosses the line in coordinates, or ON_BORDER. */
function countCrossings(coordinates, longitude, latitude) {
  const length = coordinates.length;
  let crossingCount = 0;
  let endY = coordinates[1] - latitude;
  for (let offset = 3; offset < length; offset += 2) {
    const startY = endY;
    endY = coordinates[offset] - latitude;
    if (startY * endY > 0) continue;

    const startX = coordinates[offset - 3] - longitude;
    const endX = coordinates[offset - 1] - longitude;
    if (startY === endY) {
      if (startX * endX <= 0) return ON_BORDER;
      continue;
    }
    const crossingX = startX + ((endX - startX) * startY) / (startY - endY);
    if (Math.abs(crossingX) < BORDER_EPSILON_DEGREES) return ON_BORDER;
    // A vertex on the ray counts only for a segment that continues north of it.
    if (crossingX > 0 && (startY > 0 || endY > 0)) crossingCount += 1;
  }
  return crossingCount;
}

/**
 * Returns containsPoint(municipalityIndex, longitude, latitude), a ray-casting test that includes the border.
 * Crossing parity adds up over all of a municipality's arcs, which accounts for holes and exclaves.
 */
export function createContainmentTest(dataset) {
  const { getArcBoxes, getArcCoordinates, getMunicipalityPolygons } = getTopology(dataset);
  const codes = dataset.getMunicipalityCodes();
  const arcBoxes = getArcBoxes();
  const arcEndLatitudes = dataset.loadPart("arcEndLatitudes");
  const arcIndicesByMunicipality = new Array(codes.length);

  return function containsPoint(municipalityIndex, longitude, latitude) {
    arcIndicesByMunicipality[municipalityIndex] ??= getMunicipalityPolygons(codes[municipalityIndex])
      .flat(2)
      .map(getArcIndex);

    let crossingCount = 0;
    for (const arcIndex of arcIndicesByMunicipality[municipalityIndex]) {
      const offset = arcIndex * 4;
      const isMissed =
        latitude < arcBoxes[offset + 1] || latitude > arcBoxes[offset + 3] || longitude > arcBoxes[offset + 2];
      if (isMissed) continue;

      if (longitude < arcBoxes[offset]) {
        // The whole arc is east of the point, so its end points give the parity and it need not be decoded.
        const startsNorth = arcEndLatitudes[arcIndex * 2] > latitude;
        const endsNorth = arcEndLatitudes[arcIndex * 2 + 1] > latitude;
        if (startsNorth !== endsNorth) crossingCount += 1;
      } else {
        const arcCrossingCount = countCrossings(getArcCoordinates(arcIndex, FULL_DETAIL_LEVEL), longitude, latitude);
        if (arcCrossingCount === ON_BORDER) return true;
        crossingCount += arcCrossingCount;
      }
    }
    return crossingCount % 2 === 1;
  };
}
