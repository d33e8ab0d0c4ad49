import * as Location from "expo-location";

export function createLocationAdapter() {
  return {
    hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

    /** isPrecise is false when the user has turned off Precise Location for the app. */
    async requestPermission() {
      const { granted, ios } = await Location.requestForegroundPermissionsAsync();
      return { isGranted: granted, isPrecise: ios?.accuracy !== "reduced" };
    },

    /** Resolves with { latitude, longitude, accuracy }, where accuracy is a radius in metres. It has no timeout. */
    async getPosition() {
      const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
      const { latitude, longitude, accuracy } = coords;
      // Core Location marks an invalid coordinate with a negative horizontal accuracy.
      if (accuracy < 0) throw new Error(`The position is invalid: coords.accuracy is ${accuracy}.`);
      return { latitude, longitude, accuracy };
    },
  };
}
