import { AppleBaseMap } from "./AppleBaseMap";
import { createFilesAdapter } from "./createFilesAdapter";
import { createLocationAdapter } from "./createLocationAdapter";
import { createPhotoFilesAdapter } from "./createPhotoFilesAdapter";
import { createPhotoLibraryAdapter } from "./createPhotoLibraryAdapter";
import { createPhotoPickerAdapter } from "./createPhotoPickerAdapter";
import { createSharingAdapter } from "./createSharingAdapter";
import { createStorageAdapter } from "./createStorageAdapter";
import { createSyncStoreAdapter } from "./createSyncStoreAdapter";
import { createSystemAdapters } from "./createSystemAdapters";
import { createViewCaptureAdapter } from "./createViewCaptureAdapter";
import { createWidgetAdapter } from "./createWidgetAdapter";
import { createWikipediaAdapter } from "./createWikipediaAdapter";
import { loadBundledDataset } from "./loadBundledDataset";
import { NativeDatePicker } from "./NativeDatePicker";

export function createNativeServices() {
  const systemAdapters = createSystemAdapters();
  const { appInfo, clock, idGenerator } = systemAdapters;
  const storage = createStorageAdapter();
  return {
    ...systemAdapters,
    dataset: loadBundledDataset(),
    storage,
    syncStore: createSyncStoreAdapter({ storage, idGenerator }),
    wikipedia: createWikipediaAdapter({ appInfo, clock }),
    photoLibrary: createPhotoLibraryAdapter(),
    photoPicker: createPhotoPickerAdapter(),
    photoFiles: createPhotoFilesAdapter(),
    location: createLocationAdapter(),
    files: createFilesAdapter(),
    sharing: createSharingAdapter(),
    viewCapture: createViewCaptureAdapter(),
    widget: createWidgetAdapter(),
    BaseMap: AppleBaseMap,
    DatePicker: NativeDatePicker,
  };
}
