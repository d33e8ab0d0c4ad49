// This version never lists another device's iCloud files (kuatsu/react-native-cloud-storage#82).
const DEFECTIVE_VERSION = "3.1.0";

/** Updates react-native-cloud-storage within its declared range, and throws if the defective version remains. */
export function ensureCloudStorageVersion({ readInstalledVersion, updatePackage }) {
  if (readInstalledVersion() === DEFECTIVE_VERSION) {
    updatePackage();
  }
  if (readInstalledVersion() === DEFECTIVE_VERSION) {
    throw new Error(
      `react-native-cloud-storage is still ${DEFECTIVE_VERSION} after "npm update", and that version cannot sync between devices. Install 3.1.1 or later.`,
    );
  }
}
