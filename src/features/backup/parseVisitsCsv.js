import { checkDateOrder } from "./csv/checkDateOrder";
import { combineRows } from "./csv/combineRows";
import { createRowParser } from "./csv/createRowParser";
import { readCsvRecords } from "./csv/readCsvRecords";
import { assertEncodedRowCount, removeTrailingEmptyRows } from "./csv/rowLimit";
import { decodeText } from "./decodeText";
import { ImportError } from "./ImportError";

/**
 * Reads a spreadsheet of visits, or throws an ImportError. Returns:
 * - visits: [{ municipalityCode, date, note, rowNumbers }], combined from matchedRows;
 * - matchedRows: [{ rowNumber, label, date, note, municipalityCode }];
 * - ambiguousRows: [{ rowNumber, label, date, note, cause, candidateCodes }];
 * - rejectedRows: [{ rowNumber, label, cause }], with the dateCell or visitedCell that is at fault;
 * - assumedDayFirstRow: a row whose date could also be month first, or null;
 * - booleanColumns, ignoredColumns: the labels of the columns that were not read (see findUnreadColumns).
 */
export function parseVisitsCsv(dataset, bytes, now = new Date()) {
  const contentBytes = removeTrailingEmptyRows(bytes);
  assertEncodedRowCount(contentBytes);
  const text = decodeText(contentBytes);
  const { records, hasHeader, ...unreadColumns } = readCsvRecords(text);
  if (!hasHeader && text.includes("\0")) {
    throw new ImportError("notText");
  }

  const parseRow = createRowParser(dataset, now);
  const rows = records.flatMap((record) => {
    const row = parseRow(record);
    const isTitle = record.isAboveHeader && isInvalidRow(row);
    return isTitle ? [] : row;
  });
  if (rows.length === 0) {
    throw new ImportError(hasHeader ? "noRows" : "empty");
  }
  if (!hasHeader && rows.every(isInvalidRow)) {
    throw new ImportError("noHeader");
  }

  const assumedDayFirstRow = checkDateOrder(rows);
  const matchedRows = rows.filter((row) => row.municipalityCode);
  const { visits, rejectedRows } = combineRows(matchedRows);
  return {
    visits,
    matchedRows,
    ambiguousRows: rows.filter((row) => row.candidateCodes),
    rejectedRows: rows.filter(isInvalidRow).concat(rejectedRows),
    assumedDayFirstRow,
    ...unreadColumns,
  };
}

function isInvalidRow(row) {
  return !row.municipalityCode && !row.candidateCodes;
}
