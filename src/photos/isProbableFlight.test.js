import { METRES_PER_DEGREE } from "../geo/distance";
import { isProbableFlight } from "./isProbableFlight";

function buildPhoto(distanceKm, elapsedSeconds) {
  return {
    creationTime: elapsedSeconds * 1000,
    location: { latitude: 40 + (distanceKm * 1000) / METRES_PER_DEGREE, longitude: -4 },
  };
}

test.each([
  { description: "an airliner", distanceKm: 13, elapsedSeconds: 60, expected: true },
  { description: "401 km/h", distanceKm: 401, elapsedSeconds: 3600, expected: true },
  { description: "399 km/h", distanceKm: 399, elapsedSeconds: 3600, expected: false },
  { description: "a high-speed train", distanceKm: 31, elapsedSeconds: 360, expected: false },
  { description: "a positioning error under 5 km", distanceKm: 4.9, elapsedSeconds: 2, expected: false },
  { description: "two photos with the same time", distanceKm: 200, elapsedSeconds: 0, expected: false },
])("isProbableFlight is $expected for $description", ({ distanceKm, elapsedSeconds, expected }) => {
  expect(isProbableFlight(buildPhoto(0, 0), buildPhoto(distanceKm, elapsedSeconds))).toBe(expected);
});
