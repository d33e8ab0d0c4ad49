// A visit date is a calendar string, never an instant: "YYYY-MM-DD", "YYYY-MM", "YYYY", or null when unknown.
import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { compareValues } from "./compareValues";

const VISIT_DATE_PATTERN = /^[1-9]\d{3}(?:-(?:0[1-9]|1[0-2])(?:-(?:0[1-9]|[12]\d|3[01]))?)?$/;
const SHORTEST_MONTH_LENGTH = 28;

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
  if (typeof value !== "string" || !VISIT_DATE_PATTERN.test(value)) return false;
  const day = Number(value.slice(8));
  return day <= SHORTEST_MONTH_LENGTH || isExists(Number(value.slice(0, 4)), Number(value.slice(5, 7)) - 1, day);
}

/** Returns whether visitDate's period starts after the local day of the Date `now`. */
export function isFutureVisitDate(visitDate, now) {
  return visitDate !== null && visitDate > formatCalendarDate(now);
}

/** Ascending comparator. A partial date sorts at the start of its period, and null sorts last. */
export function compareVisitDates(first, second) {
  return first === null || second === null ? compareValues(second, first) : compareValues(first, second);
}
