import { areRecordsEqual } from "./compareRecords";
import { mergeVisit } from "./mergeVisit";
import { stampFields, supersedeField, supersedePhoto, upsertPhotos } from "./stampRecord";
import { getNextTimestamp } from "./timestamps";
import {
  findPhoto,
  getLivePhotos,
  isBlankTombstone,
  isLiveRecord,
  isUndoneMark,
  normalizeVisit,
  omitLocalFields,
} from "./visitRecord";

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

/** Merges the two. If `liveRecord` wins, its non-empty fields are restamped above those of `tombstone`. */
function mergeWithTombstone(liveRecord, tombstone) {
  const mergedRecord = mergeVisit(liveRecord, tombstone);
  if (mergedRecord.deleted) return mergedRecord;

  const revivedPhotos = getLivePhotos(liveRecord).flatMap(({ id, assetId, creationTime, order }) => {
    const photo = findPhoto(mergedRecord, id);
    return photo.deleted ? supersedePhoto(photo, { assetId, creationTime, order, deleted: false }) : [];
  });
  const withDate = supersedeField(mergedRecord, "date", liveRecord.date ?? mergedRecord.date);
  const withNote = supersedeField(withDate, "note", liveRecord.note || mergedRecord.note);
  return upsertPhotos(withNote, revivedPhotos);
}

/**
 * Returns the visits among `versions` that an Undo would unmark although its device never pulled them, with `deleted`
 * restamped. A merge keeps the lowest `createdAt`, so a tombstone with a greater one has not merged the visit.
 */
function restampOverUndoneMarks(versions) {
  const tombstones = indexRecords(versions.filter(isUndoneMark));
  const otherVersions = versions.filter(
    (version) => tombstones.has(version.municipalityCode) && !isUndoneMark(version),
  );
  return Array.from(indexRecords(otherVersions).values()).flatMap((record) => {
    const tombstone = tombstones.get(record.municipalityCode);
    if (record.deleted || record.createdAt >= tombstone.createdAt || !mergeVisit(record, tombstone).deleted) return [];
    return stampFields(record, { deleted: false }, getNextTimestamp(tombstone.fieldUpdatedAt.deleted));
  });
}

/**
 * Returns a Map by code of the live `versions` that win over a blank tombstone among them, restamped. It needs the
 * versions unmerged: a plain merge of all files blanks the date of a visit that was made after "Delete all data".
 */
function restampOverBlankTombstones(versions) {
  const tombstones = indexRecords(versions.filter(isBlankTombstone));
  const liveVersions = versions.filter((version) => !version.deleted && tombstones.has(version.municipalityCode));
  return indexRecords(
    liveVersions
      .map((version) => mergeWithTombstone(version, tombstones.get(version.municipalityCode)))
      .filter(isLiveRecord),
  );
}

function mergeRemoteRecord(localRecord, remoteRecord) {
  if (!localRecord) return normalizeRemoteVisit(remoteRecord);
  if (areRecordsEqual(localRecord, remoteRecord)) return localRecord;

  const mergeRecords = remoteRecord.deleted ? mergeWithTombstone : mergeVisit;
  return mergeRecords(localRecord, normalizeRemoteVisit(remoteRecord));
}

/**
 * Merges the array `remoteVersions`, which can hold several records of one municipality, into `records` (an object by
 * code). Returns the records that change.
 */
export function mergeRemoteRecords(records, remoteVersions) {
  const versions = remoteVersions.concat(Object.values(records));
  const restampedRecords = restampOverBlankTombstones(versions.concat(restampOverUndoneMarks(versions)));
  const changedRecords = [];
  indexRecords(remoteVersions).forEach((remoteRecord, municipalityCode) => {
    const localRecord = records[municipalityCode];
    const restampedRecord = restampedRecords.get(municipalityCode);
    let mergedRecord = mergeRemoteRecord(localRecord, remoteRecord);
    if (restampedRecord) mergedRecord = mergeRemoteRecord(mergedRecord, restampedRecord);
    if (!localRecord || !areRecordsEqual(localRecord, mergedRecord)) changedRecords.push(mergedRecord);
  });
  return changedRecords;
}
