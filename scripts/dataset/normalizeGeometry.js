import { getArcIndex, GRID_UNITS_PER_DEGREE, roundToGridUnits, sumArcAreas } from "../../src/geo/arcs";

function roundPoint([longitude, latitude]) {
  return [roundToGridUnits(longitude) / GRID_UNITS_PER_DEGREE, roundToGridUnits(latitude) / GRID_UNITS_PER_DEGREE];
}

/** Returns an arc's terms of the shoelace formula, in square degrees. The sum is exact because it uses integers. */
export function calculateArcArea(points) {
  let doubleArea = 0;
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    doubleArea +=
      (roundToGridUnits(start[0]) - roundToGridUnits(end[0])) * (roundToGridUnits(start[1]) + roundToGridUnits(end[1]));
  }
  return doubleArea / (2 * GRID_UNITS_PER_DEGREE ** 2);
}

function reverseRing(ring) {
  return ring.map((directedArc) => ~directedArc).reverse();
}

function normalizePolygons(polygons, arcAreas) {
  const getArea = (ring) => sumArcAreas(ring, arcAreas);
  return polygons
    .map(([outerRing, ...holes]) => [
      getArea(outerRing) < 0 ? reverseRing(outerRing) : outerRing,
      ...holes.map((hole) => (getArea(hole) > 0 ? reverseRing(hole) : hole)),
    ])
    .sort((first, second) => getArea(second[0]) - getArea(first[0]));
}

/** Removes the arcs that no ring uses, and renumbers the others in order of first use. */
function compactArcs({ arcs, municipalities }) {
  const newIndices = new Map();
  function renumberArc(directedArc) {
    const arcIndex = getArcIndex(directedArc);
    if (!newIndices.has(arcIndex)) newIndices.set(arcIndex, newIndices.size);
    return directedArc < 0 ? ~newIndices.get(arcIndex) : newIndices.get(arcIndex);
  }
  const polygonsByMunicipality = municipalities.map(({ polygons }) =>
    polygons.map((polygon) => polygon.map((ring) => ring.map(renumberArc))),
  );
  return { arcs: Array.from(newIndices.keys(), (arcIndex) => arcs[arcIndex]), polygonsByMunicipality };
}

/**
 * Rounds the arcs to the stored precision, winds outer rings counterclockwise and holes clockwise, and lists each
 * municipality's polygons largest first.
 */
export function normalizeGeometry(sourceData) {
  const { arcs, polygonsByMunicipality } = compactArcs(sourceData);
  const arcAreas = arcs.map(calculateArcArea);
  return {
    arcs: arcs.map((points) => points.map(roundPoint)),
    arcAreas,
    polygonsByMunicipality: polygonsByMunicipality.map((polygons) => normalizePolygons(polygons, arcAreas)),
  };
}
