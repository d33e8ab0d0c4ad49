import { settingsSlice } from "../settingsSlice";
import { DURABLE_SLICES } from "./persistedSlices";
import { readShard, readSliceState } from "./readStoredData";
import { MANIFEST_KEY, getSliceKey, isShardKey, parseShardKey, serializeSlice } from "./storedFormat";

const QUARANTINE_KEY_PREFIX = "quarantine:";
const SETTINGS_KEY = getSliceKey(settingsSlice.name);

/** Rethrows every other StoredDataError, because a value that failed to load or has a newer version is intact. */
async function isCorrupt(readValue) {
  try {
    await readValue();
    return false;
  } catch (error) {
    if (error.reason !== "corrupt") throw error;
    return true;
  }
}

async function findCorruptKeys(storage, keys) {
  const corruptKeys = [];
  for (const { name } of DURABLE_SLICES) {
    const key = getSliceKey(name);
    if (keys.includes(key) && (await isCorrupt(() => readSliceState(storage, name)))) corruptKeys.push(key);
  }
  for (const key of keys.filter(isShardKey)) {
    if (await isCorrupt(() => readShard(storage, key))) corruptKeys.push(key);
  }
  return corruptKeys;
}

function findLatestRevisions(shardKeys) {
  const shardRevisions = {};
  for (const { shardId, revision } of shardKeys.map(parseShardKey)) {
    shardRevisions[shardId] = Math.max(revision, shardRevisions[shardId] ?? 0);
  }
  return shardRevisions;
}

/**
 * Moves each corrupt value to a key of its own that the app never writes again, and rebuilds the manifest from the
 * readable shards. It writes no tombstone, so a sync or a backup merge brings the missing visits back.
 */
export async function quarantineCorruptData({ storage, idGenerator }) {
  const keys = await storage.getAllKeys();
  const corruptKeys = await findCorruptKeys(storage, keys);

  // Every copy is complete before the first original changes.
  for (const key of corruptKeys) {
    await storage.setItem(
      `${QUARANTINE_KEY_PREFIX}${idGenerator.createId()}:${key}`,
      (await storage.getItem(key)) ?? "",
    );
  }

  const shardRevisions = findLatestRevisions(keys.filter((key) => isShardKey(key) && !corruptKeys.includes(key)));
  await storage.setItem(MANIFEST_KEY, serializeSlice({ shardRevisions }));
  for (const key of corruptKeys) {
    // The default would switch sync on for a user who had switched it off.
    if (key === SETTINGS_KEY) await storage.setItem(key, serializeSlice({ syncEnabled: false }));
    else if (key !== MANIFEST_KEY) await storage.removeItem(key);
  }
}

export async function removeQuarantinedData(storage) {
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(QUARANTINE_KEY_PREFIX)) await storage.removeItem(key);
  }
}
