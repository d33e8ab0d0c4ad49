// A visit date is a calendar string, never an instant: "YYYY-MM-DD", "YYYY-MM", "YYYY", or null when unknown.
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { compareValues } from "./compareValues";

const VISIT_DATE_LENGTHS = ["YYYY", "YYYY-MM", "YYYY-MM-DD"].map((format) => format.length);
const MIN_VISIT_DATE = "1000";

/** Returns the "YYYY-MM-DD" of localDate in the device's time zone. */
export function formatCalendarDate(localDate) {
  return lightFormat(localDate, "yyyy-MM-dd");
}

/** Returns local midnight of the first day of visitDate's period, or null for an unknown date. */
export function parseVisitDate(visitDate) {
  return visitDate === null ? null : parseISO(visitDate);
}

/** Accepts a full date that exists in the calendar, a partial date, and null. */
export function isValidVisitDate(value) {
  if (value === null) return true;
  if (typeof value !== "string" || !VISIT_DATE_LENGTHS.includes(value.length) || value < MIN_VISIT_DATE) return false;
  // Only a real date survives the round trip. It stays in UTC, because local dates are slow on Hermes.
  return new Date(value).toJSON()?.startsWith(value) ?? false;
}

/** Returns whether visitDate's period starts after the local day of the Date `now`. */
export function isFutureVisitDate(visitDate, now) {
  return visitDate !== null && visitDate > formatCalendarDate(now);
}

/** Ascending comparator. A partial date sorts at the start of its period, and null sorts last. */
export function compareVisitDates(first, second) {
  return first === null || second === null ? compareValues(second, first) : compareValues(first, second);
}
