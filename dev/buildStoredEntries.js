import {
  MANIFEST_KEY,
  getShardKey,
  getSliceKey,
  groupRecordsByShard,
  serializeSlice,
} from "../src/redux/persistence/storedFormat";

const REVISION = 1;

/** Returns `{ key: text }` as the app stores it. `visits` is an array of records; every other key is a slice's state. */
export function buildStoredEntries({ visits = [], ...sliceStates }) {
  const shards = Object.entries(groupRecordsByShard(visits));
  const shardRevisions = Object.fromEntries(shards.map(([shardId]) => [shardId, REVISION]));
  return Object.fromEntries([
    [MANIFEST_KEY, serializeSlice({ shardRevisions })],
    ...shards.map(([shardId, shard]) => [getShardKey(shardId, REVISION), JSON.stringify(shard)]),
    ...Object.entries(sliceStates).map(([sliceName, state]) => [getSliceKey(sliceName), serializeSlice(state)]),
  ]);
}
