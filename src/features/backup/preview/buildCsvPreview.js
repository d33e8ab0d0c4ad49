import { planCsvImport } from "../../../visits/planImports";
import { isLiveRecord } from "../../../visits/visitRecord";
import { combineRows } from "../csv/combineRows";

/**
 * Groups parseVisitsCsv's result for the preview. chosenCodes maps the number of an ambiguous row to the candidate that
 * the user chose. Each of existingVisits is { visit, before, after }: the file's values and the record around the import.
 */
export function buildCsvPreview(records, { matchedRows, ambiguousRows, rejectedRows }, { chosenCodes, now }) {
  const chosenRows = ambiguousRows
    .filter((row) => chosenCodes[row.rowNumber])
    .map((row) => ({ ...row, municipalityCode: chosenCodes[row.rowNumber] }));
  const { visits, rejectedRows: overflowRows } = combineRows(matchedRows.concat(chosenRows));
  const chosenOverflowRows = overflowRows.filter((row) => chosenCodes[row.rowNumber]);

  const isVisited = (visit) => isLiveRecord(records[visit.municipalityCode]);
  const existingVisits = visits.filter(isVisited).map((visit) => {
    const before = records[visit.municipalityCode];
    const [after = before] = planCsvImport(records, [visit], now);
    return { visit, before, after };
  });

  return {
    visits,
    newVisits: visits.filter((visit) => !isVisited(visit)),
    existingVisits,
    changedCount: existingVisits.filter(({ before, after }) => before !== after).length,
    unresolvedCount: ambiguousRows.length - chosenRows.length,
    rejectedRows: rejectedRows.concat(chosenOverflowRows).sort(compareRejectedRows),
  };
}

/** The unticked rows of a checklist go last, where they do not hide the faulty ones. */
function compareRejectedRows(first, second) {
  return (first.cause === "notVisited") - (second.cause === "notVisited") || first.rowNumber - second.rowNumber;
}
