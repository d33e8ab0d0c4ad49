import { addRecordPhoto } from "./photoEdits";
import { getNextTimestamp } from "./timestamps";
import { editRecord } from "./visitEdits";
import { findPhoto, getLivePhotos } from "./visitRecord";

/**
 * Returns whether the date of `record` is unknown or the default of a mark that followed a deletion. markRecord stamps
 * that default 1 ms above the tombstone's date, which "Delete all data" stamps with the note and an unmark leaves as is.
 */
function hasDeletedDate(record, backupRecord) {
  const timestamps = record.fieldUpdatedAt;
  const backupTimestamps = backupRecord.fieldUpdatedAt;
  const followsDeleteAll =
    timestamps.note > backupTimestamps.note && timestamps.date === getNextTimestamp(timestamps.note);
  // An earlier date with that timestamp is one that the user accepted from a photo scan.
  const followsUnmark = timestamps.date === getNextTimestamp(backupTimestamps.date) && record.date > backupRecord.date;
  return record.date === null || followsDeleteAll || followsUnmark;
}

/**
 * Gives the live `record` the date, note and photos of `backupRecord` that were deleted from it. It overwrites nothing
 * that the user entered, and returns `record` itself when there is nothing to restore.
 */
export function restoreDeletedContent(record, backupRecord, now) {
  const { date, note } = backupRecord;
  const fields = {};
  if (date !== null && date !== record.date && hasDeletedDate(record, backupRecord)) fields.date = date;
  if (note !== "" && record.note === "") fields.note = note;

  let restoredRecord = Object.keys(fields).length > 0 ? editRecord(record, fields, now) : record;
  for (const photo of getLivePhotos(backupRecord)) {
    const { thumbPath, localAssetId } = findPhoto(record, photo.id) ?? photo;
    restoredRecord = addRecordPhoto(restoredRecord, { ...photo, thumbPath, localAssetId }, now);
  }
  return restoredRecord;
}
