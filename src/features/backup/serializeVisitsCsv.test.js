import { testDataset } from "../../../test/helpers/testDataset";
import { createI18n } from "../../i18n/createI18n";
import { getFormatters } from "../../i18n/getFormatters";
import { parseVisitsCsv } from "./parseVisitsCsv";
import { serializeVisitsCsv } from "./serializeVisitsCsv";

function exportVisit(fields) {
  const visit = { municipalityCode: "45168", date: "2021-04-03", note: "", ...fields };
  return serializeVisitsCsv(testDataset, [visit], { t: createI18n("es").t, ...getFormatters("es") });
}

test("writes a byte order mark, semicolons and Windows line ends for Spanish Excel", () => {
  expect(exportVisit({ note: "Mazapán; lluvia" })).toBe(
    '\ufeffCódigo INE;Municipio;Provincia;Fecha;Nota\r\n45168;Toledo;Toledo;2021-04-03;"Mazapán; lluvia"\r\n',
  );
});

test.each(["=1+1", "+34 925 000 000", "- mazapán", "@plaza", "3/4", "007"])("marks the note %s as text", (note) => {
  expect(exportVisit({ note })).toContain(`;'${note}\r\n`);
});

test("a note that starts with an equals sign imports back unchanged", () => {
  const bytes = new TextEncoder().encode(exportVisit({ note: "=1+1" }));

  expect(parseVisitsCsv(testDataset, bytes).visits).toMatchObject([{ note: "=1+1" }]);
});
