import { ImportError } from "./ImportError";

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_MEGABYTES_BY_FORMAT = { json: 100, csv: 50 };
const WORKBOOK_EXTENSIONS = ["xlsx", "xlsm", "xls", "numbers", "ods"];

/**
 * Reads a picked file and resolves to { format, content }, or rejects with an ImportError. A .json or .csv extension
 * overrides requestedFormat, so that either import row of Settings opens either kind of file.
 */
export async function readImportFile({ files, dataset, clock }, file, requestedFormat) {
  const extension = file.name.split(".").pop().toLowerCase();
  const format = Object.hasOwn(MAX_MEGABYTES_BY_FORMAT, extension) ? extension : requestedFormat;
  const maxMegabytes = MAX_MEGABYTES_BY_FORMAT[format];
  if (WORKBOOK_EXTENSIONS.includes(extension)) {
    throw new ImportError("workbook");
  }
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ImportError("tooLarge", { maxMegabytes });
  }

  const bytes = await files.readBytes(file.uri).catch(({ message }) => {
    throw new ImportError("readFailed", { message });
  });
  // Inline requires keep the decoding and CSV libraries out of the app's launch.
  if (format === "csv") {
    const { parseVisitsCsv } = require("./parseVisitsCsv");
    return { format, content: parseVisitsCsv(dataset, bytes, clock.getNow()) };
  }
  const { decodeText } = require("./decodeText");
  const { parseBackup } = require("./parseBackup");
  return { format, content: parseBackup(dataset, decodeText(bytes)) };
}
