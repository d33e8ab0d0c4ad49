// Each thunk is one store update, and returns a change for undoChange or null when nothing changed.
import {
  planBackupMerge,
  planBackupReplace,
  planBackupRestore,
  planCsvImport,
  planScanImport,
} from "../visits/planImports";
import { writeVisits } from "./writeVisits";

/** `newVisits` and `earlierDates` are arrays of `{ municipalityCode, date }`. */
export function importScannedVisits({ newVisits, earlierDates }) {
  return writeVisits("scan", (records, now) => planScanImport(records, { newVisits, earlierDates }, now));
}

/** `rows` is an array of `{ municipalityCode, date, note }`. */
export function importCsvVisits(rows) {
  return writeVisits("csv", (records, now) => planCsvImport(records, rows, now));
}

export function mergeBackupVisits(visits) {
  return writeVisits("restore", (records) => planBackupMerge(records, visits));
}

/** Like mergeBackupVisits, and also restores the visits, dates, notes and photos that a merge loses to later deletions. */
export function restoreBackupVisits(visits) {
  return writeVisits("restore", (records, now) => planBackupRestore(records, visits, now));
}

export function replaceVisits(visits) {
  return writeVisits("restore", (records, now) => planBackupReplace(records, visits, now));
}
