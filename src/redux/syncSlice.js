import { createSelector, createSlice } from "@reduxjs/toolkit";
import { allDataDeleted } from "./allDataDeleted";
import { selectIsSyncEnabled } from "./settingsSlice";

/** The sync state of this launch. It is not persisted. */
export const syncActivitySlice = createSlice({
  name: "syncActivity",
  initialState: { isSyncing: false, isAvailable: true, needsAppUpdate: false, pushCount: 0 },
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    pushStarted(state) {
      state.pushCount += 1;
    },
    syncFinished(state, action) {
      const { isAvailable, needsAppUpdate = false } = action.payload;
      return { ...state, isSyncing: false, isAvailable, needsAppUpdate };
    },
  },
});

export const { syncStarted, pushStarted, syncFinished } = syncActivitySlice.actions;

/** The sync state that is persisted. */
export const syncSlice = createSlice({
  name: "sync",
  initialState: { lastSyncedAt: null, isFileRemovalPending: false },
  reducers: {
    otherFilesRemoved(state) {
      state.isFileRemovalPending = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(syncFinished, (state, action) => {
        state.lastSyncedAt = action.payload.syncedAt ?? state.lastSyncedAt;
      })
      .addCase(allDataDeleted, (state) => {
        state.isFileRemovalPending = true;
      });
  },
});

export const { otherFilesRemoved } = syncSlice.actions;

/** Counts attempts, because a push that reports a failure may still have been written. */
export const selectPushCount = (state) => state.syncActivity.pushCount;
export const selectIsFileRemovalPending = (state) => state.sync.isFileRemovalPending;
export const selectLastSyncedAt = (state) => state.sync.lastSyncedAt;

function selectSyncStatus(state) {
  if (!selectIsSyncEnabled(state)) return "off";
  return state.syncActivity.isAvailable ? "on" : "unavailable";
}

/** `needsAppUpdate` is true when another device writes a newer file format, which this version skips. */
export const selectSyncState = createSelector(
  [
    selectSyncStatus,
    (state) => state.syncActivity.isSyncing,
    selectLastSyncedAt,
    (state) => state.syncActivity.needsAppUpdate,
  ],
  (status, isSyncing, lastSyncedAt, needsAppUpdate) => ({ status, isSyncing, lastSyncedAt, needsAppUpdate }),
);
