import { testDataset } from "../../../../test/helpers/testDataset";
import { MAX_NOTE_LENGTH } from "../../../visits/limits";
import { parseVisitsCsv } from "../parseVisitsCsv";
import { buildCsvPreview } from "./buildCsvPreview";

const NOW = new Date(2026, 9, 12);

function previewLines(lines, chosenCodes = {}) {
  const content = parseVisitsCsv(testDataset, new TextEncoder().encode(lines.join("\n")), NOW);
  return buildCsvPreview({}, content, { chosenCodes, now: NOW });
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
