import * as Location from "expo-location";
import { createLocationAdapter } from "./createLocationAdapter";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const location = createLocationAdapter();

function mockPosition(accuracy) {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: {
      latitude: 40.4169,
      longitude: -3.7035,
      altitude: 650,
      accuracy,
      altitudeAccuracy: 3,
      heading: -1,
      speed: -1,
    },
    timestamp: 1_791_799_200_000,
  });
}

test("hasServicesEnabled reports that Location Services are off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.hasServicesEnabled()).toBe(false);
});

test.each([
  ["granted", "full", { isGranted: true, isPrecise: true }],
  ["granted", "reduced", { isGranted: true, isPrecise: false }],
  ["denied", "full", { isGranted: false, isPrecise: true }],
])("requestPermission maps the status %s with %s accuracy", async (status, accuracy, expected) => {
  const granted = status === "granted";
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain: granted,
    expires: "never",
    ios: { scope: granted ? "whenInUse" : "none", accuracy },
  });

  expect(await location.requestPermission()).toEqual(expected);
});

test("getPosition returns the coordinate and its accuracy", async () => {
  mockPosition(4.7);

  expect(await location.getPosition()).toEqual({ latitude: 40.4169, longitude: -3.7035, accuracy: 4.7 });
});

test("getPosition requests ten-metre accuracy", async () => {
  mockPosition(4.7);

  await location.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({ accuracy: Location.Accuracy.High });
});

test("getPosition rejects a fix with a negative accuracy", async () => {
  mockPosition(-1);

  await expect(location.getPosition()).rejects.toThrow("coords.accuracy is -1");
});
