import { addListener } from "@reduxjs/toolkit";
import { isErasedRecord } from "../visits/visitRecord";
import { noteConflictResolved, selectConflictingDraft } from "./noteConflictsSlice";
import { selectVisitRecords } from "./visitSelectors";
import { visitsWritten } from "./visitsSlice";

/** An unmark keeps the note for Undo. A new mark over its tombstone discards it, as does "Delete all data". */
function isNoteDiscarded(previousRecord, record) {
  return isErasedRecord(record) || (previousRecord?.deleted && previousRecord.note !== record.note);
}

/** Removes an unanswered note conflict together with the note of its visit. Returns a function that stops it. */
export function startNoteConflictCleanup(store) {
  function removeObsoleteDrafts({ payload: { records } }, { getOriginalState }) {
    const previousState = getOriginalState();
    const previousRecords = selectVisitRecords(previousState);
    for (const record of records) {
      const code = record.municipalityCode;
      if (selectConflictingDraft(previousState, code) && isNoteDiscarded(previousRecords[code], record)) {
        store.dispatch(noteConflictResolved(code));
      }
    }
  }

  return store.dispatch(addListener({ actionCreator: visitsWritten, effect: removeObsoleteDrafts }));
}
