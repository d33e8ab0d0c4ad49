import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

const EXPORT_DIRECTORY_NAME = "exports";
// expo-document-picker copies each picked file into this cache subdirectory and never deletes it.
const PICKER_DIRECTORY_NAME = "DocumentPicker";

export function createFilesAdapter() {
  return {
    /**
     * Resolves to { uri, name, size } or, on cancellation, null. Every file type is selectable, so that the import
     * can explain why it refuses a workbook.
     */
    async pickFile() {
      const result = await getDocumentAsync({ copyToCacheDirectory: true });
      if (result.canceled) {
        return null;
      }
      const { uri, name, size } = result.assets[0];
      return { uri, name, size };
    },

    async readBytes(uri) {
      return new File(uri).bytes();
    },

    /** Writes content (a string, as UTF-8, or a Uint8Array) over any earlier fileName and resolves to its URI. */
    async writeCacheFile(fileName, content) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      return file.uri;
    },

    /** Deletes the exported files and the copies of picked files. */
    async clearCache() {
      for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) {
          directory.delete();
        }
      }
    },
  };
}
