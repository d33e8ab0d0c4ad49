import { parseVisitsCsv } from "../../src/features/backup/parseVisitsCsv";
import { testDataset } from "./testDataset";

export const CSV_IMPORT_TIME = new Date(2026, 9, 12);

export function parseCsvLines(...lines) {
  return parseVisitsCsv(testDataset, Uint8Array.from(Buffer.from(lines.join("\n"))), CSV_IMPORT_TIME);
}
