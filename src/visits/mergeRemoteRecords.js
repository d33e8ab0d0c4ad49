import { areRecordsEqual } from "./compareRecords";
import { mergeVisit } from "./mergeVisit";
import { supersedeField, supersedePhoto, upsertPhotos } from "./stampRecord";
import { findPhoto, getLivePhotos, isBlankRecord, normalizeVisit, omitLocalFields } from "./visitRecord";

/** Converts visits from another device or from a file to a Map of one record per municipality code. */
export function indexRemoteVisits(visits) {
  const remoteRecords = new Map();
  for (const visit of visits) {
    const record = normalizeVisit(omitLocalFields(visit));
    const otherRecord = remoteRecords.get(record.municipalityCode);
    const needsMerge = otherRecord && !areRecordsEqual(otherRecord, record);
    remoteRecords.set(record.municipalityCode, needsMerge ? mergeVisit(otherRecord, record) : record);
  }
  return remoteRecords;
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
      changedRecords.push(remoteRecord);
    } else if (!areRecordsEqual(localRecord, remoteRecord)) {
      const mergedRecord = mergeRemoteRecord(localRecord, remoteRecord);
      if (!areRecordsEqual(localRecord, mergedRecord)) changedRecords.push(mergedRecord);
    }
  });
  return changedRecords;
}
