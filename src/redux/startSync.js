import { addListener, isAnyOf } from "@reduxjs/toolkit";
import { setSyncEnabled } from "./settingsSlice";
import { syncNow } from "./syncActions";
import { syncFinished } from "./syncSlice";
import { visitsWritten } from "./visitsSlice";

export const CHANGE_DEBOUNCE_MS = 3000;
export const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Syncs at launch, on returning to the foreground, when sync is switched on and shortly after a change.
 * A failed or incomplete run is retried with exponential backoff. Returns a function that stops all of it.
 */
export function startSync(store, { appLifecycle }) {
  let syncTimer = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function cancelScheduledSync() {
    clearTimeout(syncTimer);
    syncTimer = null;
  }

  function requestSync() {
    cancelScheduledSync();
    store.dispatch(syncNow());
  }

  function scheduleSync(delayMs) {
    cancelScheduledSync();
    syncTimer = setTimeout(requestSync, delayMs);
  }

  function handleSyncResult({ needsRetry }) {
    if (needsRetry && syncTimer === null) scheduleSync(retryDelayMs);
    retryDelayMs = needsRetry ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
  }

  const removeActionListener = store.dispatch(
    addListener({
      matcher: isAnyOf(visitsWritten, setSyncEnabled, syncFinished),
      effect(action) {
        if (syncFinished.match(action)) handleSyncResult(action.payload);
        else if (setSyncEnabled.match(action)) requestSync();
        else if (action.payload.cause !== "sync") scheduleSync(CHANGE_DEBOUNCE_MS);
      },
    }),
  );
  const unsubscribeFromLifecycle = appLifecycle.subscribe((appState) => {
    // iOS suspends timers in the background, so a scheduled run starts now.
    if (appState === "active" || (appState === "background" && syncTimer !== null)) requestSync();
  });
  requestSync();

  return function stopSync() {
    cancelScheduledSync();
    removeActionListener();
    unsubscribeFromLifecycle();
  };
}
