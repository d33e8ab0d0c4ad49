import { testDataset } from "../../../../test/helpers/testDataset";
import { createMunicipalityMatcher } from "./createMunicipalityMatcher";

function matchCells(cells) {
  return createMunicipalityMatcher(testDataset)({ code: "", name: "", province: "", ...cells });
}

test.each(["01059", "1059", "1.059", "1059.0", "'01059", '="01059"', "01059000000"])("reads the code %s", (code) => {
  expect(matchCells({ code })).toEqual({ municipalityCode: "01059" });
});

test.each(["A Coruña", "Coruña, A", "Coruña (A)", "A CORUNA", "Coruña", "A\u00a0Corun\u0303a"])(
  "matches the name %s",
  (name) => {
    expect(matchCells({ name })).toEqual({ municipalityCode: "15030" });
  },
);

test("matches one half of a bilingual name", () => {
  expect(matchCells({ name: "Elche" })).toEqual({ municipalityCode: "03065" });
});

test("an official name wins over another name without its article", () => {
  expect(matchCells({ name: "Granada" })).toEqual({ municipalityCode: "18087" });
});

test.each(["Asturias", "ASTURIAS", "33"])("the province %s resolves a shared name", (province) => {
  expect(matchCells({ name: "Mieres", province })).toEqual({ municipalityCode: "33037" });
});

test.each(["Mieres (Asturias)", "Mieres, Asturias", "Mieres - Asturias"])("reads the province in %s", (name) => {
  expect(matchCells({ name })).toEqual({ municipalityCode: "33037" });
});

test("a name outside the stated province is a candidate, not a match", () => {
  expect(matchCells({ name: "Guadalajara", province: "Jalisco" })).toEqual({
    cause: "provinceMismatch",
    candidateCodes: ["19130"],
  });
});

test("a code and a name of different municipalities are both candidates", () => {
  expect(matchCells({ code: "45001", name: "Toledo" })).toEqual({
    cause: "codeMismatch",
    candidateCodes: ["45001", "45168"],
  });
});

test("the name decides when the code is not an INE code", () => {
  expect(matchCells({ code: "17", name: "Toledo" })).toEqual({ municipalityCode: "45168" });
});

test.each([
  [{ code: "99999" }, "unknownCode"],
  [{ name: "Lisboa" }, "unknownName"],
  [{ name: "constructor" }, "unknownName"],
  [{ province: "Toledo" }, "missingName"],
])("finds no candidate for %j", (cells, cause) => {
  expect(matchCells(cells)).toEqual({ cause });
});
