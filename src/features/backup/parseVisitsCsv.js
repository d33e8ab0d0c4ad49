import { foldCaseAndAccents } from "../../geo/normalizeName";
import { isFutureVisitDate } from "../../visits/visitDate";
import { isValidNote } from "../../visits/visitSchema";
import { combineRows } from "./csv/combineRows";
import { createMunicipalityMatcher } from "./csv/createMunicipalityMatcher";
import { memoizeByText } from "./csv/memoizeByText";
import { parseCsvDate } from "./csv/parseCsvDate";
import { readCsvRecords } from "./csv/readCsvRecords";
import { decodeText } from "./decodeText";
import { ImportError } from "./ImportError";

const VISITED_PATTERN = /^(?:si|s|yes|y|x|ok|true|verdadero|visitad[oa]|visited|[1-9]\d?|[✓✔✅☑]\ufe0f?)$/;
const NOT_VISITED_PATTERN = /^(?:|no|n|false|falso|pendiente|0|-)$/;

/**
 * Reads a spreadsheet of visits, or throws an ImportError. Returns:
 * - visits: [{ municipalityCode, date, note, rowNumbers }], combined from matchedRows;
 * - matchedRows: [{ rowNumber, label, date, note, municipalityCode }];
 * - ambiguousRows: [{ rowNumber, label, date, note, cause, candidateCodes }];
 * - rejectedRows: [{ rowNumber, label, cause }], with the dateCell or visitedCell that is at fault;
 * - ignoredColumns: the header labels that were not read.
 */
export function parseVisitsCsv(dataset, bytes, now = new Date()) {
  const text = decodeText(bytes);
  const { records, ignoredColumns, hasHeader } = readCsvRecords(text);
  if (!hasHeader && text.includes("\0")) {
    throw new ImportError("notText");
  }
  if (records.length === 0) {
    throw new ImportError(hasHeader ? "noRows" : "empty");
  }

  const readers = {
    matchMunicipality: createMunicipalityMatcher(dataset),
    readDate: memoizeByText((cell) => readDateCell(cell, now)),
  };
  const rows = records.map((record) => parseRow(record, readers));
  assertDayFirstDates(rows);

  const matchedRows = rows.filter((row) => row.municipalityCode);
  const ambiguousRows = rows.filter((row) => row.candidateCodes);
  const invalidRows = rows.filter((row) => !row.municipalityCode && !row.candidateCodes);
  if (!hasHeader && invalidRows.length === rows.length) {
    throw new ImportError("noHeader");
  }

  const { visits, rejectedRows } = combineRows(matchedRows);
  return { visits, matchedRows, ambiguousRows, rejectedRows: [...invalidRows, ...rejectedRows], ignoredColumns };
}

/** Throws when some date is readable only month first and none only day first: 4/3/2021 would be misread. */
function assertDayFirstDates(rows) {
  const isReadableMonthFirst = ({ dateCell }) => parseCsvDate(dateCell, { isMonthFirst: true }) !== undefined;
  const monthFirstRow = rows.find((row) => row.cause === "invalidDate" && isReadableMonthFirst(row));
  if (monthFirstRow && rows.every((row) => !row.date || isReadableMonthFirst(row))) {
    throw new ImportError("monthFirstDates", { rowNumber: monthFirstRow.rowNumber, value: monthFirstRow.dateCell });
  }
}

function parseRow(record, { matchMunicipality, readDate }) {
  const { rowNumber, note } = record;
  const label = [record.code, record.name, record.province].filter(Boolean).join(" · ");
  const rejectRow = (cause, cells) => ({ rowNumber, label, cause, ...cells });

  if (record.hasExtraCells) {
    return rejectRow("extraCells");
  }
  const { isVisited, dateCell } = readVisitedCell(record);
  if (!isVisited) {
    return isVisited === false ? rejectRow("notVisited") : rejectRow("invalidVisited", { visitedCell: record.visited });
  }
  const { date, cause } = readDate(dateCell);
  if (cause) {
    return rejectRow(cause, { dateCell });
  }
  if (!isValidNote(note)) {
    return rejectRow("noteTooLong");
  }
  return { rowNumber, label, dateCell, date, note, ...matchMunicipality(record) };
}

function readDateCell(cell, now) {
  const date = parseCsvDate(cell);
  if (date === undefined) {
    return { cause: "invalidDate" };
  }
  return isFutureVisitDate(date, now) ? { cause: "futureDate" } : { date };
}

/**
 * A checklist of all municipalities has a "visited" column, which holds a yes, a no or the visit's date. isVisited is
 * undefined for any other value.
 */
function readVisitedCell({ visited, date }) {
  const answer = visited === null ? "yes" : foldCaseAndAccents(visited);
  if (VISITED_PATTERN.test(answer)) {
    return { isVisited: true, dateCell: date };
  }
  if (NOT_VISITED_PATTERN.test(answer)) {
    return { isVisited: false };
  }
  return parseCsvDate(visited) ? { isVisited: true, dateCell: date || visited } : {};
}
