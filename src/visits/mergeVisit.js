// Each part of the result is the maximum under a total order, which makes the merge commutative, associative and
// idempotent. Every comparator here is positive when its first argument wins.
import { compareValues, getGreaterValue } from "./compareValues";
import { normalizeVisit, sortPhotos } from "./visitRecord";

/** Live beats deleted. */
function compareTiedDeletions(first, second) {
  return Number(second) - Number(first);
}

/** A known date beats null, a date beats its own prefix, and otherwise the earlier date wins. */
export function compareTiedDates(first, second) {
  const differsInPrecision = first === null || second === null || first.startsWith(second) || second.startsWith(first);
  return differsInPrecision ? compareValues(first, second) : compareValues(second, first);
}

function comparePhotoVersions(first, second) {
  return (
    compareValues(first.updatedAt, second.updatedAt) ||
    compareTiedDeletions(first.deleted, second.deleted) ||
    compareValues(second.order, first.order) ||
    compareValues(first.creationTime, second.creationTime) ||
    compareValues(first.assetId, second.assetId)
  );
}

function pickFieldWinner(first, second, field, compareTiedValues) {
  const order =
    compareValues(first.fieldUpdatedAt[field], second.fieldUpdatedAt[field]) ||
    compareTiedValues(first[field], second[field]);
  return order >= 0 ? first : second;
}

function pickFirstCreated(first, second) {
  const order = compareValues(second.createdAt, first.createdAt) || compareValues(first.source, second.source);
  return order >= 0 ? first : second;
}

function mergePhoto(first, second) {
  return {
    ...(comparePhotoVersions(first, second) >= 0 ? first : second),
    // Only the local side has these fields, and they outlive a newer remote version of the photo.
    thumbPath: getGreaterValue(first.thumbPath, second.thumbPath),
    localAssetId: getGreaterValue(first.localAssetId, second.localAssetId),
  };
}

function mergePhotosById(photos) {
  if (photos.length === 0) return photos;
  const photosById = new Map();
  for (const photo of photos) {
    const otherVersion = photosById.get(photo.id);
    photosById.set(photo.id, otherVersion ? mergePhoto(otherVersion, photo) : photo);
  }
  return sortPhotos(Array.from(photosById.values()));
}

/**
 * Merges two visits of one municipality: last writer wins for each of `deleted`, `date` and `note`, and for each
 * photo by `id`. Either visit may lack `fieldUpdatedAt` and `photos`; the result is a complete record.
 */
export function mergeVisit(localVisit, remoteVisit) {
  const local = normalizeVisit(localVisit);
  const remote = normalizeVisit(remoteVisit);
  const deletedWinner = pickFieldWinner(local, remote, "deleted", compareTiedDeletions);
  const dateWinner = pickFieldWinner(local, remote, "date", compareTiedDates);
  const noteWinner = pickFieldWinner(local, remote, "note", compareValues);
  const { source, createdAt } = pickFirstCreated(local, remote);
  return {
    municipalityCode: local.municipalityCode,
    date: dateWinner.date,
    note: noteWinner.note,
    source,
    createdAt,
    updatedAt: getGreaterValue(local.updatedAt, remote.updatedAt),
    deleted: deletedWinner.deleted,
    photos: mergePhotosById(local.photos.concat(remote.photos)),
    fieldUpdatedAt: {
      deleted: deletedWinner.fieldUpdatedAt.deleted,
      date: dateWinner.fieldUpdatedAt.date,
      note: noteWinner.fieldUpdatedAt.note,
    },
  };
}
