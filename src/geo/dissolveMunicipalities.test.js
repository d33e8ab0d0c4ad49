import { buildGeoJsonPolygons } from "../../dev/buildGeoJson";
import { createSeededRandom } from "../../dev/createSeededRandom";
import { createSquaresDataset, EAST_CODE, ENCLAVE_CODE, WEST_CODE } from "../../test/helpers/createSquaresDataset";
import { isInsidePolygons, pickCoordinateInBbox } from "../../test/helpers/naiveGeometry";
import { testDataset } from "../../test/helpers/testDataset";
import { dissolveMunicipalities } from "./dissolveMunicipalities";
import { getTopology } from "./getTopology";

const BURGOS_CODE = "09";

function getDissolvedAreas(codes) {
  const dataset = createSquaresDataset();
  const getRoundedArea = (ring) => Number(getTopology(dataset).getRingArea(ring).toFixed(6));
  return dissolveMunicipalities(dataset, codes).map((polygon) => polygon.map(getRoundedArea));
}

test("returns no polygon for no codes", () => {
  expect(getDissolvedAreas([])).toEqual([]);
});

test("joins neighbours into one polygon that keeps their hole, ahead of a smaller island", () => {
  expect(getDissolvedAreas([EAST_CODE, WEST_CODE])).toEqual([[2, -0.04], [0.04]]);
});

test("closes a hole when its enclave is included", () => {
  expect(getDissolvedAreas([WEST_CODE, ENCLAVE_CODE])).toEqual([[1]]);
});

test.each([0.2, 0.5, 0.9])("covers the same points as its members for a seeded %p of Burgos", (fraction) => {
  const getRandom = createSeededRandom(2);
  const municipalities = testDataset.getProvinceMunicipalities(BURGOS_CODE);
  const codes = municipalities.filter(() => getRandom() < fraction).map(({ code }) => code);
  const members = buildGeoJsonPolygons(testDataset, codes.flatMap(getTopology(testDataset).getMunicipalityPolygons));
  const coordinates = municipalities.flatMap(({ bbox, labelPoint }) => [
    labelPoint,
    pickCoordinateInBbox(bbox, getRandom),
  ]);

  const union = buildGeoJsonPolygons(testDataset, dissolveMunicipalities(testDataset, codes));

  const mismatches = coordinates.filter((point) => isInsidePolygons(union, point) !== isInsidePolygons(members, point));
  expect(mismatches).toEqual([]);
});
