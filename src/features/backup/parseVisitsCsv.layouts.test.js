import { parseCsvLines } from "../../../test/helpers/parseCsvLines";

const TOLEDO_CODE = "45168";
const CUENCA_CODE = "16078";
const VITORIA_CODE = "01059";

function parseCodes(...lines) {
  return parseCsvLines(...lines).visits.map((visit) => visit.municipalityCode);
}

describe("INE's lists", () => {
  test("joins the CPRO and CMUN columns", () => {
    expect(parseCodes("CPRO;CMUN;DC", "45;168;5", "1;59;0")).toEqual([TOLEDO_CODE, VITORIA_CODE]);
  });

  test("matches an unknown name by CPRO and CMUN", () => {
    expect(parseCodes("CODAUTO;CPRO;CMUN;DC;NOMBRE", "08;45;168;5;Toledo capital")).toEqual([TOLEDO_CODE]);
  });

  test("removes the check digit, also from a code without its leading zero", () => {
    expect(parseCodes("Código INE", "451685", "160780", "10014")).toEqual([TOLEDO_CODE, CUENCA_CODE, "01001"]);
  });

  test("reads a code and a name in one cell", () => {
    expect(parseCodes("Municipios;Total", "33037 Mieres;36.195")).toEqual(["33037"]);
  });
});

describe("numbers that look like an INE code", () => {
  test("a year between names is not a code", () => {
    expect(parseCodes("2019", "Toledo", "2021", "Cuenca")).toEqual([TOLEDO_CODE, CUENCA_CODE]);
  });

  test("a count in the name column is not a code", () => {
    expect(parseCodes("Provincia;Municipio", "Toledo;Toledo", ";8.132")).toEqual([TOLEDO_CODE]);
  });

  test("a list of codes may drop the leading zero", () => {
    expect(parseCodes("1059", "45168")).toEqual([VITORIA_CODE, TOLEDO_CODE]);
  });

  test("a possible postal code beside an unknown name is ambiguous", () => {
    expect(parseCsvLines("Código;Pueblo", "28001;Madrid capital")).toMatchObject({
      visits: [],
      ambiguousRows: [{ cause: "unconfirmedCode", candidateCodes: ["28001"] }],
    });
  });
});

describe("rows that are not visits", () => {
  test.each(["Total;1059", ";TOTAL: 3", "Subtotal Toledo;", "Provincia;Municipio"])("ignores %s", (line) => {
    expect(parseCsvLines("Provincia;Municipio", "Toledo;Toledo", line)).toMatchObject({
      visits: [{ municipalityCode: TOLEDO_CODE }],
      rejectedRows: [],
    });
  });

  test("Totalán is not a total", () => {
    expect(parseCodes("Totalán")).toEqual(["29092"]);
  });

  test("ignores Excel's separator line above a list", () => {
    expect(parseCsvLines("sep=;", "Toledo").rejectedRows).toEqual([]);
  });

  test("a name that ends in a colon is ambiguous", () => {
    expect(parseCsvLines("CUENCA:", "Uclés").ambiguousRows).toMatchObject([
      { cause: "possibleHeading", candidateCodes: [CUENCA_CODE] },
    ]);
  });

  test("a municipality above the header is ambiguous", () => {
    expect(parseCsvLines("Cuenca;2019", "Municipio;Fecha", "Toledo;2020").ambiguousRows).toMatchObject([
      { rowNumber: 1, date: "2019", cause: "possibleHeading", candidateCodes: [CUENCA_CODE] },
    ]);
  });

  test("La Población is not a header", () => {
    expect(parseCodes("Toledo", "La Población")).toEqual([TOLEDO_CODE, "31141"]);
  });
});

describe("checklists", () => {
  test.each([
    ["Visitado sí/no", "Sí.", "No"],
    ["Visitado S/N", "S", "N"],
    ["¿He estado?", "✅", "❌"],
    ["Estado", "Visitado", "No visitado"],
    ["Visto", "☑", "☐"],
    ["Nº de visitas", "120", "0"],
    ["Visitat", "sí", "no"],
  ])("reads the column %s with %s and %s", (label, yes, no) => {
    expect(parseCsvLines(`Municipio;${label}`, `Toledo;${yes}`, `Cuenca;${no}`)).toMatchObject({
      visits: [{ municipalityCode: TOLEDO_CODE }],
      rejectedRows: [{ cause: "notVisited" }],
    });
  });

  test("a row with a date and no tick is ambiguous", () => {
    expect(parseCsvLines("Municipio;Visitado;Fecha", "Toledo;;2020").ambiguousRows).toMatchObject([
      { date: "2020", cause: "dateWithoutTick", candidateCodes: [TOLEDO_CODE] },
    ]);
  });

  test("lists an unknown yes/no column apart from the other ignored ones", () => {
    expect(parseCsvLines("Municipio;Ruta;Km", "Toledo;sí;72", "Cuenca;no;9")).toMatchObject({
      booleanColumns: ["Ruta"],
      ignoredColumns: ["Km"],
    });
  });

  test("names a column without a label by its letter", () => {
    expect(parseCsvLines("Municipio;Fecha;", "Toledo;2020;Corpus").ignoredColumns).toEqual(["C"]);
  });
});

describe("dates in several columns", () => {
  test.each([
    ["3;4;2021", "2021-04-03"],
    [";abril;2021", "2021-04"],
    ["3;;2021", "2021"],
  ])("joins the day, month and year %s", (cells, date) => {
    expect(parseCsvLines("Municipio;Día;Mes;Año", `Toledo;${cells}`).visits).toMatchObject([{ date }]);
  });

  test("takes the year when the date is empty", () => {
    expect(parseCsvLines("Municipio;Fecha;Año", "Toledo;;2019").visits).toMatchObject([{ date: "2019" }]);
  });
});

test("keeps an unquoted inverted article with its name in a comma-separated file", () => {
  expect(parseCsvLines("Municipio,Nota", "Granada, La,Cava").visits).toMatchObject([
    { municipalityCode: "08094", note: "Cava" },
  ]);
});
