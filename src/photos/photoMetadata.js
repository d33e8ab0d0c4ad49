/** Cameras without a position fix write null fields, NaN or 0,0. */
export function isUsableLocation(location) {
  return (
    Number.isFinite(location?.latitude) &&
    Number.isFinite(location.longitude) &&
    Math.abs(location.latitude) <= 90 &&
    (location.latitude !== 0 || location.longitude !== 0)
  );
}

/** Cameras with an unset clock write zero or a time in the future. */
export function isUsableCreationTime(creationTime, nowMs) {
  return Number.isFinite(creationTime) && creationTime !== 0 && creationTime <= nowMs;
}
