import { compareTiedDates } from "../../../visits/mergeVisit";
import { isValidNote } from "../../../visits/visitSchema";

/**
 * Combines matched rows into one { municipalityCode, date, note, rowNumbers } per municipality, with the earliest date
 * and every distinct note. A row whose note no longer fits in MAX_NOTE_LENGTH is returned in rejectedRows.
 */
export function combineRows(rows) {
  const visitsByCode = new Map();
  const rejectedRows = [];

  for (const { municipalityCode, rowNumber, label, date, note } of rows) {
    const visit = visitsByCode.get(municipalityCode) ?? { municipalityCode, date: null, note: "", rowNumbers: [] };
    visitsByCode.set(municipalityCode, visit);
    visit.rowNumbers.push(rowNumber);
    visit.date = compareTiedDates(visit.date, date) >= 0 ? visit.date : date;

    const combinedNote = appendNote(visit.note, note);
    if (!isValidNote(combinedNote)) {
      rejectedRows.push({ rowNumber, label, cause: "combinedNoteTooLong" });
    } else {
      visit.note = combinedNote;
    }
  }
  return { visits: [...visitsByCode.values()], rejectedRows };
}

function appendNote(combinedNote, note) {
  if (combinedNote === "" || note === "") {
    return combinedNote || note;
  }
  const isRepeated = `\n${combinedNote}\n`.includes(`\n${note}\n`);
  return isRepeated ? combinedNote : `${combinedNote}\n${note}`;
}
