import Papa from "papaparse";
import { parseVisitsCsv } from "../../src/features/backup/parseVisitsCsv";
import { loadFullSourceData } from "../helpers/loadFullSourceData";
import { describeWithFullDataset, testDataset } from "../helpers/testDataset";

function importCodes(rows) {
  const { visits } = parseVisitsCsv(testDataset, new TextEncoder().encode(Papa.unparse(rows)));
  return visits.map((visit) => visit.municipalityCode);
}

function getProvinceName({ provinceCode }) {
  return testDataset.getProvince(provinceCode).name;
}

describeWithFullDataset("CSV import", () => {
  test("matches all 8,132 official names with their province", () => {
    const municipalities = loadFullSourceData().municipalities.filter(
      ({ code }) => !testDataset.getMunicipality(code).isTerritory,
    );

    const codes = importCodes(
      municipalities.map((unit) => ({ name: unit.officialName, province: getProvinceName(unit) })),
    );

    expect(codes).toHaveLength(8132);
    expect(codes).toEqual(municipalities.map(({ code }) => code));
  });

  test("matches every unit by the code and name that an export writes", () => {
    const rows = testDataset.getMunicipalities().map(({ code, name }) => ({ code, name }));

    expect(importCodes(rows)).toEqual(rows.map(({ code }) => code));
  });

  test.each([
    ["Vitoria", "Álava", "01059"],
    ["San Sebastián", "Guipúzcoa", "20069"],
    ["Gerona", "Gerona", "17079"],
    ["La Coruña", "Coruña, A", "15030"],
    ["Palma de Mallorca", "Baleares", "07040"],
    ["Palmas de Gran Canaria, Las", "Palmas, Las", "35016"],
  ])("matches the alternative name %s in %s", (name, province, expectedCode) => {
    expect(importCodes([{ name, province }])).toEqual([expectedCode]);
  });

  test.each([
    ["Álava/Araba", "01001"],
    ["Álava (Araba)", "01001"],
    ["01 Araba/Álava", "01001"],
    ["Euskadi", "01001"],
    ["Alacant-Alicante", "03002"],
    ["C. Valenciana", "03002"],
    ["Balears, Illes", "07001"],
    ["Castellón de la Plana", "12001"],
    ["Catalunya", "17001"],
    ["Logroño", "26001"],
    ["Asturias, Principado de", "33037"],
    ["S/C de Tenerife", "38001"],
    ["Santander", "39001"],
    ["Toledo (provincia)", "45001"],
  ])("accepts the province spelling %s", (province, code) => {
    expect(importCodes([{ name: testDataset.getMunicipality(code).name, province }])).toEqual([code]);
  });

  test.each([
    ["Moya", "Gran Canaria", "35013"],
    ["Mieres", "Cataluña", "17105"],
  ])("resolves %s by the island or community %s", (name, province, expectedCode) => {
    expect(importCodes([{ name, province }])).toEqual([expectedCode]);
  });
});
