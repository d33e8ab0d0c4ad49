import Papa from "papaparse";
import { escapeNote } from "./csv/noteEscaping";

const COLUMN_KEYS = ["code", "municipality", "province", "date", "note"];

/**
 * Returns visits as CSV text for Excel with Spanish regional settings, which splits on semicolons and reads UTF-8 only
 * after a byte order mark. t and formatProvinceName localize the header and the province column.
 */
export function serializeVisitsCsv(dataset, visits, { t, formatProvinceName }) {
  const header = COLUMN_KEYS.map((key) => t(`backup.columns.${key}`));
  const rows = visits.map(({ municipalityCode, date, note }) => {
    const { name, provinceCode } = dataset.getMunicipality(municipalityCode);
    return [municipalityCode, name, formatProvinceName(dataset.getProvince(provinceCode)), date, escapeNote(note)];
  });
  rows.sort(([firstCode], [secondCode]) => firstCode - secondCode);
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { delimiter: ";" })}\r\n`;
}
