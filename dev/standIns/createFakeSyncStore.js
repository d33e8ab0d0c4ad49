const copyAsJson = (value) => JSON.parse(JSON.stringify(value));
const readVisits = (file) => (file.skipReason ? [] : copyAsJson(file.visits));

/**
 * An in-memory SyncStore. Fakes that share one `files` Map are installations on one iCloud account; its values are
 * `{ visits, skipReason }`. With `status: "unavailable"` every call but getStatus rejects, as does each method named
 * in `failingMethods`.
 */
export function createFakeSyncStore({ status = "on", failingMethods = [], files = new Map(), fileName = "own" } = {}) {
  const settings = { status, failingMethods, fileName };

  function checkAvailability(methodName) {
    if (settings.status !== "on" || settings.failingMethods.includes(methodName)) {
      throw new Error(`syncStore.${methodName} is set to fail`);
    }
  }

  return {
    getStatus: async () => settings.status,

    async pullVisits() {
      checkAvailability("pullVisits");
      const visitsByFileName = new Map(Array.from(files, ([name, file]) => [name, readVisits(file)]));
      return {
        visits: Array.from(visitsByFileName.values()).flat(),
        ownVisits: visitsByFileName.get(settings.fileName) ?? [],
        skipReasons: Array.from(files.values()).flatMap((file) => file.skipReason ?? []),
      };
    },

    async pushVisits(visits) {
      checkAvailability("pushVisits");
      const skipReason = files.get(settings.fileName)?.skipReason;
      if (skipReason === "notDownloaded") throw new Error(`Sync file "${settings.fileName}" is not downloaded`);
      if (skipReason) settings.fileName = `${settings.fileName}-next`;
      files.set(settings.fileName, { visits: copyAsJson(visits) });
    },

    async removeOtherFiles() {
      checkAvailability("removeOtherFiles");
      const otherFiles = Array.from(files).filter(([name]) => name !== settings.fileName);
      const removableFiles = otherFiles.filter(([, file]) => !file.skipReason || file.skipReason === "corrupt");
      removableFiles.forEach(([name]) => files.delete(name));
      return { remainingCount: otherFiles.length - removableFiles.length };
    },

    files,
    setStatus(nextStatus) {
      settings.status = nextStatus;
    },
    setFailingMethods(methodNames) {
      settings.failingMethods = methodNames;
    },
  };
}
