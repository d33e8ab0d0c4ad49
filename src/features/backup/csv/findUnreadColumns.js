import { parseCsvBoolean } from "./parseCsvBoolean";

const COLUMN_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/**
 * Returns the labels of the non-empty columns that no field reads, as { booleanColumns, ignoredColumns }.
 * booleanColumns hold only yes and no in a file with no visited column, so one of them could be that column.
 */
export function findUnreadColumns(rows, { labels, columnIndexByField }) {
  const readIndexes = Object.values(columnIndexByField);
  const booleanColumns = [];
  const ignoredColumns = [];
  labels.forEach((label, index) => {
    const getCell = ({ cells }) => cells[index]?.trim() ?? "";
    if (readIndexes.includes(index) || !rows.some(getCell)) {
      return;
    }
    const isBoolean =
      !("visited" in columnIndexByField) && rows.every((row) => parseCsvBoolean(getCell(row)) !== undefined);
    const columns = isBoolean ? booleanColumns : ignoredColumns;
    columns.push(label || COLUMN_LETTERS[index] || String(index + 1));
  });
  return { booleanColumns, ignoredColumns };
}
