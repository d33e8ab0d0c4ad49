import { haveSameContent } from "./compareRecords";
import { getEditTimestamp, stampFields, supersedeSource, upsertPhotos } from "./stampRecord";
import { STAMPED_FIELDS, createEmptyRecord, findPhoto } from "./visitRecord";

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

/**
 * Undoes the write that turned `before` (undefined for a first mark) into `after`, as an edit of exactly the fields
 * that it changed. A field of `record` that has changed again since keeps its newer value.
 */
export function revertRecord(record, { before, after }, now) {
  if (before) return revertFields(record, before, after, now);

  // A pull has since shown that another device already had this visit, so the mark did not create it.
  const holdsOlderVisit = record.createdAt < after.createdAt && !haveSameContent(record, after);
  return holdsOlderVisit ? record : revertFields(record, createEmptyRecord(after), after, now);
}
