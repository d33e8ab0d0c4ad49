import { parseCsvLines } from "../../../test/helpers/parseCsvLines";
import { MAX_NOTE_LENGTH } from "../../visits/limits";

describe("cells", () => {
  test("restores the dropped leading zero of a code", () => {
    expect(parseCsvLines("Código", "1059").visits).toMatchObject([{ municipalityCode: "01059" }]);
  });

  test("matches a name with an inverted article", () => {
    expect(parseCsvLines("Municipio", "Coruña, A").visits).toMatchObject([{ municipalityCode: "15030" }]);
  });

  test("reads a numeric date day first", () => {
    expect(parseCsvLines("Municipio;Fecha", "Toledo;3/4/2021").visits).toMatchObject([{ date: "2021-04-03" }]);
  });

  test("keeps a year as a partial date", () => {
    expect(parseCsvLines("Municipio;Fecha", "Toledo;1998").visits).toMatchObject([{ date: "1998" }]);
  });

  test("keeps unquoted delimiters in a last note column", () => {
    expect(parseCsvLines("name,note", "Toledo,Lluvia, 3,5 km").visits).toMatchObject([{ note: "Lluvia, 3,5 km" }]);
  });

  test("lists the columns that it does not read", () => {
    expect(parseCsvLines("Municipio;Población;Con quién;", "Toledo;86070;Ana;").ignoredColumns).toEqual([
      "Población",
      "Con quién",
    ]);
  });
});

describe("a list without a header", () => {
  test.each(["Coruña, A", '"Coruña, A",,', "12. A Coruña", "- A Coruña", "15030"])("reads the line %s", (line) => {
    expect(parseCsvLines(line).visits).toMatchObject([{ municipalityCode: "15030" }]);
  });
});

describe("a checklist with a visited column", () => {
  test("imports only the ticked rows", () => {
    const { visits } = parseCsvLines("Municipio;Visitado", "Toledo;Sí", "Cuenca;", "Soria;FALSO", "Teruel;x");

    expect(visits.map((visit) => visit.municipalityCode)).toEqual(["45168", "44216"]);
  });

  test("takes a date in that column as the visit date", () => {
    expect(parseCsvLines("Municipio;Visitado", "Toledo;2019").visits).toMatchObject([{ date: "2019" }]);
  });
});

describe("ambiguous rows", () => {
  test("lists a shared name without a province and imports neither candidate", () => {
    expect(parseCsvLines("Municipio;Fecha;Nota", "Mieres;2020;Sidra")).toMatchObject({
      visits: [],
      ambiguousRows: [{ rowNumber: 2, date: "2020", note: "Sidra", candidateCodes: ["17105", "33037"] }],
    });
  });
});

describe("a repeated municipality", () => {
  test("keeps the earliest date", () => {
    const { visits } = parseCsvLines("Municipio;Fecha", "Toledo;2021", "Toledo;3/4/2019", "Toledo;");

    expect(visits).toMatchObject([{ date: "2019-04-03", rowNumbers: [2, 3, 4] }]);
  });

  test("prefers a full date to its own year", () => {
    const { visits } = parseCsvLines("Municipio;Fecha", "Toledo;2019", "Toledo;3/4/2019");

    expect(visits).toMatchObject([{ date: "2019-04-03" }]);
  });

  test("keeps each distinct note", () => {
    const { visits } = parseCsvLines("Municipio;Nota", "Toledo;Corpus", "Toledo;Mazapán", "Toledo;Corpus");

    expect(visits).toMatchObject([{ note: "Corpus\nMazapán" }]);
  });

  test("reports a note that does not fit after the earlier ones", () => {
    const { rejectedRows } = parseCsvLines("Municipio;Nota", `Toledo;${"a".repeat(MAX_NOTE_LENGTH)}`, "Toledo;Corpus");

    expect(rejectedRows).toMatchObject([{ rowNumber: 3, cause: "combinedNoteTooLong" }]);
  });
});

describe("rejected rows", () => {
  test.each([
    ["futureDate", "Municipio;Fecha", "Toledo;13/10/2026"],
    ["invalidDate", "Municipio;Fecha", "Toledo;verano"],
    ["noteTooLong", "Municipio;Nota", `Toledo;${"a".repeat(MAX_NOTE_LENGTH + 1)}`],
    ["unknownName", "Municipio", "Lisboa"],
    ["extraCells", "Municipio,Provincia", "Mieres,Asturias, Principado de"],
    ["notVisited", "Municipio;Visitado", "Toledo;no"],
    ["invalidVisited", "Municipio;Visitado", "Toledo;de paso"],
  ])("reports %s", (cause, header, row) => {
    expect(parseCsvLines(header, row)).toMatchObject({ visits: [], rejectedRows: [{ rowNumber: 2, cause }] });
  });

  test("numbers rows as a spreadsheet does", () => {
    const { rejectedRows } = parseCsvLines("Mis pueblos", "", "Municipio;Nota", 'Toledo;"Dos\nlíneas"', "", "Lisboa;");

    expect(rejectedRows).toMatchObject([{ rowNumber: 6 }]);
  });

  test("rejects only the row with a month-first date in a day-first file", () => {
    const { rejectedRows } = parseCsvLines("Municipio;Fecha", "Toledo;25/11/2022", "Cuenca;11/25/2022");

    expect(rejectedRows).toMatchObject([{ rowNumber: 3, cause: "invalidDate", dateCell: "11/25/2022" }]);
  });
});

describe("the order of day and month", () => {
  test.each([
    ["no date proves it", ["Cuenca;2019"]],
    ["the dates contradict each other", ["Cuenca;25/11/2022", "Soria;11/25/2022"]],
  ])("is reported as assumed when %s", (_, otherLines) => {
    const { assumedDayFirstRow } = parseCsvLines("Municipio;Fecha", "Toledo;4/3/2021", ...otherLines);

    expect(assumedDayFirstRow).toMatchObject({ rowNumber: 2, date: "2021-03-04" });
  });

  test("is not reported when a date proves it", () => {
    expect(parseCsvLines("Municipio;Fecha", "Toledo;4/3/2021", "Cuenca;25/11/2022").assumedDayFirstRow).toBeNull();
  });
});

describe("refused files", () => {
  test.each([
    ["empty", {}, [" ", ""]],
    ["noRows", {}, ["Municipio;Fecha", ";"]],
    ["noHeader", {}, ["Toledo;2021;Corpus", "Cuenca;2019;Ronda"]],
    ["notText", {}, ["PK\u0003\u0004\u0014\u0000\u0006\u0000"]],
    ["unbalancedQuote", { rowNumber: 2 }, ["Municipio;Nota", 'Toledo;"Corpus', "Cuenca;"]],
    ["monthFirstDates", { rowNumber: 3, value: "8/15/2019" }, ["name,date", "Toledo,4/3/2021", "Cuenca,8/15/2019"]],
  ])("throws %s", (reason, details, lines) => {
    expect(() => parseCsvLines(...lines)).toThrow(expect.objectContaining({ reason, details }));
  });
});
