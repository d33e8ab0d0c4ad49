import { areRecordsEqual, haveSameContent } from "./compareRecords";
import { getEditTimestamp, stampFields, supersedeField, supersedeSource, upsertPhotos } from "./stampRecord";
import { STAMPED_FIELDS, createEmptyRecord, findPhoto, isLiveRecord } from "./visitRecord";

const IMPORT_CAUSES = ["scan", "csv", "restore"];

function haveSamePosition(firstPhoto, secondPhoto) {
  return firstPhoto.deleted === secondPhoto.deleted && firstPhoto.order === secondPhoto.order;
}

function getRevertedPhotos(record, before, after) {
  return after.photos.flatMap((photoAfter) => {
    const photoBefore = findPhoto(before, photoAfter.id) ?? { ...photoAfter, deleted: true };
    const photo = findPhoto(record, photoAfter.id);
    const isRevertible = photo && !haveSamePosition(photoBefore, photoAfter) && haveSamePosition(photo, photoAfter);
    return isRevertible ? { ...photo, deleted: photoBefore.deleted, order: photoBefore.order } : [];
  });
}

function revertFields(record, before, after, now) {
  const fields = STAMPED_FIELDS.filter((field) => before[field] !== after[field] && record[field] === after[field]);
  const photos = getRevertedPhotos(record, before, after);
  const withSource = before.source === after.source ? record : supersedeSource(record, before);
  if (fields.length === 0 && photos.length === 0) return withSource;

  const updatedAt = getEditTimestamp(record, now);
  const previousValues = Object.fromEntries(fields.map((field) => [field, before[field]]));
  const stampedPhotos = photos.map((photo) => ({ ...photo, updatedAt }));
  return upsertPhotos(stampFields(withSource, previousValues, updatedAt), stampedPhotos);
}

/** A new tombstone unmarks on every device, so it is written only for a pushed mark that nothing has changed since. */
function revertMark(record, { before, after }, { cause, wasPushed, now }) {
  if (record.deleted || !haveSameContent(record, after)) return record;
  if (!wasPushed) return before;
  // A difference in the timestamps alone means that a pull has merged another device's visit into the record.
  if (!areRecordsEqual(record, after)) return record;
  if (before) return revertFields(record, before, after, now);
  // The note gets a lower timestamp than `deleted`, which tells this tombstone from one of "Delete all data".
  const tombstone = revertFields(supersedeField(record, "note", ""), createEmptyRecord(after), after, now);
  // A backup's visit has the `createdAt` of its original. With a greater one, the tombstone cannot unmark that original.
  return cause === "restore" ? { ...tombstone, createdAt: tombstone.updatedAt } : tombstone;
}

/**
 * Undoes the write that turned `before` (undefined for a first mark) into `after`, as an edit of exactly the fields
 * that it changed. A field of `record` that has changed again since keeps its newer value.
 * Returns undefined when the municipality must have no record.
 */
export function revertRecord(record, { before, after }, { cause, wasPushed, now }) {
  if (!isLiveRecord(before)) return revertMark(record, { before, after }, { cause, wasPushed, now });

  // With its earlier timestamps, the record still loses to an edit that this device has not pulled.
  const canRollBack = IMPORT_CAUSES.includes(cause) && !wasPushed && areRecordsEqual(record, after);
  return canRollBack ? before : revertFields(record, before, after, now);
}
