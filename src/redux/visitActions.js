// Each thunk returns a change for undoChange, or null when nothing changed.
import { revertRecord } from "../visits/revertRecord";
import { formatCalendarDate, isFutureVisitDate } from "../visits/visitDate";
import { editRecord, markRecord, unmarkRecord } from "../visits/visitEdits";
import { isLiveRecord } from "../visits/visitRecord";
import { isValidNote } from "../visits/visitSchema";
import { selectPushCount } from "./syncSlice";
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
  return (dispatch, getState) => {
    if (!change) return null;

    // A first mark that was never pushed leaves no tombstone, which would unmark a visit that is yet to be pulled.
    const wasPushed = selectPushCount(getState()) !== change.pushCount;
    const isRemovable = (entry) => entry.before === undefined && !wasPushed;
    const removedCodes = change.entries.filter(isRemovable).map((entry) => entry.after.municipalityCode);

    const planRecords = (records, now) =>
      change.entries.flatMap((entry) => {
        const record = records[entry.after.municipalityCode];
        const revertedRecord = record && !isRemovable(entry) ? revertRecord(record, entry, now) : record;
        return revertedRecord === record ? [] : revertedRecord;
      });
    return dispatch(writeVisits("undo", planRecords, removedCodes));
  };
}
