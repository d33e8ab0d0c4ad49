function createCloudError(code, path) {
  return Object.assign(new Error(`${code} for path ${path}`), { code });
}

/**
 * A simulated iCloud container with the methods and error codes of react-native-cloud-storage, for the tests and the
 * benchmark of the real SyncStore. `files` maps a name in the root to `{ text, mtimeMs, isDownloaded }`.
 */
export function createFakeCloudStorage() {
  const files = new Map();
  const requestedDownloads = new Set();
  let isSignedIn = true;
  let writeCount = 0;

  function resolveFileName(path) {
    if (!isSignedIn) throw createCloudError("ERR_DIRECTORY_NOT_FOUND", path);
    return path.replace(/^\/+/, "");
  }

  function getDownloadedFile(path, errorCode = "ERR_FILE_NOT_FOUND") {
    const file = files.get(resolveFileName(path));
    if (!file?.isDownloaded) throw createCloudError(errorCode, path);
    return file;
  }

  return {
    isCloudAvailable: async () => isSignedIn,
    async readdir(path) {
      if (resolveFileName(path) !== "") throw createCloudError("ERR_READ_ERROR", path);
      return ["Documents", ...Array.from(files, ([name, file]) => (file.isDownloaded ? name : `.${name}.icloud`))];
    },
    async triggerSync(path) {
      if (!files.has(resolveFileName(path))) throw createCloudError("ERR_FILE_NOT_DOWNLOADABLE", path);
      requestedDownloads.add(resolveFileName(path));
    },
    async stat(path) {
      const { text, mtimeMs } = getDownloadedFile(path);
      return { size: text.length, birthtimeMs: mtimeMs, mtimeMs, isDirectory: false, isFile: true };
    },
    readFile: async (path) => getDownloadedFile(path).text,
    async writeFile(path, text) {
      writeCount += 1;
      files.set(resolveFileName(path), { text, mtimeMs: writeCount, isDownloaded: true });
    },
    async unlink(path) {
      getDownloadedFile(path, "ERR_DELETE_ERROR");
      files.delete(resolveFileName(path));
    },

    files,
    setSignedIn(nextIsSignedIn) {
      isSignedIn = nextIsSignedIn;
    },
    /** Completes the downloads that triggerSync started. */
    finishDownloads() {
      files.forEach((file, name) => {
        file.isDownloaded ||= requestedDownloads.has(name);
      });
    },
  };
}
