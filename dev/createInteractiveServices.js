import { AppState, Linking } from "react-native";
import { createLocalStorage } from "./browser/createLocalStorage";
import { createPersistentMap } from "./browser/createPersistentMap";
import { createStandInServices } from "./createStandInServices";
import { createFakePhotoFiles } from "./standIns/createFakePhotoFiles";

function createBrowserServices() {
  return {
    storage: createLocalStorage(globalThis.localStorage),
    photoFiles: createFakePhotoFiles({ urisByPath: createPersistentMap("lindes-photo-copies") }),
  };
}

/** Stand-ins for using the app by hand: real time, links that open, and in a browser, data that survives a reload. */
export function createInteractiveServices(language) {
  const services = createStandInServices({ language });
  AppState.addEventListener("change", services.appLifecycle.setState);
  return {
    ...services,
    clock: { getNow: () => new Date() },
    links: { ...services.links, openUrl: (url) => Linking.openURL(url) },
    ...(globalThis.localStorage && createBrowserServices()),
  };
}
