// The primitives of every write rule. Each returns a new record and keeps `updatedAt` at the latest timestamp.
import { getGreaterValue } from "./compareValues";
import { addMilliseconds, getNextTimestamp } from "./timestamps";
import { sortPhotos } from "./visitRecord";

/** Returns max(now, latest timestamp in `record` + 1 ms), so that an edit wins even when the clock is behind. */
export function getEditTimestamp(record, now) {
  const { deleted, date, note } = record.fieldUpdatedAt;
  const photoTimestamps = record.photos.map((photo) => photo.updatedAt);
  const latestTimestamp = photoTimestamps.concat(record.updatedAt, deleted, date, note).reduce(getGreaterValue);
  return new Date(Math.max(now.getTime(), Date.parse(latestTimestamp) + 1)).toISOString();
}

/** Sets `fields` (any of `deleted`, `date` and `note`) with the given timestamp. */
export function stampFields(record, fields, timestamp) {
  const fieldUpdatedAt = { ...record.fieldUpdatedAt };
  for (const field in fields) fieldUpdatedAt[field] = timestamp;
  return { ...record, ...fields, fieldUpdatedAt, updatedAt: getGreaterValue(record.updatedAt, timestamp) };
}

/** Sets a value that the user did not enter: it replaces the one in `record` and loses to any edit made elsewhere. */
export function supersedeField(record, field, value) {
  if (record[field] === value) return record;
  return stampFields(record, { [field]: value }, getNextTimestamp(record.fieldUpdatedAt[field]));
}

/** The counterpart of supersedeField for a photo. Returns the photo. */
export function supersedePhoto(photo, fields) {
  return { ...photo, ...fields, updatedAt: getNextTimestamp(photo.updatedAt) };
}

/** Adds `photos` to `record`, replacing those with the same id. */
export function upsertPhotos(record, photos) {
  if (photos.length === 0) return record;
  const photosById = new Map(record.photos.concat(photos).map((photo) => [photo.id, photo]));
  return {
    ...record,
    photos: sortPhotos(Array.from(photosById.values())),
    updatedAt: photos.map((photo) => photo.updatedAt).reduce(getGreaterValue, record.updatedAt),
  };
}

/** Sets `source`. A merge keeps the source with the lowest `createdAt`, so a new source needs a lower one to last. */
export function supersedeSource(record, { source, createdAt }) {
  if (createdAt < record.createdAt) return { ...record, source, createdAt };
  if (source === record.source) return record;
  return { ...record, source, createdAt: addMilliseconds(record.createdAt, -1) };
}
