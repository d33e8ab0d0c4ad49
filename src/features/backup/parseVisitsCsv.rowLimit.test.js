import { ensureString } from "ensure-string";
import { parseCsvLines } from "../../../test/helpers/parseCsvLines";

jest.mock("ensure-string", () => ({ ensureString: jest.fn(jest.requireActual("ensure-string").ensureString) }));

const TOO_MANY_ROWS = expect.objectContaining({ reason: "tooManyRows", details: { maxRowCount: 100_000 } });

beforeEach(() => {
  ensureString.mockClear();
});

test("accepts 100,000 rows followed by empty rows", () => {
  expect(parseCsvLines("Municipio;Nota", "Toledo;\n".repeat(100_000), ";", ";").visits).toHaveLength(1);
});

test("refuses 100,001 rows", () => {
  expect(() => parseCsvLines("Municipio", "Toledo\n".repeat(100_001))).toThrow(TOO_MANY_ROWS);
});

test.each(["Toledo\n", '"Toledo"\r\n', "Toledo\r", ";\n"])("refuses 200,000 rows of %j without decoding", (row) => {
  expect(() => parseCsvLines(`${row.repeat(200_000)}Cuenca`)).toThrow(TOO_MANY_ROWS);
  expect(ensureString).toHaveBeenCalledTimes(0);
});

test("does not decode the empty rows that end a sheet", () => {
  const { visits } = parseCsvLines("Municipio;Nota", "Toledo;Corpus", ";\r\n".repeat(200_000));

  expect(visits).toMatchObject([{ note: "Corpus" }]);
  expect(ensureString.mock.calls[0][0].length).toBeLessThan(100);
});

test("does not count the lines of a quoted note as rows", () => {
  const row = `Toledo;"${"a\n".repeat(500)}"\n`;

  expect(parseCsvLines("Municipio;Nota", row.repeat(300)).visits).toHaveLength(1);
});
