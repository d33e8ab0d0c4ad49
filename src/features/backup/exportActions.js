import { selectVisits } from "../../redux/progressSelectors";
import { selectVisitRecords } from "../../redux/visitSelectors";
import { formatCalendarDate } from "../../visits/visitDate";
import { serializeBackup } from "./serializeBackup";

const FILE_TYPES = {
  json: { mimeType: "application/json", uti: "public.json" },
  csv: { mimeType: "text/csv", uti: "public.comma-separated-values-text" },
};

/** A thunk that opens the share sheet with a JSON backup. */
export function exportBackup() {
  return async (dispatch, getState, services) => {
    const text = serializeBackup(selectVisitRecords(getState()), services.clock.getNow());
    await shareExport(services, "json", text);
  };
}

/** A thunk that opens the share sheet with a CSV file. localization is serializeVisitsCsv's. */
export function exportVisitsCsv(localization) {
  return async (dispatch, getState, services) => {
    // The inline require keeps the CSV library out of the app's launch.
    const { serializeVisitsCsv } = require("./serializeVisitsCsv");
    const text = serializeVisitsCsv(services.dataset, selectVisits(getState(), services.dataset), localization);
    await shareExport(services, "csv", text);
  };
}

async function shareExport({ clock, files, sharing }, extension, text) {
  const uri = await files.writeCacheFile(`lindes-${formatCalendarDate(clock.getNow())}.${extension}`, text);
  await sharing.shareFile(uri, FILE_TYPES[extension]);
}
