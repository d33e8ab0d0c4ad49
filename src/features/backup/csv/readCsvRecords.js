import { restoreArticle } from "../../../geo/names/articles";
import { findHeader } from "./findHeader";
import { findUnreadColumns } from "./findUnreadColumns";
import { unescapeNote } from "./noteEscaping";
import { assertRowCount } from "./rowLimit";
import { splitListRows, splitTableRows } from "./splitRows";

const NAME_LIST_HEADER = { delimiter: null, rowNumber: 0, labels: [""], columnIndexByField: { name: 0 } };
const TOTAL_PATTERN = /^(?:sub)?total(?:es)?(?:[\s:]|$)/i;
const NUMBER_PATTERN = /^[\d.,]+$/;
const CODE_WITH_CHECK_DIGIT_PATTERN = /^\d{6}$/;

/**
 * Splits text into { records, hasHeader, booleanColumns, ignoredColumns }. A record holds the text of a row's cells:
 * { rowNumber, code, name, province, date, note, visited, isIneCode, isAboveHeader, hasExtraCells }.
 * visited is null without such a column. Without a header, each line is one name.
 */
export function readCsvRecords(text) {
  const header = findHeader(text) ?? NAME_LIST_HEADER;
  const hasHeader = header !== NAME_LIST_HEADER;
  const rows = hasHeader ? splitTableRows(text, header.delimiter) : splitListRows(text);
  const dataRows = rows.filter((row) => !isHeaderRow(row, header) && !isTotalRow(row, header));
  const rowsBelowHeader = dataRows.filter((row) => row.rowNumber > header.rowNumber);
  assertRowCount(rowsBelowHeader.length);

  const records = removeCheckDigits(moveCodesFromNames(dataRows.map((row) => buildRecord(row, header))));
  return { records, hasHeader, ...findUnreadColumns(rowsBelowHeader, header) };
}

/** A sheet can repeat its header above each province. */
function isHeaderRow({ cells }, { labels }) {
  return labels.every((label, index) => label === cells[index]?.trim());
}

function isTotalRow({ cells }, { columnIndexByField: { ineCode, code, name, province } }) {
  return [ineCode ?? code, name, province].some((index) => TOTAL_PATTERN.test(cells[index] ?? ""));
}

function buildRecord(row, header) {
  const { delimiter, labels, columnIndexByField } = header;
  const cells = delimiter === "," ? joinInvertedArticle(row.cells, columnIndexByField.name) : row.cells;
  const getCell = (field) => (field in columnIndexByField ? (cells[columnIndexByField[field]] ?? "").trim() : "");
  const extraCells = cells.slice(labels.length).filter((cell) => cell.trim() !== "");
  // A typed note in the last column can hold unquoted delimiters.
  const isNoteLast = columnIndexByField.note === labels.length - 1;
  const noteCell = cells[columnIndexByField.note] ?? "";
  const note = isNoteLast ? [noteCell, ...extraCells].join(delimiter) : noteCell;
  const isIneCode = "ineCode" in columnIndexByField;

  return {
    rowNumber: row.rowNumber,
    code: getCell(isIneCode ? "ineCode" : "code"),
    name: getCell("name"),
    province: getCell("province"),
    date: getCell("date") || joinDateCells(getCell("day"), getCell("month"), getCell("year")),
    note: unescapeNote(note.trimStart()),
    visited: "visited" in columnIndexByField ? getCell("visited") : null,
    isIneCode,
    isAboveHeader: row.rowNumber <= header.rowNumber,
    hasExtraCells: !isNoteLast && extraCells.length > 0,
  };
}

/** A comma delimiter splits an unquoted "Granada, La", whose first half is another municipality. */
function joinInvertedArticle(cells, nameIndex) {
  if (nameIndex === undefined || !cells[nameIndex + 1]?.startsWith(" ")) {
    return cells;
  }
  const name = restoreArticle(`${cells[nameIndex]},${cells[nameIndex + 1]}`);
  return name.includes(",") ? cells : [...cells.slice(0, nameIndex), name, ...cells.slice(nameIndex + 2)];
}

/** Without a month, "3/2021" would read the day as March. A day column alone holds whole dates. */
function joinDateCells(day, month, year) {
  return month ? [day, month, year].filter(Boolean).join("/") : year || day;
}

/** Numbers are codes only where most names are numbers. Among names, "2019" is a heading and not the code 02019. */
function moveCodesFromNames(records) {
  const hasNumericName = ({ code, name }) => code === "" && NUMBER_PATTERN.test(name);
  if (!isTrueOfMost(records, hasNumericName)) {
    return records;
  }
  return records.map((record) => (hasNumericName(record) ? { ...record, code: record.name, name: "" } : record));
}

/** In a column of codes with INE's check digit, 10014 is 01001 and its check digit 4. */
function removeCheckDigits(records) {
  if (!isTrueOfMost(records, ({ code }) => CODE_WITH_CHECK_DIGIT_PATTERN.test(code))) {
    return records;
  }
  return records.map((record) => ({ ...record, code: record.code.slice(0, -1) }));
}

function isTrueOfMost(records, predicate) {
  return records.filter(predicate).length > records.length / 2;
}
