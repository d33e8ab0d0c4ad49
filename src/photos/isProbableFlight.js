import { calculateDistance } from "../geo/distance";

const MIN_FLIGHT_SPEED_KMH = 400;
// A shorter jump can be a positioning error.
const MIN_FLIGHT_DISTANCE_KM = 5;
const HOUR_MS = 3_600_000;

/**
 * Returns whether travel between two photos, each `{ creationTime, location }`, needs the speed of an aircraft. Equal
 * times give no speed: they come from a date assigned to many photos at once.
 */
export function isProbableFlight(firstPhoto, secondPhoto) {
  const elapsedHours = Math.abs(secondPhoto.creationTime - firstPhoto.creationTime) / HOUR_MS;
  const distanceKm = calculateDistance(firstPhoto.location, secondPhoto.location) / 1000;
  return elapsedHours > 0 && distanceKm >= MIN_FLIGHT_DISTANCE_KM && distanceKm / elapsedHours > MIN_FLIGHT_SPEED_KMH;
}
