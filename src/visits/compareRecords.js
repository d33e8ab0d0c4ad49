import { getLivePhotos } from "./visitRecord";

export function areArraysEqual(first, second, areItemsEqual = Object.is) {
  return first.length === second.length && first.every((item, index) => areItemsEqual(item, second[index]));
}

function arePhotosEqual(first, second) {
  return (
    first.id === second.id &&
    first.updatedAt === second.updatedAt &&
    first.deleted === second.deleted &&
    first.order === second.order &&
    first.assetId === second.assetId &&
    first.creationTime === second.creationTime
  );
}

/** Compares every synced field of two records of one municipality, timestamps included. */
export function areRecordsEqual(first, second) {
  return (
    first === second ||
    (first.updatedAt === second.updatedAt &&
      first.fieldUpdatedAt.deleted === second.fieldUpdatedAt.deleted &&
      first.fieldUpdatedAt.date === second.fieldUpdatedAt.date &&
      first.fieldUpdatedAt.note === second.fieldUpdatedAt.note &&
      first.createdAt === second.createdAt &&
      first.source === second.source &&
      first.deleted === second.deleted &&
      first.date === second.date &&
      first.note === second.note &&
      areArraysEqual(first.photos, second.photos, arePhotosEqual))
  );
}

/** Compares what the user sees of two records: the date, the note, and the live photos in order. */
export function haveSameContent(first, second) {
  return (
    first.date === second.date &&
    first.note === second.note &&
    areArraysEqual(getLivePhotos(first), getLivePhotos(second), (photo, otherPhoto) => photo.id === otherPhoto.id)
  );
}
