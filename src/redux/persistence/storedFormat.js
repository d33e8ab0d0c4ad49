// The keys and values in storage, described in docs/storage.md. A change needs a new STORAGE_VERSION and a migration.
import { KEY_PREFIX } from "redux-persist";

export const STORAGE_VERSION = 1;

const SHARD_KEY_PREFIX = "visits:";

export function getSliceKey(sliceName) {
  return `${KEY_PREFIX}${sliceName}`;
}

/** The key of the visits slice holds no visits: it holds the current revision of each shard. */
export const MANIFEST_KEY = getSliceKey("visits");

/** A shard holds the records whose codes share their first two digits, which is one province. */
function getShardId(municipalityCode) {
  return municipalityCode.slice(0, 2);
}

export function getShardKey(shardId, revision) {
  return `${SHARD_KEY_PREFIX}${shardId}:${revision}`;
}

export function parseShardKey(key) {
  const [shardId, revision] = key.slice(SHARD_KEY_PREFIX.length).split(":");
  return { shardId, revision: Number(revision) };
}

export function getShardKeys(shardRevisions) {
  return Object.entries(shardRevisions).map(([shardId, revision]) => getShardKey(shardId, revision));
}

export function isShardKey(key) {
  return key.startsWith(SHARD_KEY_PREFIX);
}

/** Groups an array of records as `{ shardId: records }`. */
export function groupRecordsByShard(records) {
  const shards = {};
  records.forEach((record) => {
    const shardId = getShardId(record.municipalityCode);
    shards[shardId] ??= [];
    shards[shardId].push(record);
  });
  return shards;
}

export function serializeSlice(state) {
  return JSON.stringify({ version: STORAGE_VERSION, state });
}
