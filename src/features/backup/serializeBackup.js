import { getLivePhotos, isLiveRecord } from "../../visits/visitRecord";

export const BACKUP_VERSION = 1;

/** Returns the backup text for records (an object by code). Tombstones and device-local photo fields are left out. */
export function serializeBackup(records, now) {
  const liveRecords = Object.keys(records)
    .sort()
    .map((municipalityCode) => records[municipalityCode])
    .filter(isLiveRecord);
  const backup = {
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    visits: liveRecords.map(pickVisitFields),
    photos: liveRecords.flatMap(getLivePhotos).map(pickPhotoFields),
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

function pickVisitFields({ municipalityCode, date, note, source, createdAt, updatedAt, deleted, fieldUpdatedAt }) {
  return { municipalityCode, date, note, source, createdAt, updatedAt, deleted, fieldUpdatedAt };
}

function pickPhotoFields({ municipalityCode, assetId, order, id, creationTime, updatedAt }) {
  return { municipalityCode, assetId, order, id, creationTime, updatedAt };
}
