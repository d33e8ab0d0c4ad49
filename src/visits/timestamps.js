// Timestamps in a record have the form of Date#toISOString, so string order is time order.

export const LOWEST_TIMESTAMP = "1970-01-01T00:00:00.000Z";

export function addMilliseconds(timestamp, milliseconds) {
  return new Date(Date.parse(timestamp) + milliseconds).toISOString();
}

/** Returns the lowest timestamp that wins over `timestamp` in a merge. */
export function getNextTimestamp(timestamp) {
  return addMilliseconds(timestamp, 1);
}

export function isNormalizedTimestamp(timestamp) {
  return timestamp.length === LOWEST_TIMESTAMP.length && timestamp[23] === "Z";
}

/** Converts an ISO 8601 date-time with any offset or precision to the form that records use. */
export function normalizeTimestamp(timestamp) {
  return isNormalizedTimestamp(timestamp) ? timestamp : new Date(timestamp).toISOString();
}
