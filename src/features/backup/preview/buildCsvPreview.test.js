import { CSV_IMPORT_TIME, parseCsvLines } from "../../../../test/helpers/parseCsvLines";
import { MAX_NOTE_LENGTH } from "../../../visits/limits";
import { buildCsvPreview } from "./buildCsvPreview";

function previewLines(lines, chosenCodes = {}) {
  return buildCsvPreview({}, parseCsvLines(...lines), { chosenCodes, now: CSV_IMPORT_TIME });
}

test("combines a chosen row with the matched rows of its municipality", () => {
  const lines = ["Municipio;Fecha;Nota", "Mieres (Asturias);2021;Sidra", "Mieres;2019;Mina"];

  expect(previewLines(lines, { 3: "33037" }).newVisits).toMatchObject([{ date: "2019", note: "Sidra\nMina" }]);
});

test("reports the note of a chosen row that does not fit", () => {
  const lines = ["Municipio;Nota", `Mieres (Asturias);${"a".repeat(MAX_NOTE_LENGTH)}`, "Mieres;Mina"];

  const { rejectedRows } = previewLines(lines, { 3: "33037" });

  expect(rejectedRows).toMatchObject([{ rowNumber: 3, cause: "combinedNoteTooLong" }]);
});

test("lists faulty rows before the unticked rows of a checklist", () => {
  const { rejectedRows } = previewLines(["Municipio;Visitado", "Toledo;no", "Lisboa;sí"]);

  expect(rejectedRows.map((row) => row.cause)).toEqual(["unknownName", "notVisited"]);
});
