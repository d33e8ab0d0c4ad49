import { geoDistance } from "d3-geo";

// Reference implementations over GeoJSON coordinates, with no index, cache or shortcut.

const EARTH_RADIUS_METRES = 6_371_009;

function isInsideRing(ring, { latitude, longitude }) {
  let isInside = false;
  for (let index = 1; index < ring.length; index += 1) {
    const start = ring[index - 1];
    const end = ring[index];
    const spansLatitude = start[1] > latitude ? end[1] <= latitude : end[1] > latitude;
    if (spansLatitude && longitude < start[0] + ((end[0] - start[0]) * (latitude - start[1])) / (end[1] - start[1])) {
      isInside = !isInside;
    }
  }
  return isInside;
}

export function isInsidePolygons(polygons, coordinate) {
  return polygons.some(
    ([outerRing, ...holes]) =>
      isInsideRing(outerRing, coordinate) && !holes.some((hole) => isInsideRing(hole, coordinate)),
  );
}

/** Returns the least distance in metres from the coordinate to points at most stepMetres apart along every ring. */
export function sampleBorderDistance(polygons, { latitude, longitude }, stepMetres) {
  let angle = Infinity;
  for (const ring of polygons.flat()) {
    for (let index = 1; index < ring.length; index += 1) {
      const [start, end] = [ring[index - 1], ring[index]];
      const stepCount = Math.ceil((geoDistance(start, end) * EARTH_RADIUS_METRES) / stepMetres);
      for (let step = 0; step < stepCount; step += 1) {
        const point = start.map((value, axis) => value + ((end[axis] - value) * step) / stepCount);
        angle = Math.min(angle, geoDistance(point, [longitude, latitude]));
      }
    }
  }
  return angle * EARTH_RADIUS_METRES;
}

export function pickCoordinateInBbox([west, south, east, north], getRandom) {
  return { latitude: south + getRandom() * (north - south), longitude: west + getRandom() * (east - west) };
}
