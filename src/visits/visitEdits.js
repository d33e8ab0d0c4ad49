// Write rules for one record. `now` is a Date.
import {
  getEditTimestamp,
  stampFields,
  supersedeField,
  supersedePhoto,
  supersedeSource,
  upsertPhotos,
} from "./stampRecord";
import { createEmptyRecord, getLivePhotos } from "./visitRecord";

const BLANK_PHOTO_FIELDS = { deleted: true, assetId: null, creationTime: null, thumbPath: null, localAssetId: null };

/** Applies the user's edit of `fields`. It also stamps `deleted: false`, so it wins over an earlier unmark. */
export function editRecord(record, fields, now) {
  return stampFields(record, { ...fields, deleted: false }, getEditTimestamp(record, now));
}

function resetTombstone(tombstone, defaultDate) {
  const photoTombstones = getLivePhotos(tombstone).map((photo) => supersedePhoto(photo, { deleted: true }));
  const withoutText = supersedeField(supersedeField(tombstone, "date", defaultDate), "note", "");
  return upsertPhotos(withoutText, photoTombstones);
}

/**
 * Returns a new, empty visit in place of `tombstone`, which is undefined for a first mark. `enteredFields` holds the
 * date and note that the user entered, if any. `defaultDate` loses to a date entered on any device.
 */
export function markRecord(tombstone, { municipalityCode, source, defaultDate = null, enteredFields = {} }, now) {
  const origin = { municipalityCode, source, createdAt: now.toISOString() };
  const emptyRecord = tombstone
    ? supersedeSource(resetTombstone(tombstone, defaultDate), origin)
    : { ...createEmptyRecord(origin), date: defaultDate };
  return editRecord(emptyRecord, enteredFields, now);
}

/** Returns a tombstone that keeps the date, the note and the photos for Undo. */
export function unmarkRecord(record, now) {
  return stampFields(record, { deleted: true }, getEditTimestamp(record, now));
}

/** Returns a blank tombstone, which erases the date, the note and the photos on every device that merges it. */
export function eraseRecord(record, now) {
  const updatedAt = getEditTimestamp(record, now);
  const photos = record.photos.map((photo) => ({ ...photo, ...BLANK_PHOTO_FIELDS, updatedAt }));
  return upsertPhotos(stampFields(record, { deleted: true, date: null, note: "" }, updatedAt), photos);
}
