import { shareAsync } from "expo-sharing";

export function createSharingAdapter() {
  return {
    /** Resolves when the share sheet closes. expo-sharing does not report whether the user saved the file. */
    shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }),
  };
}
