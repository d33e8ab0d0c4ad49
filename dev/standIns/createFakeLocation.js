const TORRELAGUNA = { latitude: 40.8275, longitude: -3.5385 };

const DEFAULT_OPTIONS = {
  hasServicesEnabled: true,
  permission: "granted",
  position: TORRELAGUNA,
  failure: null,
  latencyMs: 400,
};

/**
 * Options: permission is "granted", "approximate" or "denied"; position is { latitude, longitude, accuracy? };
 * failure is "error" (the request rejects) or "noResponse" (it never settles). setOptions changes them later.
 */
export function createFakeLocation(initialOptions = {}) {
  const options = { ...DEFAULT_OPTIONS, ...initialOptions };

  // iOS reports every app as denied while Location Services are off.
  const isGranted = () => options.hasServicesEnabled && options.permission !== "denied";

  return {
    setOptions: (changedOptions) => Object.assign(options, changedOptions),
    hasServicesEnabled: async () => options.hasServicesEnabled,
    requestPermission: async () => ({ isGranted: isGranted(), isPrecise: options.permission !== "approximate" }),

    async getPosition() {
      if (!isGranted()) throw new Error("Location permission is required to do this operation");
      const { failure, latencyMs, position } = options;
      await new Promise((resolve) => {
        if (failure !== "noResponse") setTimeout(resolve, latencyMs);
      });
      if (failure === "error") throw new Error("Cannot obtain current location");
      return { accuracy: 10, ...position };
    },
  };
}
