import { array, boolean, number, object, string } from "yup";
import { parseStoredJson } from "../../visits/parseStoredJson";
import { StoredDataError } from "../../visits/StoredDataError";
import { recordListSchema } from "../../visits/visitSchema";
import { PERSISTED_SLICES } from "./persistedSlices";
import { MANIFEST_KEY, STORAGE_VERSION, getShardKeys, getSliceKey, isShardKey } from "./storedFormat";

const STATE_SCHEMAS = {
  visits: object({
    shardRevisions: object()
      .required()
      .test("revisions", "${path} must hold integers", (revisions) => Object.values(revisions).every(Number.isInteger)),
  }),
  settings: object({
    mapMode: string().oneOf(["own", "overlay"]),
    syncEnabled: boolean(),
    lastScanAt: string().nullable(),
  }),
  sync: object({ lastSyncedAt: string().nullable(), isFileRemovalPending: boolean() }),
  completions: object({ records: object() }),
  recentSearches: object({ places: array(object().required()) }),
  wikiCache: object({ entries: object() }),
};

async function readStorage(description, read) {
  try {
    return await read();
  } catch (error) {
    throw new StoredDataError("readFailed", `Reading ${description} failed: ${error.message}`, error);
  }
}

async function readJson(storage, key, schema) {
  const text = await readStorage(`key "${key}"`, () => storage.getItem(key));
  return parseStoredJson(text, { name: key, schema, maxVersion: STORAGE_VERSION });
}

async function readSliceState(storage, sliceName) {
  const schema = object({
    version: number().required().oneOf([STORAGE_VERSION]),
    state: (STATE_SCHEMAS[sliceName] ?? object()).required(),
  });
  const entry = await readJson(storage, getSliceKey(sliceName), schema);
  return entry.state;
}

async function readRecords(storage, shardRevisions) {
  const records = {};
  for (const key of getShardKeys(shardRevisions)) {
    const shard = await readJson(storage, key, recordListSchema);
    for (const record of shard) records[record.municipalityCode] = record;
  }
  return records;
}

/**
 * Reads and validates everything, and writes nothing. Resolves to `{ sliceStates, shardRevisions }`, where a slice
 * that was never saved is absent and `shardRevisions` is null before the first visit. Rejects with StoredDataError.
 */
export async function readStoredData(storage) {
  const keys = await readStorage("the list of keys", () => storage.getAllKeys());
  const sliceStates = {};
  for (const { name } of PERSISTED_SLICES) {
    if (keys.includes(getSliceKey(name))) sliceStates[name] = await readSliceState(storage, name);
  }

  const shardRevisions = sliceStates.visits?.shardRevisions ?? null;
  if (!shardRevisions && keys.some(isShardKey)) {
    throw new StoredDataError("corrupt", `Storage has visit shards but no key "${MANIFEST_KEY}"`);
  }
  sliceStates.visits = { records: await readRecords(storage, shardRevisions ?? {}) };
  return { sliceStates, shardRevisions };
}
