import { array, boolean, number, object, string } from "yup";
import { parseStoredJson } from "../../visits/parseStoredJson";
import { StoredDataError } from "../../visits/StoredDataError";
import { recordListSchema } from "../../visits/visitSchema";
import { DISPOSABLE_SLICES, DURABLE_SLICES } from "./persistedSlices";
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
  noteConflicts: object({ drafts: object() }),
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

export async function readSliceState(storage, sliceName) {
  const schema = object({
    version: number().required().oneOf([STORAGE_VERSION]),
    state: STATE_SCHEMAS[sliceName].required(),
  });
  const entry = await readJson(storage, getSliceKey(sliceName), schema);
  return entry.state;
}

export function readShard(storage, key) {
  return readJson(storage, key, recordListSchema);
}

async function readRecords(storage, shardRevisions) {
  const records = {};
  for (const key of getShardKeys(shardRevisions)) {
    for (const record of await readShard(storage, key)) records[record.municipalityCode] = record;
  }
  return records;
}

/**
 * Reads and validates everything, and writes nothing. Resolves to `{ sliceStates, shardRevisions }`, or rejects with
 * StoredDataError. The state is undefined for a slice that was never saved and for an unreadable disposable one.
 * `shardRevisions` is null before the first visit.
 */
export async function readStoredData(storage) {
  const keys = await readStorage("the list of keys", () => storage.getAllKeys());
  const isStored = ({ name }) => keys.includes(getSliceKey(name));
  const sliceStates = {};
  for (const { name } of DURABLE_SLICES.filter(isStored)) {
    sliceStates[name] = await readSliceState(storage, name);
  }
  for (const { name } of DISPOSABLE_SLICES.filter(isStored)) {
    sliceStates[name] = await readSliceState(storage, name).catch(() => undefined);
  }

  const shardRevisions = sliceStates.visits?.shardRevisions ?? null;
  if (!shardRevisions && keys.some(isShardKey)) {
    throw new StoredDataError("corrupt", `Storage has visit shards but no key "${MANIFEST_KEY}"`);
  }
  sliceStates.visits = { records: await readRecords(storage, shardRevisions ?? {}) };
  return { sliceStates, shardRevisions };
}
