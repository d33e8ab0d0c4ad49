import { loadEntryTable } from "./loadEntryTable";
import { decodeManifest, isChunkKey, MANIFEST_KEY } from "./photoIndexFormat";
import { isUsableCreationTime } from "./photoMetadata";

const indexesByStorage = new WeakMap();

function createPhotoIndex({ storage, clock }) {
  let tablePromise = null;

  async function readManifest() {
    return decodeManifest(await storage.getItem(MANIFEST_KEY));
  }

  function loadTable() {
    tablePromise ??= loadEntryTable(storage).catch((error) => {
      tablePromise = null;
      throw error;
    });
    return tablePromise;
  }

  return {
    loadTable,

    /** Resolves to true once a scan has reached the end of the library. */
    hasIndex: async () => (await readManifest()).isComplete,

    /** Resolves to `[{ assetId, creationTime }]`, oldest first. Undated photos are last, with a null creationTime. */
    async getSuggestions(municipalityCode) {
      const table = await loadTable();
      const nowMs = clock.getNow().getTime();
      return table
        .getEntries()
        .filter((entry) => entry.municipalityCode === municipalityCode)
        .map(({ assetId, creationTime }) => ({
          assetId,
          creationTime: isUsableCreationTime(creationTime, nowMs) ? creationTime : null,
        }))
        .sort((first, second) => (first.creationTime ?? nowMs) - (second.creationTime ?? nowMs));
    },

    async clear() {
      // An unreadable manifest, or one of another version, counts no chunks, so they are found by key.
      const chunkKeys = (await storage.getAllKeys()).filter(isChunkKey);
      await Promise.all(chunkKeys.map((key) => storage.removeItem(key)));
      await storage.removeItem(MANIFEST_KEY);
      tablePromise = null;
    },
  };
}

/** Returns the index of asset id to municipality for services.storage. It holds no coordinates and is never synced. */
export function getPhotoIndex(services) {
  if (!indexesByStorage.has(services.storage)) {
    indexesByStorage.set(services.storage, createPhotoIndex(services));
  }
  return indexesByStorage.get(services.storage);
}
