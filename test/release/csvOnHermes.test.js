import { windows1252fromString } from "@exodus/bytes/single-byte.js";
import { runOnHermes } from "../../scripts/bench/runOnHermes";

const CSV_TEXT = 'Código;Fecha;Nota\r\n1059;3 de abril de 2021;"Txakolí; 12 €"\r\n';
const BYTES_BY_ENCODING = {
  "UTF-8": Buffer.from(CSV_TEXT),
  "UTF-8 with a byte order mark": Buffer.from(`\ufeff${CSV_TEXT}`),
  "Windows-1252": windows1252fromString(CSV_TEXT),
  "UTF-16": Buffer.from(`\ufeff${CSV_TEXT}`, "utf16le"),
};

let visitsByEncoding;

beforeAll(async () => {
  const files = Object.entries(BYTES_BY_ENCODING).map(([encoding, bytes]) => [encoding, [...bytes]]);
  // The VM has no Buffer and no native TextDecoder, so the libraries take the code paths that they take on the phone.
  const entrySource = `
    var dataset = require("../../dev/loadDevDataset").loadDevDataset();
    var parseVisitsCsv = require("../../src/features/backup/parseVisitsCsv").parseVisitsCsv;
    var entries = ${JSON.stringify(files)}.map((file) => [file[0], parseVisitsCsv(dataset, new Uint8Array(file[1])).visits]);
    print(JSON.stringify(Object.fromEntries(entries)));`;
  visitsByEncoding = JSON.parse(await runOnHermes(entrySource, __dirname));
});

test.each(Object.keys(BYTES_BY_ENCODING))("Hermes imports a CSV file in %s", (encoding) => {
  expect(visitsByEncoding[encoding]).toMatchObject([
    { municipalityCode: "01059", date: "2021-04-03", note: "Txakolí; 12 €" },
  ]);
});
