import polyline from "@mapbox/polyline";

const DEGREE_PRECISION = 5;

/** Coordinates are stored as integer multiples of a grid unit, which is about 1 m. */
export const GRID_UNITS_PER_DEGREE = 10 ** DEGREE_PRECISION;

/** The owner of an arc's side that faces the sea or another country. */
export const NO_OWNER = -1;

export function roundToGridUnits(degrees) {
  return Math.round(degrees * GRID_UNITS_PER_DEGREE);
}

/** A directed arc is an arc index, or its bitwise complement when the arc is reversed, as in TopoJSON. */
export function getArcIndex(directedArc) {
  return directedArc < 0 ? ~directedArc : directedArc;
}

/** Returns the signed area of ring from each arc's share of it: positive when the ring is counterclockwise. */
export function sumArcAreas(ring, arcAreas) {
  let area = 0;
  for (let index = 0; index < ring.length; index += 1) {
    const directedArc = ring[index];
    area += directedArc < 0 ? -arcAreas[~directedArc] : arcAreas[directedArc];
  }
  return area;
}

/** Encodes [longitude, latitude] points. */
export function encodeArc(points) {
  return polyline.encode(points, DEGREE_PRECISION);
}

/** The inverse of encodeArc. */
export function decodeArcPoints(encodedArc) {
  return polyline.decode(encodedArc, DEGREE_PRECISION);
}

function decodeFlatCoordinates(encodedArc, precision) {
  const points = polyline.decode(encodedArc, precision);
  const coordinates = new Array(points.length * 2);
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    coordinates[index * 2] = point[0];
    coordinates[index * 2 + 1] = point[1];
  }
  return coordinates;
}

/** Returns [longitude, latitude, longitude, latitude, ...] in degrees. */
export function decodeArc(encodedArc) {
  return decodeFlatCoordinates(encodedArc, DEGREE_PRECISION);
}

/** Returns the coordinates of decodeArc in grid units. */
export function decodeArcToGridUnits(encodedArc) {
  return decodeFlatCoordinates(encodedArc, 0);
}
