import { AppState, Linking } from "react-native";
import { createLocalStorage } from "./browser/createLocalStorage";
import { createStandInServices } from "./createStandInServices";

/** Stand-ins for using the app by hand: real time, links that open, and in a browser, data that survives a reload. */
export function createInteractiveServices(language) {
  const services = createStandInServices({ language });
  AppState.addEventListener("change", services.appLifecycle.setState);
  return {
    ...services,
    clock: { getNow: () => new Date() },
    links: { ...services.links, openUrl: (url) => Linking.openURL(url) },
    storage: globalThis.localStorage ? createLocalStorage(globalThis.localStorage) : services.storage,
  };
}
