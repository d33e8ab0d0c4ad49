import { isFutureVisitDate } from "../../../visits/visitDate";
import { isValidNote } from "../../../visits/visitSchema";
import { createMunicipalityMatcher } from "./createMunicipalityMatcher";
import { memoizeByText } from "./memoizeByText";
import { parseCsvBoolean } from "./parseCsvBoolean";
import { parseCsvDate } from "./parseCsvDate";

const VISIT_COUNT_PATTERN = /^[1-9]\d{0,2}$/;

/** Returns parseRow(record), which turns a record of readCsvRecords into a matched, ambiguous or rejected row. */
export function createRowParser(dataset, now) {
  const matchMunicipality = createMunicipalityMatcher(dataset);
  const readDate = memoizeByText((cell) => readDateCell(cell, now));

  return function parseRow(record) {
    const { rowNumber, note } = record;
    const label = [record.code, record.name, record.province].filter(Boolean).join(" · ");
    const rejectRow = (cause, cells) => ({ rowNumber, label, cause, ...cells });

    if (record.hasExtraCells) {
      return rejectRow("extraCells");
    }
    const { isVisited, dateCell } = readVisitedCell(record);
    if (isVisited === undefined) {
      return rejectRow("invalidVisited", { visitedCell: record.visited });
    }
    const { date, cause } = readDate(dateCell);
    const hasDateWithoutTick = record.visited === "" && date !== null;
    if (!isVisited && !hasDateWithoutTick) {
      return rejectRow("notVisited");
    }
    if (cause) {
      return rejectRow(cause, { dateCell });
    }
    if (!isValidNote(note)) {
      return rejectRow("noteTooLong");
    }

    let match = matchMunicipality(record);
    if (record.isAboveHeader || record.name.endsWith(":")) {
      match = requireChoice(match, "possibleHeading");
    } else if (hasDateWithoutTick) {
      match = requireChoice(match, "dateWithoutTick");
    }
    return { rowNumber, label, dateCell, date, note, ...match };
  };
}

/** Turns a matched municipality into the only candidate of an ambiguous row. */
function requireChoice(match, cause) {
  return match.municipalityCode ? { cause, candidateCodes: [match.municipalityCode] } : match;
}

function readDateCell(cell, now) {
  const date = parseCsvDate(cell);
  if (date === undefined) {
    return { cause: "invalidDate" };
  }
  return isFutureVisitDate(date, now) ? { cause: "futureDate" } : { date };
}

/** The visited column holds a yes, a no, a count of visits or a date. isVisited is undefined for any other value. */
function readVisitedCell({ visited, date }) {
  const isVisited = visited === null || VISIT_COUNT_PATTERN.test(visited) || parseCsvBoolean(visited);
  if (isVisited === undefined && parseCsvDate(visited)) {
    return { isVisited: true, dateCell: date || visited };
  }
  return { isVisited, dateCell: date };
}
