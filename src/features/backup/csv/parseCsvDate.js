import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { ca } from "date-fns/locale/ca";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { foldCaseAndAccents } from "../../../geo/normalizeName";
import { formatCalendarDate, isValidVisitDate, parseVisitDate } from "../../../visits/visitDate";

const TIME_SUFFIX_PATTERN = /[t,\s]\d{1,2}:\d{2}.*$|(?<=\d{4},?)\s\d{1,2}(?:\.\d{2}|(?:\.\d{2})? ?h)$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
// A year or a serial date with a number format: 2.019, 2019,00 or 44.289.
const FORMATTED_NUMBER_PATTERN = /^(\d{1,2})[.,]?(\d{3})(?:[.,]0+)?$/;
// A date cell without a date format is saved as its count of days since SERIAL_DATE_EPOCH. The fraction is the time.
const SERIAL_DATE_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = "1899-12-30";
// A year typed into a date cell is taken as a serial date, which falls in 1905.
const YEAR_AS_SERIAL_DATE_PATTERN = /^1905-\d\d-\d\d$/;
// "abr-21" (as Excel saves April 2021), "abr '21" or "abril del 21". In "abril 21", 21 could be the day.
const MONTH_AND_SHORT_YEAR_PATTERN = /(?:[-'’]|\bdel? )\d{2}$/;
// "3-5/2021" or "<2019".
const RANGE_PATTERN = /^\d{1,2}-\d{1,2}\/|[<>]/;
// A formula reads an empty cell as the serial date 0, which is in 1899 or 1900.
const EMPTY_DATE_PATTERN = /^(?:[-–—¿?\s]*|sin fecha|desconocida|unknown|n\/[ad]|0|.*\b(?:1899|1900))$/i;
// Excel's window for two-digit years is 1950 to 2049.
const FIRST_SHORT_YEAR_OF_1900S = 50;

// A layout has one letter per token: Y for four digits, N for one or two digits, M for a month name.
const FIELDS_BY_LAYOUT = {
  Y: ["year"],
  YN: ["year", "month"],
  YM: ["year", "month"],
  NY: ["month", "year"],
  MY: ["month", "year"],
  MN: ["month", "year"],
  YNN: ["year", "month", "day"],
  NNY: ["day", "month", "year"],
  NNN: ["day", "month", "year"],
  NMY: ["day", "month", "year"],
  NMN: ["day", "month", "year"],
  MNY: ["month", "day", "year"],
};
const MONTH_FIRST_FIELDS_BY_LAYOUT = {
  ...FIELDS_BY_LAYOUT,
  NNY: ["month", "day", "year"],
  NNN: ["month", "day", "year"],
};

const MONTH_NAMES = listLocalizedNames("month", 12);
const WEEKDAY_NAMES = listLocalizedNames("day", 7);
const FILLER_WORDS = new Set(["a", "las", "ano", "d", "de", "del", "of", "st", "nd", "rd", "th"]);

/**
 * Returns the visit date (YYYY-MM-DD, YYYY-MM or YYYY) in a cell, null when the cell states no date, or undefined when
 * it is unreadable.
 */
export function parseCsvDate(cell, { isMonthFirst = false } = {}) {
  if (EMPTY_DATE_PATTERN.test(cell)) {
    return null;
  }
  const text = foldCaseAndAccents(cell)
    .replace(TIME_SUFFIX_PATTERN, "")
    .replace(FORMATTED_NUMBER_PATTERN, "$1$2")
    .replace(COMPACT_DATE_PATTERN, "$1-$2-$3")
    .replace("setiembre", "septiembre");
  if (SERIAL_DATE_PATTERN.test(text)) {
    return formatCalendarDate(addDays(parseVisitDate(SERIAL_DATE_EPOCH), parseInt(text, 10)));
  }
  const visitDate = RANGE_PATTERN.test(text) ? undefined : parseDateText(text, isMonthFirst);
  if (visitDate && YEAR_AS_SERIAL_DATE_PATTERN.test(visitDate)) {
    return String(differenceInCalendarDays(parseVisitDate(visitDate), parseVisitDate(SERIAL_DATE_EPOCH)));
  }
  return visitDate;
}

function parseDateText(text, isMonthFirst) {
  const tokens = splitTokens(text);
  const layout = tokens.map(classifyToken).join("");
  const fields = (isMonthFirst ? MONTH_FIRST_FIELDS_BY_LAYOUT : FIELDS_BY_LAYOUT)[layout];
  if (!fields || (layout === "MN" && !MONTH_AND_SHORT_YEAR_PATTERN.test(text))) {
    return undefined;
  }

  const [year, month, day] = ["year", "month", "day"].map((field) => tokens[fields.indexOf(field)]);
  const visitDate = [expandYear(year), month && (findMonthNumber(month) ?? month), day]
    .filter(Boolean)
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
  return isValidVisitDate(visitDate) ? visitDate : undefined;
}

/** Returns the numbers and words of text, without filler words or a weekday before a full date. */
function splitTokens(text) {
  const tokens = (text.match(/\d+|[a-z]+/g) ?? []).filter((token) => !FILLER_WORDS.has(token));
  const hasWeekday = tokens.length === 4 && WEEKDAY_NAMES.some((name) => name.startsWith(tokens[0]));
  return hasWeekday ? tokens.slice(1) : tokens;
}

function classifyToken(token) {
  if (/^\d{4}$/.test(token)) {
    return "Y";
  }
  if (/^\d{1,2}$/.test(token)) {
    return "N";
  }
  return findMonthNumber(token) ? "M" : "?";
}

/** Accepts a month's name or any abbreviation of three or more letters. */
function findMonthNumber(token) {
  const nameIndex = token.length >= 3 ? MONTH_NAMES.findIndex((monthName) => monthName.startsWith(token)) : -1;
  return nameIndex === -1 ? null : (nameIndex % 12) + 1;
}

function expandYear(year) {
  if (year.length !== 2) {
    return year;
  }
  return Number(year) >= FIRST_SHORT_YEAR_OF_1900S ? `19${year}` : `20${year}`;
}

/** Returns the Spanish names of unit ("month" or "day"), followed by the English and Catalan ones. */
function listLocalizedNames(unit, count) {
  return [es, enGB, ca].flatMap(({ localize }) =>
    Array.from({ length: count }, (_, index) => foldCaseAndAccents(localize[unit](index, { width: "wide" }))),
  );
}
