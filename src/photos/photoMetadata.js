const MIN_CREATION_TIME = Date.UTC(1900, 0, 1);

/** Cameras without a position fix write null fields, NaN or 0,0. */
export function isUsableLocation(location) {
  return (
    Number.isFinite(location?.latitude) &&
    Number.isFinite(location.longitude) &&
    Math.abs(location.latitude) <= 90 &&
    (location.latitude !== 0 || location.longitude !== 0)
  );
}

/** Cameras with an unset clock write zero, a time in the future, or one centuries ago. */
export function isUsableCreationTime(creationTime, nowMs) {
  return (
    Number.isFinite(creationTime) && creationTime !== 0 && creationTime > MIN_CREATION_TIME && creationTime <= nowMs
  );
}

// A capture time read from EXIF can lack the fraction of a second.
export const CREATION_TIME_TOLERANCE_MS = 1000;

/** Returns the id of the asset closest to creationTimeMs within CREATION_TIME_TOLERANCE_MS, or null. */
export function findClosestAssetId(assets, creationTimeMs) {
  const getDifference = (asset) => Math.abs(asset.creationTime - creationTimeMs);
  const matches = assets.filter((asset) => getDifference(asset) <= CREATION_TIME_TOLERANCE_MS);
  return matches.sort((first, second) => getDifference(first) - getDifference(second))[0]?.id ?? null;
}
