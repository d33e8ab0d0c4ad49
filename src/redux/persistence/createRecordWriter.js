import { areArraysEqual } from "../../visits/compareRecords";
import {
  MANIFEST_KEY,
  getShardKey,
  getShardKeys,
  groupRecordsByShard,
  isShardKey,
  serializeSlice,
} from "./storedFormat";

/**
 * Returns `writeRecords(records)`, which saves the shards that differ from the stored ones. Calls must not overlap.
 *
 * Changed shards go to new keys, and one write of the manifest then switches to all of them. A failure or a kill at
 * any point leaves either every old record or every new one.
 */
export function createRecordWriter(storage, storedRecords, storedRevisions) {
  let savedShards = groupRecordsByShard(Object.values(storedRecords));
  let savedRevisions = storedRevisions;

  async function writeManifest(shardRevisions) {
    await storage.setItem(MANIFEST_KEY, serializeSlice({ shardRevisions }));
    savedRevisions = shardRevisions;
  }

  async function removeUnreferencedShards() {
    const referencedKeys = new Set(getShardKeys(savedRevisions));
    const keys = await storage.getAllKeys();
    for (const key of keys) {
      if (isShardKey(key) && !referencedKeys.has(key)) await storage.removeItem(key);
    }
  }

  return async function writeRecords(records) {
    // With an empty manifest first, shards without a manifest always mean damage and never an interrupted write.
    if (!savedRevisions) await writeManifest({});

    const shards = groupRecordsByShard(Object.values(records));
    const revisions = {};
    for (const [shardId, shard] of Object.entries(shards)) {
      revisions[shardId] = savedRevisions[shardId] ?? 0;
      if (!areArraysEqual(shard, savedShards[shardId] ?? [])) {
        revisions[shardId] += 1;
        await storage.setItem(getShardKey(shardId, revisions[shardId]), JSON.stringify(shard));
      }
    }
    await writeManifest(revisions);
    savedShards = shards;
    await removeUnreferencedShards();
  };
}
