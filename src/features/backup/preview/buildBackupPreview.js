import { planBackupMerge, planBackupReplace, planBackupRestore, summarizePlan } from "../../../visits/planImports";

const PLAN_BY_MODE = { merge: planBackupMerge, restore: planBackupRestore, replace: planBackupReplace };

/**
 * Returns what importing visits into records (an object by code) would do: { added, changed, removed }. added and
 * removed hold visits, and changed holds { before, after }. The mode "restore" is a merge that undoes deletions.
 */
export function buildBackupPreview(dataset, records, { visits, mode, now }) {
  const plannedRecords = PLAN_BY_MODE[mode](records, visits, now);
  const plannedRecordsByCode = new Map(plannedRecords.map((record) => [record.municipalityCode, record]));
  const { addedCodes, changedCodes, removedCodes } = summarizePlan(records, plannedRecords);
  return {
    added: addedCodes.map((code) => plannedRecordsByCode.get(code)),
    changed: changedCodes.map((code) => ({ before: records[code], after: plannedRecordsByCode.get(code) })),
    // Sync keeps codes from a newer dataset, which no screen counts.
    removed: removedCodes.filter((code) => dataset.hasMunicipality(code)).map((code) => records[code]),
  };
}
