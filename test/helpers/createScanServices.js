import { createFakeClock } from "../../dev/standIns/createFakeClock";
import { createFakePhotoLibrary } from "../../dev/standIns/createFakePhotoLibrary";
import { createFakeStorage } from "../../dev/standIns/createFakeStorage";
import { testDataset } from "./testDataset";

export function createScanServices(assets) {
  return {
    dataset: testDataset,
    clock: createFakeClock(),
    storage: createFakeStorage(),
    photoLibrary: createFakePhotoLibrary({ permission: "granted", assets }),
  };
}

/** Returns services with the same stored data and no index in memory, as after a relaunch. */
export function relaunchServices(services) {
  return { ...services, storage: { ...services.storage } };
}
