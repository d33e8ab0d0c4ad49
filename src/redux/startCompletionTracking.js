import { addListener } from "@reduxjs/toolkit";
import { completionsChanged, selectCompletionRecords } from "./completionsSlice";
import { selectProvinceProgress } from "./progressSelectors";
import { visitsWritten } from "./visitsSlice";

// Sync, a restore and Undo bring back visits that the user has entered before.
const CELEBRATED_CAUSES = ["mark", "scan", "csv"];

/** Keeps the completion records equal to the complete provinces. Returns a function that stops it. */
export function startCompletionTracking(store, { dataset, clock }) {
  function updateCompletions({ canCelebrate }) {
    const state = store.getState();
    const recordedCodes = Object.keys(selectCompletionRecords(state));
    const completeCodes = selectProvinceProgress(state, dataset)
      .filter(({ isComplete }) => isComplete)
      .map(({ province }) => province.code);
    const completedCodes = completeCodes.filter((code) => !recordedCodes.includes(code));
    const clearedCodes = recordedCodes.filter((code) => !completeCodes.includes(code));
    if (completedCodes.length + clearedCodes.length > 0) {
      const celebratedAt = canCelebrate && completedCodes.length > 0 ? clock.getNow().toISOString() : null;
      store.dispatch(completionsChanged({ completedCodes, clearedCodes, celebratedAt }));
    }
  }

  updateCompletions({ canCelebrate: false });
  return store.dispatch(
    addListener({
      actionCreator: visitsWritten,
      effect: ({ payload }) => updateCompletions({ canCelebrate: CELEBRATED_CAUSES.includes(payload.cause) }),
    }),
  );
}
