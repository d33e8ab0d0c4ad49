import { yieldToEventLoop } from "./batches";
import {
  decodeChunk,
  decodeManifest,
  encodeChunk,
  encodeManifest,
  getChunkKey,
  MANIFEST_KEY,
} from "./photoIndexFormat";

const CHUNK_SIZE = 250;

/**
 * Loads the entries of the photo index: `{ assetId, creationTime, municipalityCode, hasLocation, isProbableFlight }`.
 * They are stored in chunks, so the cost of a save does not depend on the size of the library.
 */
export async function loadEntryTable(storage) {
  const manifest = decodeManifest(await storage.getItem(MANIFEST_KEY));
  let { isComplete } = manifest;
  const chunks = [];
  const entriesById = new Map();
  const dirtyChunkIndexes = new Set();
  // Every chunk before this index is full.
  let openChunkIndex = 0;

  function insertEntry(entry, chunkIndex) {
    entry.chunkIndex = chunkIndex;
    chunks[chunkIndex].push(entry);
    entriesById.set(entry.assetId, entry);
  }

  for (let chunkIndex = 0; chunkIndex < manifest.chunkCount; chunkIndex += 1) {
    chunks.push([]);
    decodeChunk(await storage.getItem(getChunkKey(chunkIndex))).forEach((entry) => insertEntry(entry, chunkIndex));
    await yieldToEventLoop();
  }

  function saveManifest() {
    return storage.setItem(MANIFEST_KEY, encodeManifest({ chunkCount: chunks.length, isComplete }));
  }

  return {
    getEntry: (assetId) => entriesById.get(assetId),

    getEntries: () => [].concat(...chunks),

    addEntry(entry) {
      while (chunks[openChunkIndex]?.length >= CHUNK_SIZE) {
        openChunkIndex += 1;
      }
      chunks[openChunkIndex] ??= [];
      insertEntry(entry, openChunkIndex);
      dirtyChunkIndexes.add(openChunkIndex);
    },

    updateEntry(entry, changes) {
      Object.assign(entry, changes);
      dirtyChunkIndexes.add(entry.chunkIndex);
    },

    removeEntry(entry) {
      const { assetId, chunkIndex } = entry;
      chunks[chunkIndex].splice(chunks[chunkIndex].indexOf(entry), 1);
      entriesById.delete(assetId);
      dirtyChunkIndexes.add(chunkIndex);
      openChunkIndex = Math.min(openChunkIndex, chunkIndex);
    },

    async saveChanges() {
      if (dirtyChunkIndexes.size === 0) {
        return;
      }
      // The manifest is written first, so that it counts every stored chunk even if the app is terminated here.
      await saveManifest();
      for (const chunkIndex of [...dirtyChunkIndexes]) {
        await storage.setItem(getChunkKey(chunkIndex), encodeChunk(chunks[chunkIndex]));
        dirtyChunkIndexes.delete(chunkIndex);
      }
    },

    async markComplete() {
      isComplete = true;
      await saveManifest();
    },
  };
}
