import { eraseRecord, markRecord } from "../src/visits/visitEdits";

const DELETION_TIME = new Date("2026-10-11T09:00:00Z");
const SCAN_TIME = new Date("2026-10-11T09:30:00Z");

/** Returns the tombstone that "Delete all data" leaves of visit. */
export function buildErasedVisit(visit) {
  return eraseRecord(visit, DELETION_TIME);
}

/** Returns the record that visit becomes after "Delete all data" and a new photo scan. */
export function buildRescannedVisit(visit) {
  const mark = { municipalityCode: visit.municipalityCode, source: "photos", defaultDate: visit.date };
  return markRecord(buildErasedVisit(visit), mark, SCAN_TIME);
}
