// Both splitters return the non-empty rows as [{ rowNumber, cells }], numbered as a spreadsheet numbers them.
import Papa from "papaparse";
import { ImportError } from "../ImportError";

// Empty spreadsheet columns, quotes and list numbering ("12. ") around a name.
const LINE_PREFIX_PATTERN = /^[\s,;"]*(?:\d+[.)]\s+)?/;
const LINE_CONTENT_PATTERN = /^.*[^\s,;"]/;
const EXCEL_SEPARATOR_LINE_PATTERN = /^"?sep=/;
// A row of spaces, a typed rule ("-----") or a Markdown code fence has none of these characters.
const CONTENT_PATTERN = /[^\s`=_*-]/;

/** Each line is one cell. */
export function splitListRows(text) {
  return text.split(/\r\n?|\n/).flatMap((line, lineIndex) => {
    const name = LINE_CONTENT_PATTERN.exec(line.replace(LINE_PREFIX_PATTERN, ""))?.[0] ?? "";
    const hasContent = CONTENT_PATTERN.test(name) && !EXCEL_SEPARATOR_LINE_PATTERN.test(line);
    return hasContent ? { rowNumber: lineIndex + 1, cells: [name] } : [];
  });
}

export function splitTableRows(text, delimiter) {
  const rows = [];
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
      if (cells.some((cell) => CONTENT_PATTERN.test(cell))) {
        rows.push({ rowNumber, cells });
      }
    },
  });
  return rows;
}

/**
 * Papa Parse accepts one kind of line end per file and no space before an opening quote. Outside quoted fields, this
 * converts each line end to "\n" and removes the spaces before an opening quote and at the end of a field.
 */
function normalizeWhitespace(text, delimiter) {
  const boundary = `[${delimiter}\\r\\n]`;
  const pattern = new RegExp(`(?<=^|${boundary}) *((?:"[^"]*")+)|(\\r\\n?)|(?<! ) +(?=${boundary}|$)`, "g");
  // String#replace keeps every match in memory, and fails on Hermes at about a million matches.
  const parts = [];
  let position = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const [, quotedField, lineEnd] = match;
    parts.push(text.slice(position, match.index), quotedField ?? (lineEnd ? "\n" : ""));
    position = pattern.lastIndex;
  }
  return parts.join("") + text.slice(position);
}
