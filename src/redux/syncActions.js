import { areRecordsEqual } from "../visits/compareRecords";
import { indexRecords, mergeRemoteRecords } from "../visits/mergeRemoteRecords";
import { isUndoneMark, omitLocalFields } from "../visits/visitRecord";
import { selectIsSyncEnabled } from "./settingsSlice";
import {
  otherFilesRemoved,
  pushStarted,
  selectIsFileRemovalPending,
  selectLastSyncedAt,
  syncFinished,
  syncStarted,
} from "./syncSlice";
import { selectVisitRecords } from "./visitSelectors";
import { visitsWritten } from "./visitsSlice";

// `{ lastRun, isWaiting }` for each store, which its getState function identifies.
const runQueues = new WeakMap();

function hasUnpushedRecords(records, remoteVisits) {
  const remoteRecords = indexRecords(remoteVisits);
  return Object.values(records).some((record) => {
    const remoteRecord = remoteRecords.get(record.municipalityCode);
    return !remoteRecord || !areRecordsEqual(record, remoteRecord);
  });
}

/** An outdated record in this installation's file can hold a note that the user has deleted on another device. */
function hasOutdatedRecords(records, ownVisits) {
  return ownVisits.some((visit) => !areRecordsEqual(records[visit.municipalityCode], visit));
}

/** Until the next push the own file holds each visit that Undo has removed, and a merge would revive it. */
function omitUndoneVisits(records, { visits, ownVisits }) {
  const undoneVisits = new Set(
    ownVisits.filter(({ municipalityCode, updatedAt }) => {
      const record = records[municipalityCode];
      return record !== undefined && isUndoneMark(record) && updatedAt < record.updatedAt;
    }),
  );
  return visits.filter((visit) => !undoneVisits.has(visit));
}

async function pushChanges(dispatch, getState, syncStore, { visits, ownVisits }) {
  const records = selectVisitRecords(getState());
  // Other files may only be removed once this installation's file holds everything that was merged from them.
  const isFileRemovalPending = selectIsFileRemovalPending(getState());
  if (!isFileRemovalPending && !hasOutdatedRecords(records, ownVisits) && !hasUnpushedRecords(records, visits)) return;

  dispatch(pushStarted());
  await syncStore.pushVisits(Object.values(records).map(omitLocalFields));
  if (isFileRemovalPending) {
    const { remainingCount } = await syncStore.removeOtherFiles();
    if (remainingCount === 0) dispatch(otherFilesRemoved());
  }
}

/** Pulls, merges and pushes. Resolves to the payload of syncFinished. */
async function exchangeVisits(dispatch, getState, { syncStore, clock }) {
  if ((await syncStore.getStatus()) !== "on") return { isAvailable: false };

  const { visits, ownVisits = [], skipReasons } = await syncStore.pullVisits();
  if (!selectIsSyncEnabled(getState())) return { isAvailable: true };

  // There is no await between reading the local records and writing the merge, so no edit can be overwritten.
  const localRecords = selectVisitRecords(getState());
  const records = mergeRemoteRecords(localRecords, omitUndoneVisits(localRecords, { visits, ownVisits }));
  if (records.length > 0) dispatch(visitsWritten({ records, cause: "sync" }));

  // The first push waits for a complete pull. Until then, Undo of a mark cannot unmark another device's visit.
  const isDownloading = skipReasons.includes("notDownloaded");
  const isFirstPullIncomplete = isDownloading && selectLastSyncedAt(getState()) === null;
  if (!isFirstPullIncomplete) await pushChanges(dispatch, getState, syncStore, { visits, ownVisits });

  return {
    isAvailable: true,
    needsRetry: isDownloading || skipReasons.includes("readFailed"),
    needsAppUpdate: skipReasons.includes("newerVersion"),
    syncedAt: isDownloading ? null : clock.getNow().toISOString(),
  };
}

async function runSync(dispatch, getState, services) {
  if (!selectIsSyncEnabled(getState())) return;

  dispatch(syncStarted());
  const result = await exchangeVisits(dispatch, getState, services).catch(() => ({
    isAvailable: false,
    needsRetry: true,
  }));
  dispatch(syncFinished(result));
}

/**
 * Resolves after a sync run that started after this call. A failure sets the status "unavailable" and does not
 * reject. One run is active at a time, and all calls made during it share the next run. Does nothing when sync is off.
 */
export function syncNow() {
  return (dispatch, getState, services) => {
    if (!runQueues.has(getState)) runQueues.set(getState, { lastRun: Promise.resolve(), isWaiting: false });
    const queue = runQueues.get(getState);

    function startRun() {
      queue.isWaiting = false;
      return runSync(dispatch, getState, services);
    }

    if (!queue.isWaiting) {
      queue.isWaiting = true;
      queue.lastRun = queue.lastRun.then(startRun, startRun);
    }
    return queue.lastRun;
  };
}
