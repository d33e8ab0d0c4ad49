import path from "node:path";
import { buildGeoJsonPolygons } from "../../dev/buildGeoJson";
import { readCsvFile } from "../../scripts/dataset/readCsvFile";
import { createMunicipalityLocator } from "../../src/geo/createMunicipalityLocator";
import { getTopology } from "../../src/geo/getTopology";
import { sourceDirectory } from "../helpers/loadFullSourceData";
import { isInsidePolygons } from "../helpers/naiveGeometry";
import { describeWithFullDataset, testDataset } from "../helpers/testDataset";

const LOCATION_CASES = readCsvFile(path.join(__dirname, "cases/locations.csv")).map((row) => ({
  description: row.description,
  coordinate: { latitude: Number(row.latitude), longitude: Number(row.longitude) },
  containingCode: row.containing_code || null,
  codeWithTolerance: row.code_with_coast_tolerance || null,
}));

describeWithFullDataset("the lookup", () => {
  const { findMunicipalityCode, findMunicipalityCodeWithTolerance } = createMunicipalityLocator(testDataset);
  const municipalities = testDataset.getMunicipalities();

  test("resolves every unit from its label point", () => {
    expect(municipalities.filter(({ code, labelPoint }) => findMunicipalityCode(labelPoint) !== code)).toEqual([]);
  });

  test("has every label point in its unit's largest polygon", () => {
    const mislabelledUnits = municipalities.filter(({ code, labelPoint }) => {
      const [largestPolygon] = getTopology(testDataset).getMunicipalityPolygons(code);
      return !isInsidePolygons(buildGeoJsonPolygons(testDataset, [largestPolygon]), labelPoint);
    });

    expect(mislabelledUnits).toEqual([]);
  });

  test("resolves 8,104 of the 8,105 capitals to their own municipality", () => {
    const capitals = readCsvFile(path.join(sourceDirectory, "municipalities.csv")).filter((row) => row.lat !== "");

    const mismatches = capitals.filter(
      (row) => findMunicipalityCode({ latitude: Number(row.lat), longitude: Number(row.lon) }) !== row.ine,
    );

    expect(capitals).toHaveLength(8105);
    expect(mismatches.map((row) => row.ine)).toEqual(["46152"]);
  });

  test.each(LOCATION_CASES)("$description is contained in $containingCode", ({ coordinate, containingCode }) => {
    expect(findMunicipalityCode(coordinate)).toBe(containingCode);
  });

  test.each(LOCATION_CASES)("$description is $codeWithTolerance with the coast tolerance", (locationCase) => {
    expect(findMunicipalityCodeWithTolerance(locationCase.coordinate)).toBe(locationCase.codeWithTolerance);
  });
});
