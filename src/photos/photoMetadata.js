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

const SECOND_MS = 1000;
// PhotoKit stores fractions of a millisecond, and expo-media-library rounds them.
export const ROUNDING_MARGIN_MS = 1;
// A capture time read from EXIF can lack the fraction of a second.
export const CREATION_TIME_TOLERANCE_MS = SECOND_MS;

/** Two times that both have a fraction must agree on it, or they belong to different photos of the same second. */
function isSameCreationTime(firstTimeMs, secondTimeMs) {
  const differenceMs = Math.abs(firstTimeMs - secondTimeMs);
  const isFractionMissing = firstTimeMs % SECOND_MS === 0 || secondTimeMs % SECOND_MS === 0;
  return isFractionMissing ? differenceMs < CREATION_TIME_TOLERANCE_MS : differenceMs <= ROUNDING_MARGIN_MS;
}

/** Returns the id of the closest asset that can have been created at creationTimeMs, or null. */
export function findClosestAssetId(assets, creationTimeMs) {
  const getDifference = (asset) => Math.abs(asset.creationTime - creationTimeMs);
  const matches = assets.filter((asset) => isSameCreationTime(asset.creationTime, creationTimeMs));
  return matches.sort((first, second) => getDifference(first) - getDifference(second))[0]?.id ?? null;
}
