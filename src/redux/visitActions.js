// Each thunk returns a change for undoChange, or null when nothing changed.
import { revertRecord } from "../visits/revertRecord";
import { formatCalendarDate, isFutureVisitDate } from "../visits/visitDate";
import { editRecord, markRecord, unmarkRecord } from "../visits/visitEdits";
import { isLiveRecord } from "../visits/visitRecord";
import { isValidNote } from "../visits/visitSchema";
import { selectPushCount } from "./syncSlice";
import { selectVisitRecords } from "./visitSelectors";
import { updateVisit, writeVisits } from "./writeVisits";

/** An omitted `date` means today, and null means unknown. Ignores a visited municipality and a future date. */
export function markVisit({ municipalityCode, source = "manual", date }) {
  return writeVisits("mark", (records, now) => {
    const record = records[municipalityCode];
    if (isLiveRecord(record) || (date && isFutureVisitDate(date, now))) return [];

    const defaultDate = date === undefined ? formatCalendarDate(now) : null;
    return [markRecord(record, { municipalityCode, source, defaultDate, enteredFields: date ? { date } : {} }, now)];
  });
}

export function unmarkVisit(municipalityCode) {
  return updateVisit(municipalityCode, (record, now) => (record.deleted ? record : unmarkRecord(record, now)));
}

/** Ignores a future date. */
export function setVisitDate({ municipalityCode, date }) {
  return updateVisit(municipalityCode, (record, now) =>
    date === record.date || isFutureVisitDate(date, now) ? record : editRecord(record, { date }, now),
  );
}

/** Ignores a note longer than MAX_NOTE_LENGTH. */
export function setVisitNote({ municipalityCode, note }) {
  return updateVisit(municipalityCode, (record, now) =>
    note === record.note || !isValidNote(note) ? record : editRecord(record, { note }, now),
  );
}

/** Reverts a change that another thunk returned during this launch. */
export function undoChange(change) {
  return (dispatch, getState, { clock }) => {
    if (!change) return null;

    const records = selectVisitRecords(getState());
    const wasPushed = selectPushCount(getState()) !== change.pushCount;
    const context = { cause: change.cause, wasPushed, now: clock.getNow() };
    const revertedRecords = [];
    const removedCodes = [];
    for (const entry of change.entries) {
      const record = records[entry.after.municipalityCode];
      if (!record) continue;

      const revertedRecord = revertRecord(record, entry, context);
      if (!revertedRecord) removedCodes.push(record.municipalityCode);
      else if (revertedRecord !== record) revertedRecords.push(revertedRecord);
    }
    return dispatch(writeVisits("undo", () => revertedRecords, removedCodes));
  };
}
