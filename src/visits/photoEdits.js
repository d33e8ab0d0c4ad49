// Write rules for the photos of one record. Each returns `record` itself when nothing changes.
import { MAX_PHOTO_COUNT } from "./limits";
import { getEditTimestamp, supersedePhoto, upsertPhotos } from "./stampRecord";
import { editRecord } from "./visitEdits";
import { findPhoto, getLivePhotos, normalizePhoto } from "./visitRecord";

function editPhoto(record, photo, now) {
  const editedRecord = editRecord(record, {}, now);
  return upsertPhotos(editedRecord, [{ ...photo, updatedAt: editedRecord.updatedAt }]);
}

/** Renumbering is not the user's edit of these photos, so it must not revive one that another device removed. */
function renumberPhotos(record, photos, firstOrder) {
  const movedPhotos = photos.flatMap((photo, index) =>
    photo.order === firstOrder + index ? [] : supersedePhoto(photo, { order: firstOrder + index }),
  );
  return upsertPhotos(record, movedPhotos);
}

/** Appends `photo`, unless the visit has MAX_PHOTO_COUNT photos or already has that library asset. */
export function addRecordPhoto(record, photo, now) {
  const livePhotos = getLivePhotos(record);
  const isAttached = livePhotos.some(
    ({ id, assetId, localAssetId }) =>
      id === photo.id || (photo.assetId != null && [assetId, localAssetId].includes(photo.assetId)),
  );
  if (isAttached || livePhotos.length >= MAX_PHOTO_COUNT) return record;

  const newPhoto = normalizePhoto({ ...photo, order: livePhotos.length }, record.municipalityCode, record.updatedAt);
  return editPhoto(renumberPhotos(record, livePhotos, 0), newPhoto, now);
}

/** The photo's tombstone keeps `thumbPath`, for Undo and for deleting the copy afterwards. */
export function removeRecordPhoto(record, photoId, now) {
  const photo = findPhoto(record, photoId);
  return photo && !photo.deleted ? editPhoto(record, { ...photo, deleted: true }, now) : record;
}

export function moveRecordPhotoToFront(record, photoId, now) {
  const livePhotos = getLivePhotos(record);
  const photoIndex = livePhotos.findIndex((photo) => photo.id === photoId);
  if (photoIndex <= 0) return record;

  const otherPhotos = livePhotos.filter((photo) => photo.id !== photoId);
  return editPhoto(renumberPhotos(record, otherPhotos, 1), { ...livePhotos[photoIndex], order: 0 }, now);
}

/** A photo with no asset id shows its copy, whatever the library holds. */
export function unlinkRecordPhotoAsset(record, photoId, now) {
  const updatedAt = getEditTimestamp(record, now);
  return upsertPhotos(record, [{ ...findPhoto(record, photoId), assetId: null, localAssetId: null, updatedAt }]);
}

/** Sets the fields that are never synced, with no timestamp. An undefined field keeps its value. */
export function setRecordPhotoLocalFields(record, photoId, localFields) {
  const photo = findPhoto(record, photoId);
  if (!photo) return record;

  const { thumbPath = photo.thumbPath, localAssetId = photo.localAssetId } = localFields;
  if (thumbPath === photo.thumbPath && localAssetId === photo.localAssetId) return record;
  return upsertPhotos(record, [{ ...photo, thumbPath, localAssetId }]);
}
