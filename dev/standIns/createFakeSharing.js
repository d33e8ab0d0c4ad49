import { downloadBrowserFile, hasDocument } from "./browserFiles";

/** Records each shared file in sharedFiles. The browser preview also downloads it. */
export function createFakeSharing({ shouldFail = false } = {}) {
  const sharedFiles = [];

  return {
    async shareFile(uri, { mimeType, uti }) {
      if (shouldFail) {
        throw new Error(`Cannot share uri ${uri}: shouldFail is true`);
      }
      sharedFiles.push({ uri, mimeType, uti });
      if (hasDocument) {
        downloadBrowserFile(uri);
      }
    },

    // The members below exist only on the fake.
    sharedFiles,
    setShouldFail(value) {
      shouldFail = value;
    },
  };
}
