import { createBrowserFileUri, hasDocument, pickBrowserFile } from "./browserFiles";

/**
 * In-memory cache directory and document picker.
 *
 * pickedFile ({ name, content, size? }) is the picker's answer. Without it the browser preview opens a real file
 * dialog, and other environments report a cancellation. failingMethods names the methods that reject.
 */
export function createFakeFiles({ pickedFile = null, failingMethods = [] } = {}) {
  const contentByUri = new Map();
  let pickCount = 0;

  function throwIfFailing(methodName) {
    if (failingMethods.includes(methodName)) {
      throw new Error(`files.${methodName} is listed in failingMethods`);
    }
  }

  function readCacheFile(uri) {
    if (!contentByUri.has(uri)) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return contentByUri.get(uri);
  }

  return {
    async pickFile() {
      throwIfFailing("pickFile");
      const file = pickedFile ?? (hasDocument ? await pickBrowserFile() : null);
      if (!file) {
        return null;
      }
      pickCount += 1;
      const uri = `file:///cache/DocumentPicker/${pickCount}`;
      contentByUri.set(uri, file.content);
      return { uri, name: file.name, size: file.size ?? convertToBytes(file.content).length };
    },

    async readBytes(uri) {
      throwIfFailing("readBytes");
      return convertToBytes(readCacheFile(uri));
    },

    async writeCacheFile(fileName, content) {
      throwIfFailing("writeCacheFile");
      const uri = hasDocument ? createBrowserFileUri(fileName, content) : `file:///cache/exports/${fileName}`;
      contentByUri.set(uri, content);
      return uri;
    },

    async clearCache() {
      throwIfFailing("clearCache");
      contentByUri.clear();
    },

    // The methods below exist only on the fake.
    readCacheFile,
    getCacheUris: () => [...contentByUri.keys()],
    setPickedFile(file) {
      pickedFile = file;
    },
    setFailingMethods(methodNames) {
      failingMethods = methodNames;
    },
  };
}

function convertToBytes(content) {
  return typeof content === "string" ? new TextEncoder().encode(content) : content;
}
