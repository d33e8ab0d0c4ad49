import { readFileSync } from "node:fs";
import Papa from "papaparse";

/** Returns one object per row, keyed by the header. Every value is a string, so codes keep their leading zeros. */
export function readCsvFile(filePath, delimiter = ",") {
  const { data, errors } = Papa.parse(readFileSync(filePath, "utf8"), {
    delimiter,
    header: true,
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(`Cannot parse row ${errors[0].row} of ${filePath}: ${errors[0].message}`);
  return data;
}
