import Papa from "papaparse";
import { ImportError } from "../ImportError";
import { findHeader } from "./findHeader";
import { unescapeNote } from "./noteEscaping";

export const MAX_ROW_COUNT = 100_000;

// Empty spreadsheet columns, quotes and list numbering ("12. ") around a name.
const LINE_PREFIX_PATTERN = /^[\s,;"]*(?:\d+[.)]\s+)?/;
const LINE_CONTENT_PATTERN = /^.*[^\s,;"]/;
// A row of spaces, a typed rule ("-----") or a Markdown code fence has none of these characters.
const CONTENT_PATTERN = /[^\s`=_*-]/;
const NAME_LIST_HEADER = { delimiter: ";", rowIndex: -1, labels: [""], columnIndexByField: { name: 0 } };

/**
 * Splits text into { records, ignoredColumns, hasHeader }. Each non-empty row becomes a record of its cells' text:
 * { rowNumber, code, name, province, date, note, visited, hasExtraCells }. visited is null without such a column.
 * rowNumber is the number that a spreadsheet shows. Without a header, each line is one name.
 */
export function readCsvRecords(text) {
  const header = findHeader(text);
  assertRowCount(text, header ?? NAME_LIST_HEADER);
  const records = [];

  function addRow(cells, rowNumber) {
    if (cells.some((cell) => CONTENT_PATTERN.test(cell))) {
      records.push(buildRecord(cells, rowNumber, header ?? NAME_LIST_HEADER));
    }
  }

  if (!header) {
    forEachListLine(text, addRow);
    return { records, ignoredColumns: [], hasHeader: false };
  }
  forEachTableRow(text, header, addRow);
  return { records, ignoredColumns: getIgnoredColumns(header), hasHeader: true };
}

/** Stops at the first row over the limit, so that an oversized file is refused before any slower pass. */
function assertRowCount(text, { delimiter, rowIndex: headerRowIndex }) {
  let rowCount = -(headerRowIndex + 1);
  Papa.parse(text, {
    delimiter,
    // Papa Parse takes over a minute on Hermes to guess the line end of a file with many quoted fields.
    newline: /\r(?!\n)|\n/.exec(text)?.[0] ?? "\n",
    skipEmptyLines: "greedy",
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step() {
      rowCount += 1;
      if (rowCount > MAX_ROW_COUNT) {
        throw new ImportError("tooManyRows", { maxRowCount: MAX_ROW_COUNT });
      }
    },
  });
}

function forEachListLine(text, onRow) {
  text.split(/\r\n?|\n/).forEach((line, lineIndex) => {
    const name = LINE_CONTENT_PATTERN.exec(line.replace(LINE_PREFIX_PATTERN, ""))?.[0] ?? "";
    onRow([name], lineIndex + 1);
  });
}

function forEachTableRow(text, { delimiter, rowIndex: headerRowIndex }, onRow) {
  let rowNumber = 0;
  Papa.parse(normalizeWhitespace(text, delimiter), {
    delimiter,
    newline: "\n",
    step({ data: cells, errors }) {
      rowNumber += 1;
      // An unbalanced quote joins the following rows into one cell, so no later row can be trusted.
      if (errors.length > 0) {
        throw new ImportError("unbalancedQuote", { rowNumber });
      }
      if (rowNumber > headerRowIndex + 1) {
        onRow(cells, rowNumber);
      }
    },
  });
}

/**
 * Papa Parse accepts one kind of line end per file and no space before an opening quote. Outside quoted fields, this
 * converts each line end to "\n" and removes the spaces before an opening quote and at the end of a field.
 */
function normalizeWhitespace(text, delimiter) {
  const boundary = `[${delimiter}\\r\\n]`;
  const pattern = new RegExp(`(?<=^|${boundary}) *((?:"[^"]*")+)|(\\r\\n?)|(?<! ) +(?=${boundary}|$)`, "g");
  // String#replace keeps every match in memory, and Hermes fails on a sheet with a million empty rows.
  const parts = [];
  let position = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const [, quotedField, lineEnd] = match;
    parts.push(text.slice(position, match.index), quotedField ?? (lineEnd ? "\n" : ""));
    position = pattern.lastIndex;
  }
  return parts.join("") + text.slice(position);
}

function buildRecord(cells, rowNumber, { delimiter, labels, columnIndexByField }) {
  const getCell = (field) => cells[columnIndexByField[field]] ?? "";
  const extraCells = cells.slice(labels.length).filter((cell) => cell.trim() !== "");
  // A typed note in the last column can hold unquoted delimiters.
  const isNoteLast = columnIndexByField.note === labels.length - 1;
  const noteCell = isNoteLast ? [getCell("note"), ...extraCells].join(delimiter) : getCell("note");

  return {
    rowNumber,
    code: getCell("code").trim(),
    name: getCell("name").trim(),
    province: getCell("province").trim(),
    date: getCell("date").trim(),
    note: unescapeNote(noteCell.trimStart()),
    visited: "visited" in columnIndexByField ? getCell("visited").trim() : null,
    hasExtraCells: !isNoteLast && extraCells.length > 0,
  };
}

function getIgnoredColumns({ labels, columnIndexByField }) {
  const usedIndexes = Object.values(columnIndexByField);
  return labels.map((label) => label.trim()).filter((label, index) => label !== "" && !usedIndexes.includes(index));
}
