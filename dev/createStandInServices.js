import { loadDevDataset } from "./loadDevDataset";
import { createFakeBaseMap } from "./standIns/createFakeBaseMap";
import { createFakeFiles } from "./standIns/createFakeFiles";
import { createFakeLocation } from "./standIns/createFakeLocation";
import { createFakePhotoFiles } from "./standIns/createFakePhotoFiles";
import { createFakePhotoLibrary } from "./standIns/createFakePhotoLibrary";
import { createFakePhotoPicker } from "./standIns/createFakePhotoPicker";
import { createFakeSharing } from "./standIns/createFakeSharing";
import { createFakeStorage } from "./standIns/createFakeStorage";
import { createFakeSyncStore } from "./standIns/createFakeSyncStore";
import { createFakeSystem } from "./standIns/createFakeSystem";
import { createFakeViewCapture } from "./standIns/createFakeViewCapture";
import { createFakeWidget } from "./standIns/createFakeWidget";
import { createFakeWikipedia } from "./standIns/createFakeWikipedia";
import { FakeDatePicker } from "./standIns/FakeDatePicker";

/** Returns a stand-in for each native service. `options` holds each stand-in's options under its service name. */
export function createStandInServices(options = {}) {
  const system = createFakeSystem(options);
  const context = { dataset: loadDevDataset(), clock: system.clock };
  const photoLibrary = createFakePhotoLibrary(options.photoLibrary, context);
  const files = createFakeFiles(options.files, context);
  return {
    ...system,
    dataset: context.dataset,
    storage: createFakeStorage(options.storage, context),
    syncStore: createFakeSyncStore(options.syncStore, context),
    wikipedia: createFakeWikipedia(options.wikipedia, context),
    photoLibrary,
    photoPicker: createFakePhotoPicker(options.photoPicker, { ...context, photoLibrary }),
    photoFiles: createFakePhotoFiles(options.photoFiles, { ...context, photoLibrary }),
    location: createFakeLocation(options.location, context),
    files,
    sharing: createFakeSharing(options.sharing, { ...context, files }),
    viewCapture: createFakeViewCapture(options.viewCapture, { ...context, files }),
    widget: createFakeWidget(options.widget, context),
    BaseMap: createFakeBaseMap(options.baseMap, context),
    DatePicker: FakeDatePicker,
  };
}
