import { loadEntryTable } from "./loadEntryTable";
import { decodeManifest, getChunkKey, MANIFEST_KEY } from "./photoIndexFormat";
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
      const { chunkCount } = await readManifest();
      await Promise.all(Array.from({ length: chunkCount }, (_, index) => storage.removeItem(getChunkKey(index))));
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
