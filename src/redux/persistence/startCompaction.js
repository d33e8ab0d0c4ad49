import { addListener } from "@reduxjs/toolkit";
import { isErasedRecord } from "../../visits/visitRecord";
import { allDataDeleted } from "../allDataDeleted";
import { selectHasWriteFailed } from "../storageStatusSlice";
import { visitsWritten } from "../visitsSlice";

function isDeletionOfAllData(action) {
  return allDataDeleted.match(action) || (visitsWritten.match(action) && action.payload.records.some(isErasedRecord));
}

/**
 * Compacts `storage` once "Delete all data", from this device or a synced one, is saved. Otherwise the deleted notes
 * stay in its file. Returns a function that stops it.
 */
export function startCompaction(store, storage, flushWrites) {
  async function compactAfterWrites(action, { cancelActiveListeners, condition, delay, getState }) {
    cancelActiveListeners();
    // The deletion removes the photo index and resets the other slices later in the same task.
    await delay(0);
    await flushWrites();
    if (selectHasWriteFailed(getState())) await condition((_action, state) => !selectHasWriteFailed(state));
    await storage.compact();
  }

  const removeListener = store.dispatch(addListener({ predicate: isDeletionOfAllData, effect: compactAfterWrites }));
  return () => removeListener({ cancelActive: true });
}
