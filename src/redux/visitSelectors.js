import { createSelector } from "@reduxjs/toolkit";
import { getVisiblePhotos, isBlankTombstone, isLiveRecord } from "../visits/visitRecord";

const NO_PHOTOS = [];

/** Returns every record by municipality code, tombstones and unknown codes included. */
export const selectVisitRecords = (state) => state.visits.records;

/** Returns the live visit of municipalityCode, or undefined. */
export function selectVisit(state, municipalityCode) {
  const record = selectVisitRecords(state)[municipalityCode];
  return isLiveRecord(record) ? record : undefined;
}

/** `(state, municipalityCode)`: the photos to show, in order. */
export const selectVisitPhotos = createSelector(
  [(state, municipalityCode) => selectVisit(state, municipalityCode)?.photos ?? NO_PHOTOS],
  (photos) => getVisiblePhotos({ photos }),
);

/** An unmark stamps `deleted` alone, whereas "Delete all data" blanks the other fields with the same timestamp. */
export function selectWasUnmarkedByUser(state, municipalityCode) {
  const record = selectVisitRecords(state)[municipalityCode];
  if (!record?.deleted) return false;
  return !isBlankTombstone(record) || record.fieldUpdatedAt.deleted > record.fieldUpdatedAt.date;
}
