import polyline from "@mapbox/polyline";

/** Decimal places of a stored coordinate; the last one is about 1 m. */
export const COORDINATE_PRECISION = 5;

/** The owner of an arc's side that faces the sea or another country. */
export const NO_OWNER = -1;

/** A directed arc is an arc index, or its bitwise complement when the arc is reversed, as in TopoJSON. */
export function getArcIndex(directedArc) {
  return directedArc < 0 ? ~directedArc : directedArc;
}

/** Returns the signed area of ring from each arc's share of it: positive when the ring is counterclockwise. */
export function sumArcAreas(ring, arcAreas) {
  let area = 0;
  for (const directedArc of ring) area += directedArc < 0 ? -arcAreas[~directedArc] : arcAreas[directedArc];
  return area;
}

/** Encodes [longitude, latitude] points. */
export function encodeArc(points) {
  return polyline.encode(points, COORDINATE_PRECISION);
}

/** Returns flat coordinates: [longitude, latitude, longitude, latitude, ...]. */
export function decodeArc(encodedArc) {
  const points = polyline.decode(encodedArc, COORDINATE_PRECISION);
  const coordinates = new Array(points.length * 2);
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    coordinates[index * 2] = point[0];
    coordinates[index * 2 + 1] = point[1];
  }
  return coordinates;
}
