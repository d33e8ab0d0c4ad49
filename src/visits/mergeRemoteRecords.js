import { areRecordsEqual } from "./compareRecords";
import { mergeVisit } from "./mergeVisit";
import { supersedeField, supersedePhoto, upsertPhotos } from "./stampRecord";
import { findPhoto, getLivePhotos, isBlankRecord, normalizeVisit, omitLocalFields } from "./visitRecord";

/** Local photo fields from another device or from a file mean nothing here. */
function normalizeRemoteVisit(visit) {
  return normalizeVisit(omitLocalFields(visit));
}

/** Returns a Map by municipality code, in which all of `records` with one code are merged. */
export function indexRecords(records) {
  const recordsByCode = new Map();
  records.forEach((record) => {
    const otherRecord = recordsByCode.get(record.municipalityCode);
    const needsMerge = otherRecord && !areRecordsEqual(otherRecord, record);
    recordsByCode.set(record.municipalityCode, needsMerge ? mergeVisit(otherRecord, record) : record);
  });
  return recordsByCode;
}

/** Like indexRecords, for the visits of a file, which may lack fields. */
export function indexRemoteVisits(visits) {
  return indexRecords(visits.map(normalizeRemoteVisit));
}

/** Restamps the non-empty fields of `liveRecord` above those that a tombstone contributed to `mergedRecord`. */
function restampLiveFields(mergedRecord, liveRecord) {
  const revivedPhotos = getLivePhotos(liveRecord).flatMap(({ id, assetId, creationTime, order }) => {
    const photo = findPhoto(mergedRecord, id);
    return photo.deleted ? supersedePhoto(photo, { assetId, creationTime, order, deleted: false }) : [];
  });
  const withDate = supersedeField(mergedRecord, "date", liveRecord.date ?? mergedRecord.date);
  const withNote = supersedeField(withDate, "note", liveRecord.note || mergedRecord.note);
  return upsertPhotos(withNote, revivedPhotos);
}

function mergeRemoteRecord(localRecord, remoteRecord) {
  const mergedRecord = mergeVisit(localRecord, remoteRecord);
  if (mergedRecord.deleted) return mergedRecord;
  if (remoteRecord.deleted) return restampLiveFields(mergedRecord, localRecord);
  // This device merges first, so the other one never pulls the tombstone and cannot restamp its own fields.
  if (localRecord.deleted && isBlankRecord(localRecord)) return restampLiveFields(mergedRecord, remoteRecord);
  return mergedRecord;
}

/** Merges the Map `remoteRecords` into `records` (an object by code) and returns the records that change. */
export function mergeRemoteRecords(records, remoteRecords) {
  const changedRecords = [];
  remoteRecords.forEach((remoteRecord, municipalityCode) => {
    const localRecord = records[municipalityCode];
    if (!localRecord) {
      changedRecords.push(normalizeRemoteVisit(remoteRecord));
    } else if (!areRecordsEqual(localRecord, remoteRecord)) {
      const mergedRecord = mergeRemoteRecord(localRecord, normalizeRemoteVisit(remoteRecord));
      if (!areRecordsEqual(localRecord, mergedRecord)) changedRecords.push(mergedRecord);
    }
  });
  return changedRecords;
}
