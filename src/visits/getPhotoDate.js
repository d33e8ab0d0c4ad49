const HOUR_MS = 3_600_000;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;
const CANARY_PROVINCE_CODES = ["35", "38"];

/** Returns 01:00 UTC on the last Sunday of a 31-day month. */
function getClockChangeTime(year, monthIndex) {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
}

function isSummerTime(timeMs) {
  const year = new Date(timeMs).getUTCFullYear();
  return timeMs >= getClockChangeTime(year, MARCH_INDEX) && timeMs < getClockChangeTime(year, OCTOBER_INDEX);
}

/**
 * Returns the `YYYY-MM-DD` date of creationTimeMs in the time zone of provinceCode, whatever the device's zone.
 * Time-zone libraries need parts of Intl that Hermes lacks, so this applies the rule in force since 1996.
 */
export function getPhotoDate(creationTimeMs, provinceCode) {
  const standardOffsetHours = CANARY_PROVINCE_CODES.includes(provinceCode) ? 0 : 1;
  const offsetHours = standardOffsetHours + (isSummerTime(creationTimeMs) ? 1 : 0);
  return new Date(creationTimeMs + offsetHours * HOUR_MS).toISOString().slice(0, 10);
}
