// Each thunk returns a change for undoChange, or null when nothing changed.
import {
  addRecordPhoto,
  moveRecordPhotoToFront,
  removeRecordPhoto,
  setRecordPhotoLocalFields,
  unlinkRecordPhotoAsset,
} from "../visits/photoEdits";
import { updateVisit } from "./writeVisits";

/** `photo` is `{ id, assetId, thumbPath, creationTime }`. Ignores a sixth photo and an asset that is attached. */
export function attachPhoto({ municipalityCode, photo }) {
  // Saving the copy is asynchronous, so the user may have unmarked the visit in the meantime.
  return updateVisit(municipalityCode, (record, now) => (record.deleted ? record : addRecordPhoto(record, photo, now)));
}

export function removePhoto({ municipalityCode, photoId }) {
  return updateVisit(municipalityCode, (record, now) =>
    record.deleted ? record : removeRecordPhoto(record, photoId, now),
  );
}

export function movePhotoToFront({ municipalityCode, photoId }) {
  return updateVisit(municipalityCode, (record, now) =>
    record.deleted ? record : moveRecordPhotoToFront(record, photoId, now),
  );
}

export function unlinkPhotoAsset({ municipalityCode, photoId }) {
  return updateVisit(municipalityCode, (record, now) => unlinkRecordPhotoAsset(record, photoId, now));
}

/** Sets fields that are never synced, also on a tombstone. An omitted field keeps its value. */
export function setLocalPhotoFields({ municipalityCode, photoId, ...localFields }) {
  return updateVisit(municipalityCode, (record) => setRecordPhotoLocalFields(record, photoId, localFields));
}
