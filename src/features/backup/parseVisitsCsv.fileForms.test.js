import { windows1252fromString } from "@exodus/bytes/single-byte.js";
import Papa from "papaparse";
import { testDataset } from "../../../test/helpers/testDataset";
import { parseVisitsCsv } from "./parseVisitsCsv";

const HEADER = ["Código", "Municipio", "Provincia", "Fecha", "Nota"];
const ROWS = [
  ["01059", "Vitoria-Gasteiz", "Araba/Álava", "2021-04-03", "Pintxos, 12 €; lluvia"],
  ["", "Coruña, A", "A Coruña", "1998", 'La "Torre"\ny el mar'],
  ["", "Mieres", "Asturias", "", ""],
];
const EXPECTED_VISITS = [
  { municipalityCode: "01059", date: "2021-04-03", note: "Pintxos, 12 €; lluvia" },
  { municipalityCode: "15030", date: "1998", note: 'La "Torre"\ny el mar' },
  { municipalityCode: "33037", date: null, note: "" },
];

function buildCsv({ table = [HEADER, ...ROWS], ...options } = {}) {
  return Papa.unparse(table, { delimiter: ";", newline: "\n", ...options });
}

const FILE_FORMS = {
  semicolons: buildCsv(),
  commas: buildCsv({ delimiter: "," }),
  tabs: buildCsv({ delimiter: "\t" }),
  "spaces around each delimiter": buildCsv({ delimiter: " ; ", quotes: (cell) => cell.includes(";") }),
  "every field quoted": buildCsv({ quotes: true }),
  "Windows line ends": buildCsv({ newline: "\r\n" }),
  "classic Mac line ends": buildCsv({ newline: "\r" }),
  "mixed line ends": buildCsv().replace("\n", "\r\n"),
  "UTF-8 with a byte order mark": `\ufeff${buildCsv()}`,
  "Windows-1252": windows1252fromString(buildCsv()),
  "UTF-16 little-endian": Buffer.from(`\ufeff${buildCsv({ delimiter: "\t" })}`, "utf16le"),
  "UTF-16 big-endian": Buffer.from(`\ufeff${buildCsv()}`, "utf16le").swap16(),
  "UTF-16 little-endian and empty last rows": Buffer.from(`\ufeff${buildCsv()}\r\n;;\r\n;;\r\n`, "utf16le"),
  "UTF-16 big-endian and empty last rows": Buffer.from(`\ufeff${buildCsv()}\r\n;;\r\n;;\r\n`, "utf16le").swap16(),
  "a title above the header": `Pueblos visitados, 1998 a 2021\n\n${buildCsv()}`,
  "a title that is a column label": `Municipios\n${buildCsv()}`,
  "Excel's separator line": `sep=;\n${buildCsv()}`,
  "a separator line that names another delimiter": `sep=|\n${buildCsv({ delimiter: "|" })}`,
  "a Markdown code fence": ["```csv", buildCsv(), "```"].join("\n"),
  "a delimiter after each data row": buildCsv({ table: [HEADER, ...ROWS.map((row) => [...row, ""])] }),
  "empty rows": buildCsv({ table: [HEADER, [], ...ROWS, ["", "", ""], []] }),
  "empty outer columns": buildCsv({ table: [HEADER, ...ROWS].map((row) => ["", ...row, ""]) }),
  "columns in reverse order": buildCsv({ table: [HEADER, ...ROWS].map((row) => [...row].reverse()) }),
  "upper-case English labels": buildCsv({ table: [["CODE", "NAME", "PROVINCE", "DATE", "NOTES"], ...ROWS] }),
  "long labels": buildCsv({
    table: [["Cód. INE", "Nombre del municipio", "Prov.", "Fecha de la visita (aprox.)", "Comentarios"], ...ROWS],
  }),
};

test.each(Object.entries(FILE_FORMS))("reads a file with %s", (_, content) => {
  const result = parseVisitsCsv(testDataset, Uint8Array.from(Buffer.from(content)));

  expect(result).toMatchObject({ visits: EXPECTED_VISITS, ambiguousRows: [], rejectedRows: [], ignoredColumns: [] });
});
