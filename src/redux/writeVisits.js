import { recordListSchema } from "../visits/visitSchema";
import { selectPushCount } from "./syncSlice";
import { selectVisitRecords } from "./visitSelectors";
import { visitsWritten } from "./visitsSlice";

/**
 * Returns a thunk that writes the result of `planRecords(records, now)` and drops `removedCodes` in one store update.
 * The thunk returns a change for undoChange, or null when there was nothing to write.
 */
export function writeVisits(cause, planRecords, removedCodes = []) {
  return (dispatch, getState, { clock }) => {
    const previousRecords = selectVisitRecords(getState());
    const records = planRecords(previousRecords, clock.getNow());
    if (records.length === 0 && removedCodes.length === 0) return null;

    // An invalid record would be saved, and then make the stored data unreadable at the next launch.
    recordListSchema.validateSync(records);
    const pushCount = selectPushCount(getState());
    dispatch(visitsWritten({ records, removedCodes, cause }));
    const entries = records.map((after) => ({ before: previousRecords[after.municipalityCode], after }));
    return { cause, pushCount, entries };
  };
}

/** Like writeVisits for one existing record. `updateRecord(record, now)` returns `record` to write nothing. */
export function updateVisit(municipalityCode, updateRecord) {
  return writeVisits("edit", (records, now) => {
    const record = records[municipalityCode];
    const updatedRecord = record && updateRecord(record, now);
    return updatedRecord === record ? [] : [updatedRecord];
  });
}
