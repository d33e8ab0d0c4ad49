const EARTH_RADIUS_METRES = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Length of one degree of latitude. */
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

/** Returns the length of a degree of longitude at latitude, as a fraction of a degree of latitude. */
export function getLongitudeScale(latitude) {
  return Math.cos(latitude * RADIANS_PER_DEGREE);
}

/** Returns the great-circle distance in metres between two { latitude, longitude } coordinates. */
export function calculateDistance(from, to) {
  const latitudeTerm = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine = latitudeTerm + getLongitudeScale(from.latitude) * getLongitudeScale(to.latitude) * longitudeTerm;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
