import { createPersistedStore } from "./persistence/createPersistedStore";
import { startCompletionTracking } from "./startCompletionTracking";
import { startNoteConflictCleanup } from "./startNoteConflictCleanup";
import { startPhotoCopyCleanup } from "./startPhotoCopyCleanup";
import { startSync } from "./startSync";
import { startWidgetUpdates } from "./startWidgetUpdates";

const BACKGROUND_TASKS = [
  startCompletionTracking,
  startNoteConflictCleanup,
  startPhotoCopyCleanup,
  startWidgetUpdates,
  startSync,
];

// A React effect cannot await closeStore, so a store that is opened right afterwards waits for its writes here.
const finalWritesByStorage = new WeakMap();

/**
 * Loads the stored data and starts the background tasks. Resolves to `{ store, closeStore }`, or rejects with
 * StoredDataError and leaves the stored data untouched. `closeStore()` resolves once pending writes have finished.
 */
export async function openStore(services) {
  await finalWritesByStorage.get(services.storage);
  const { store, stopPersisting } = await createPersistedStore(services);
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(store, services));

  function closeStore() {
    stopFunctions.forEach((stopTask) => stopTask());
    const finalWrites = stopPersisting();
    finalWritesByStorage.set(services.storage, finalWrites);
    return finalWrites;
  }

  return { store, closeStore };
}
