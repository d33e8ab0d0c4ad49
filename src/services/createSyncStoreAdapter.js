import { CloudStorage, CloudStorageProvider, CloudStorageScope } from "react-native-cloud-storage";
import { createFileSyncStore } from "./createFileSyncStore";

/** The SyncStore on the app's private iCloud container. The AppData scope is hidden from the Files app. */
export function createSyncStoreAdapter({ storage, idGenerator }) {
  const cloudStorage = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });
  return createFileSyncStore({ cloudStorage, storage, idGenerator });
}
