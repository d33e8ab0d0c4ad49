// A "record" is a visit with every field present; it is a tombstone when `deleted` is true. See docs/storage.md.
import { compareValues } from "./compareValues";
import { MAX_PHOTO_COUNT } from "./limits";
import { LOWEST_TIMESTAMP, normalizeTimestamp } from "./timestamps";

export const VISIT_SOURCES = ["manual", "gps", "photos", "import"];

/** The fields that have their own timestamp in `fieldUpdatedAt`. */
export const STAMPED_FIELDS = ["deleted", "date", "note"];

/** Returns a copy of `photos` in the order that every record keeps: by `order`, then by `id`. */
export function sortPhotos(photos) {
  return photos.slice().sort((first, second) => first.order - second.order || compareValues(first.id, second.id));
}

export function normalizePhoto(photo, municipalityCode, defaultUpdatedAt) {
  return {
    // A derived id is the same on every import of one file.
    id: photo.id ?? `${municipalityCode}-${String(photo.assetId ?? photo.order).replace(/\W/g, "-")}`,
    municipalityCode,
    assetId: photo.assetId ?? null,
    order: photo.order,
    creationTime: photo.creationTime ?? null,
    updatedAt: normalizeTimestamp(photo.updatedAt ?? defaultUpdatedAt),
    deleted: photo.deleted ?? false,
    thumbPath: photo.thumbPath ?? null,
    localAssetId: photo.localAssetId ?? null,
  };
}

/**
 * Returns the record for a visit that may lack `fieldUpdatedAt`, `photos` or photo fields. A missing field timestamp
 * is `updatedAt`, except that an empty note or a null date takes the lowest one, so that it erases nothing in a merge.
 */
export function normalizeVisit(visit) {
  const { municipalityCode, fieldUpdatedAt, photos } = visit;
  const date = visit.date ?? null;
  const note = visit.note ?? "";
  const updatedAt = normalizeTimestamp(visit.updatedAt);
  return {
    municipalityCode,
    date,
    note,
    source: visit.source,
    createdAt: normalizeTimestamp(visit.createdAt),
    updatedAt,
    deleted: visit.deleted ?? false,
    photos: photos?.length ? sortPhotos(photos.map((photo) => normalizePhoto(photo, municipalityCode, updatedAt))) : [],
    fieldUpdatedAt: {
      deleted: normalizeTimestamp(fieldUpdatedAt?.deleted ?? updatedAt),
      date: normalizeTimestamp(fieldUpdatedAt?.date ?? (date === null ? LOWEST_TIMESTAMP : updatedAt)),
      note: normalizeTimestamp(fieldUpdatedAt?.note ?? (note === "" ? LOWEST_TIMESTAMP : updatedAt)),
    },
  };
}

/** Returns the state of a municipality before its first write: a blank tombstone with the lowest timestamps. */
export function createEmptyRecord({ municipalityCode, source, createdAt }) {
  return normalizeVisit({ municipalityCode, source, createdAt, updatedAt: LOWEST_TIMESTAMP, deleted: true });
}

export function isLiveRecord(record) {
  return record !== undefined && !record.deleted;
}

export function isBlankTombstone(record) {
  return record.deleted && record.date === null && record.note === "" && record.photos.every((photo) => photo.deleted);
}

/** Undo of a mark leaves a blank tombstone whose note has a lower timestamp than `deleted`. */
export function isUndoneMark(record) {
  return isBlankTombstone(record) && record.fieldUpdatedAt.note < record.fieldUpdatedAt.deleted;
}

/** "Delete all data" leaves a blank tombstone whose note is stamped together with `deleted`. */
export function isErasedRecord(record) {
  return isBlankTombstone(record) && !isUndoneMark(record);
}

export function findPhoto(record, photoId) {
  return record.photos.find((photo) => photo.id === photoId);
}

/** Returns every photo that is not a tombstone. After a merge there can be more than MAX_PHOTO_COUNT. */
export function getLivePhotos(record) {
  return record.photos.filter((photo) => !photo.deleted);
}

export function getVisiblePhotos(record) {
  return getLivePhotos(record).slice(0, MAX_PHOTO_COUNT);
}

/** Returns `visit` without the photo fields that are valid only on the device that wrote them. */
export function omitLocalFields(visit) {
  if (!visit.photos?.length) return visit;
  return { ...visit, photos: visit.photos.map(({ thumbPath, localAssetId, ...syncedFields }) => syncedFields) };
}
