import whichPolygon from "which-polygon";
import { getLongitudeScale } from "../../src/geo/distance";

const MARKER_RADIUS_DEGREES = 0.0007;
const MARKER_VERTEX_COUNT = 12;

function buildCircle([longitude, latitude], radius) {
  return Array.from({ length: MARKER_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / MARKER_VERTEX_COUNT;
    return [longitude + (radius * Math.cos(angle)) / getLongitudeScale(latitude), latitude + radius * Math.sin(angle)];
  });
}

/**
 * Returns placeMarker(point), which gives a unit without a surface a small disc near point, so that it can be drawn
 * and pressed. It appends the disc to arcs and, on land, adds the matching hole to the surrounding polygon of units.
 */
export function createMarkerPlacer(units, arcs) {
  const findPolygon = whichPolygon({
    features: units.flatMap(({ polygons }) =>
      polygons.map((polygon) => ({
        properties: polygon,
        geometry: { type: "Polygon", coordinates: polygon.coordinates },
      })),
    ),
  });
  const usedCenters = [];

  function isAvailable(center) {
    const clearance = 3 * MARKER_RADIUS_DEGREES;
    const polygon = findPolygon(center);
    return (
      buildCircle(center, 1.5 * MARKER_RADIUS_DEGREES).every((point) => findPolygon(point) === polygon) &&
      usedCenters.every((other) => Math.hypot(other[0] - center[0], other[1] - center[1]) > clearance)
    );
  }

  function findCenter(point) {
    for (let radius = 0; ; radius += MARKER_RADIUS_DEGREES) {
      const center = buildCircle(point, radius).find(isAvailable);
      if (center) return center;
    }
  }

  return function placeMarker(point) {
    const center = findCenter(point);
    const circle = buildCircle(center, MARKER_RADIUS_DEGREES);
    const arcIndex = arcs.length;
    arcs.push([...circle, circle[0]]);
    usedCenters.push(center);

    const surroundingPolygon = findPolygon(center);
    surroundingPolygon?.rings.push([~arcIndex]);
    surroundingPolygon?.coordinates.push(arcs[arcIndex]);
    return { rings: [[arcIndex]], coordinates: [arcs[arcIndex]] };
  };
}
