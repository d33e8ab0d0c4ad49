import { testDataset } from "../../test/helpers/testDataset";
import { createDataset } from "./createDataset";

function createDatasetWithPart(loadCatalog) {
  return createDataset({ partLoaders: { hierarchy: () => ({ codes: [], provinces: [] }), catalog: loadCatalog } });
}

test("does not load a part before its first use", () => {
  const loadCatalog = jest.fn();

  createDatasetWithPart(loadCatalog);

  expect(loadCatalog).not.toHaveBeenCalled();
});

test("loads a part once", () => {
  const dataset = createDatasetWithPart(() => ({}));

  expect(dataset.loadPart("catalog")).toBe(dataset.loadPart("catalog"));
});

test("loadPart names an unknown part", () => {
  expect(() => testDataset.loadPart("rivers")).toThrow('"rivers"');
});

test("getMunicipality returns the record of a code with a leading zero", () => {
  expect(testDataset.getMunicipality("05019")).toMatchObject({ name: "Ávila", provinceCode: "05", isTerritory: false });
});

test.each(["99999", "5019", "constructor", undefined])("getMunicipality(%p) is undefined", (code) => {
  expect(testDataset.getMunicipality(code)).toBeUndefined();
});

test("getProvinceMunicipalities sorts by name and ignores a leading article", () => {
  const names = testDataset.getProvinceMunicipalities("28").map(({ name }) => name);

  expect(names.slice(0, 4)).toEqual(["La Acebeda", "Ajalvir", "Alameda del Valle", "El Álamo"]);
});
