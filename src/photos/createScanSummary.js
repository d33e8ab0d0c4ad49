import { isUsableCreationTime } from "./photoMetadata";

/**
 * Accumulates index entries into counts and one group per municipality:
 * `{ municipalityCode, photoCount, assetId, creationTime, isProbableFlight }`. The last three describe its earliest
 * photo taken on the ground, or its earliest photo when all of them are from a flight. creationTime can be null.
 */
export function createScanSummary(dataset, nowMs) {
  const groupsByCode = new Map();
  let skippedCount = 0;
  let failedCount = 0;

  function isPreferredPhoto(photo, group) {
    if (photo.isProbableFlight !== group.isProbableFlight) {
      return group.isProbableFlight;
    }
    return (photo.creationTime ?? Infinity) < (group.creationTime ?? Infinity);
  }

  function addToGroup({ municipalityCode, assetId, creationTime, isProbableFlight }) {
    const photo = {
      assetId,
      creationTime: isUsableCreationTime(creationTime, nowMs) ? creationTime : null,
      isProbableFlight,
    };
    const group = groupsByCode.get(municipalityCode);
    if (!group) {
      groupsByCode.set(municipalityCode, { municipalityCode, photoCount: 1, ...photo });
      return;
    }
    group.photoCount += 1;
    if (isPreferredPhoto(photo, group)) {
      Object.assign(group, photo);
    }
  }

  return {
    /** `entry` is undefined for an asset that could not be read. */
    addEntry(entry) {
      if (!entry) {
        failedCount += 1;
      } else if (!entry.hasLocation) {
        skippedCount += 1;
      } else if (dataset.hasMunicipality(entry.municipalityCode)) {
        addToGroup(entry);
      }
    },

    getResult: () => ({ groups: [...groupsByCode.values()], skippedCount, failedCount }),
  };
}
