import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { foldCaseAndAccents } from "../../../geo/normalizeName";
import { formatCalendarDate, isValidVisitDate } from "../../../visits/visitDate";

const TIME_SUFFIX_PATTERN = /[t,\s]\d{1,2}:\d{2}.*$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
// A date cell without a date format is saved as its count of days since 30 December 1899.
const SERIAL_DATE_PATTERN = /^\d{5}$/;
// Excel saves April 2021 as "abr-21". With any other separator, 21 could be the day.
const MONTH_AND_SHORT_YEAR_PATTERN = /-\d{2}$/;
const EMPTY_DATE_PATTERN = /^(?:[-–—¿?\s]*|sin fecha|desconocida|unknown|n\/[ad])$/i;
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
const FILLER_WORDS = new Set(["de", "del", "of", "st", "nd", "rd", "th", ...listLocalizedNames("day", 7)]);

/**
 * Returns the visit date (YYYY-MM-DD, YYYY-MM or YYYY) in a cell, null when the cell states no date, or undefined when
 * it is unreadable.
 */
export function parseCsvDate(cell, { isMonthFirst = false } = {}) {
  if (EMPTY_DATE_PATTERN.test(cell)) {
    return null;
  }
  if (SERIAL_DATE_PATTERN.test(cell)) {
    return formatCalendarDate(new Date(1899, 11, 30 + Number(cell)));
  }
  const text = foldCaseAndAccents(cell).replace(TIME_SUFFIX_PATTERN, "").replace(COMPACT_DATE_PATTERN, "$1-$2-$3");
  const tokens = (text.match(/\d+|[a-z]+/g) ?? []).filter((token) => !FILLER_WORDS.has(token));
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

/** Returns the Spanish names of unit ("month" or "day"), followed by the English ones. */
function listLocalizedNames(unit, count) {
  return [es, enGB].flatMap(({ localize }) =>
    Array.from({ length: count }, (_, index) => foldCaseAndAccents(localize[unit](index, { width: "wide" }))),
  );
}
