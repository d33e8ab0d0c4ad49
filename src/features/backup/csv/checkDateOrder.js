import { ImportError } from "../ImportError";
import { memoizeByText } from "./memoizeByText";
import { parseCsvDate } from "./parseCsvDate";

/**
 * Throws when some date is readable only month first and none only day first. Otherwise returns a row whose date, such
 * as 4/3/2021, is read day first although the other rows do not prove that order, or null.
 */
export function checkDateOrder(rows) {
  const parseMonthFirst = memoizeByText((dateCell) => parseCsvDate(dateCell, { isMonthFirst: true }));
  const monthFirstRow = rows.find((row) => row.cause === "invalidDate" && parseMonthFirst(row.dateCell));
  const nonIsoRows = rows.filter((row) => row.date && row.date !== row.dateCell);
  const hasDayFirstRow = nonIsoRows.some((row) => !parseMonthFirst(row.dateCell));
  if (monthFirstRow && !hasDayFirstRow) {
    throw new ImportError("monthFirstDates", { rowNumber: monthFirstRow.rowNumber, value: monthFirstRow.dateCell });
  }
  if (hasDayFirstRow && !monthFirstRow) {
    return null;
  }
  return nonIsoRows.find((row) => (parseMonthFirst(row.dateCell) ?? row.date) !== row.date) ?? null;
}
