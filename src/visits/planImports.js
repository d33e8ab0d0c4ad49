// Each plan takes `records` (an object by code, with tombstones) and returns the array of records to write.
// A preview passes that array to summarizePlan; a thunk passes it to the store.
import { haveSameContent } from "./compareRecords";
import { getGreaterValue } from "./compareValues";
import { indexRemoteVisits, mergeRemoteRecords } from "./mergeRemoteRecords";
import { mergeVisit } from "./mergeVisit";
import { restoreDeletedContent } from "./restoreDeletedContent";
import { getEditTimestamp, stampFields, supersedeField, supersedeSource, upsertPhotos } from "./stampRecord";
import { compareVisitDates } from "./visitDate";
import { editRecord, markRecord, unmarkRecord } from "./visitEdits";
import { createEmptyRecord, findPhoto, getLivePhotos, isLiveRecord, sortPhotos } from "./visitRecord";

/** Marks each unvisited entry of `newVisits`, and applies each of `earlierDates` that is still earlier. */
export function planScanImport(records, { newVisits = [], earlierDates = [] }, now) {
  const markedRecords = newVisits.flatMap(({ municipalityCode, date }) => {
    const record = records[municipalityCode];
    if (isLiveRecord(record)) return [];
    return markRecord(record, { municipalityCode, source: "photos", defaultDate: date }, now);
  });
  const redatedRecords = earlierDates.flatMap(({ municipalityCode, date }) => {
    const record = records[municipalityCode];
    if (!isLiveRecord(record) || compareVisitDates(date, record.date) >= 0) return [];
    return editRecord(supersedeField(record, "date", date), {}, now);
  });
  return markedRecords.concat(redatedRecords);
}

/** `rows` has one entry per municipality. On an existing visit a row only fills an unknown date or an empty note. */
export function planCsvImport(records, rows, now) {
  return rows.flatMap(({ municipalityCode, date, note }) => {
    const record = records[municipalityCode];
    const isVisited = isLiveRecord(record);
    const enteredFields = {};
    if (date && !(isVisited && record.date)) enteredFields.date = date;
    if (note && !(isVisited && record.note)) enteredFields.note = note;

    if (!isVisited) return markRecord(record, { municipalityCode, source: "import", enteredFields }, now);
    return Object.keys(enteredFields).length > 0 ? editRecord(record, enteredFields, now) : [];
  });
}

/** A file may have no photo ids. A photo takes the id of the local one with its asset, so it is not attached twice. */
function adoptLocalPhotoIds(backupRecord, localRecord) {
  const unmatchedPhotos = localRecord.photos.filter((photo) => photo.assetId && !findPhoto(backupRecord, photo.id));
  const photos = backupRecord.photos.map((photo) => {
    const matches = unmatchedPhotos.filter(({ assetId }) => assetId === photo.assetId);
    const match = matches.find(({ deleted }) => !deleted) ?? matches[0];
    if (!match || findPhoto(localRecord, photo.id)) return photo;
    return { ...photo, id: match.id, creationTime: photo.creationTime ?? match.creationTime };
  });
  return { ...backupRecord, photos: sortPhotos(photos) };
}

/** Returns one complete record per municipality of `visits`. */
function buildBackupRecords(records, visits) {
  return Array.from(indexRemoteVisits(visits).values(), (backupRecord) => {
    const localRecord = records[backupRecord.municipalityCode];
    return localRecord && backupRecord.photos.length > 0 ? adoptLocalPhotoIds(backupRecord, localRecord) : backupRecord;
  });
}

function hasSamePhoto(record, { id, order, assetId }) {
  return getLivePhotos(record).some((photo) => photo.id === id && photo.order === order && photo.assetId === assetId);
}

/**
 * Edits each field and photo of `record` that differs from `backupRecord`. The others keep their timestamps, so they
 * overwrite no edit that this device has not pulled.
 */
function restoreRecord(record, backupRecord, now) {
  const updatedAt = getGreaterValue(getEditTimestamp(record, now), getEditTimestamp(backupRecord, now));
  const removedPhotos = getLivePhotos(record)
    .filter((photo) => !hasSamePhoto(backupRecord, photo))
    .map((photo) => ({ ...photo, deleted: true, updatedAt }));
  const restoredPhotos = getLivePhotos(backupRecord)
    .filter((photo) => !hasSamePhoto(record, photo))
    .map((photo) => {
      const { thumbPath, localAssetId } = findPhoto(record, photo.id) ?? photo;
      return { ...photo, thumbPath, localAssetId, updatedAt };
    });
  const fields = { deleted: false };
  if (backupRecord.date !== record.date) fields.date = backupRecord.date;
  if (backupRecord.note !== record.note) fields.note = backupRecord.note;

  const withFields = stampFields(supersedeSource(record, backupRecord), fields, updatedAt);
  return upsertPhotos(withFields, removedPhotos.concat(restoredPhotos));
}

function restoreVisits(records, visits, now) {
  return buildBackupRecords(records, visits)
    .filter(isLiveRecord)
    .map((backupRecord) => {
      const record = records[backupRecord.municipalityCode] ?? createEmptyRecord(backupRecord);
      return restoreRecord(record, backupRecord, now);
    });
}

/** Merges `visits` by the same rules as a sync. */
export function planBackupMerge(records, visits) {
  return mergeRemoteRecords(records, buildBackupRecords(records, visits));
}

/** Returns the live `visits` that a merge leaves unmarked because their local tombstone is newer. */
export function findVisitsLostToDeletion(records, visits) {
  const deletedVisits = visits.filter((visit) => !visit.deleted && records[visit.municipalityCode]?.deleted);
  const revivedCodes = new Set(summarizePlan(records, planBackupMerge(records, deletedVisits)).addedCodes);
  return deletedVisits.filter((visit) => !revivedCodes.has(visit.municipalityCode));
}

/** Merges and completes each of `visits` that is live in `records` but has lost its date, its note or a photo. */
export function planContentRestore(records, visits, now) {
  return buildBackupRecords(records, visits).flatMap((backupRecord) => {
    const record = records[backupRecord.municipalityCode];
    if (!isLiveRecord(record) || backupRecord.deleted || haveSameContent(record, backupRecord)) return [];

    const mergedRecord = mergeVisit(record, backupRecord);
    const restoredRecord = restoreDeletedContent(mergedRecord, backupRecord, now);
    return restoredRecord === mergedRecord ? [] : restoredRecord;
  });
}

/** Restores the visits and the content that a merge would lose to a later deletion, and merges the rest. */
export function planBackupRestore(records, visits, now) {
  const lostVisits = findVisitsLostToDeletion(records, visits);
  const restoredRecords = restoreVisits(records, lostVisits, now).concat(planContentRestore(records, visits, now));
  const restoredCodes = new Set(restoredRecords.map((record) => record.municipalityCode));
  const otherVisits = visits.filter((visit) => !restoredCodes.has(visit.municipalityCode));
  return restoredRecords.concat(planBackupMerge(records, otherVisits));
}

/** Restores all of `visits` and unmarks every other visit. */
export function planBackupReplace(records, visits, now) {
  const restoredRecords = restoreVisits(records, visits, now);
  const restoredCodes = new Set(restoredRecords.map((record) => record.municipalityCode));
  const tombstones = Object.values(records)
    .filter((record) => !record.deleted && !restoredCodes.has(record.municipalityCode))
    .map((record) => unmarkRecord(record, now));
  return restoredRecords.concat(tombstones);
}

/** Returns the codes of the visits that writing `plannedRecords` would add, visibly change and remove. */
export function summarizePlan(records, plannedRecords) {
  const summary = { addedCodes: [], changedCodes: [], removedCodes: [] };
  for (const plannedRecord of plannedRecords) {
    const { municipalityCode, deleted } = plannedRecord;
    const record = records[municipalityCode];
    if (!isLiveRecord(record)) {
      if (!deleted) summary.addedCodes.push(municipalityCode);
    } else if (deleted) {
      summary.removedCodes.push(municipalityCode);
    } else if (!haveSameContent(record, plannedRecord)) {
      summary.changedCodes.push(municipalityCode);
    }
  }
  return summary;
}
