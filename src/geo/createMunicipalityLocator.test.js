import { buildGeoJson } from "../../dev/buildGeoJson";
import { createSeededRandom } from "../../dev/createSeededRandom";
import { createSquaresDataset, EAST_CODE, ENCLAVE_CODE, WEST_CODE } from "../../test/helpers/createSquaresDataset";
import { isInsidePolygons, pickCoordinateInBbox } from "../../test/helpers/naiveGeometry";
import { testDataset } from "../../test/helpers/testDataset";
import { createMunicipalityLocator } from "./createMunicipalityLocator";
import { METRES_PER_DEGREE } from "./distance";

describe("findMunicipalityCode", () => {
  const { findMunicipalityCode } = createMunicipalityLocator(createSquaresDataset());

  test.each([
    ["an interior point", 0.2, 0.2, WEST_CODE],
    ["a point in a hole", 0.5, 0.5, ENCLAVE_CODE],
    ["a point on an island", 9.1, 0.1, EAST_CODE],
    ["a point inside a bbox but at sea", 5, 0.1, null],
    ["a point whose ray passes through a vertex", 1.5, 0.5, EAST_CODE],
    ["a point whose ray runs along an edge", 0.2, 0.4, WEST_CODE],
    ["a point on the coast", 2, 0.25, EAST_CODE],
  ])("resolves %s", (_description, longitude, latitude, expectedCode) => {
    expect(findMunicipalityCode({ latitude, longitude })).toBe(expectedCode);
  });

  test.each([
    ["vertical border", 1, 0.3],
    ["horizontal border", 0.5, 0.4],
    ["vertex", 0.4, 0.4],
  ])("gives a point on a shared %s to the lower code", (_description, longitude, latitude) => {
    expect(findMunicipalityCode({ latitude, longitude })).toBe(WEST_CODE);
  });
});

describe("findMunicipalityCodeWithTolerance", () => {
  const locator = createMunicipalityLocator(createSquaresDataset({ landBorderCodes: [EAST_CODE] }));
  const findCodeToSouth = (longitude, distance) =>
    locator.findMunicipalityCodeWithTolerance({ latitude: -distance / METRES_PER_DEGREE, longitude });

  test("accepts a point 249 m offshore", () => {
    expect(findCodeToSouth(0.5, 249)).toBe(WEST_CODE);
  });

  test("rejects a point 251 m offshore", () => {
    expect(findCodeToSouth(0.5, 251)).toBeNull();
  });

  test("rejects a point whose nearest municipality has a land border, although another is in range", () => {
    expect(findCodeToSouth(1.001, 50)).toBeNull();
  });

  test("accepts a point inside a municipality with a land border", () => {
    expect(findCodeToSouth(1.5, -50)).toBe(EAST_CODE);
  });

  test.each([NaN, Infinity, null, undefined, "0.2", 360.2])("returns null for the longitude %p", (longitude) => {
    expect(locator.findMunicipalityCodeWithTolerance({ latitude: 0.2, longitude })).toBeNull();
  });
});

describe("against a scan of every polygon", () => {
  const { features } = buildGeoJson(testDataset);
  const { findMunicipalityCode } = createMunicipalityLocator(testDataset);

  function findCodeByScan(coordinate) {
    return features.find(({ geometry }) => isInsidePolygons(geometry.coordinates, coordinate))?.properties.code ?? null;
  }

  test.each([
    ["2 m", 0.00002],
    ["200 m", 0.002],
    ["20 km", 0.2],
  ])("agrees on seeded points within %s of a border vertex", (_description, radius) => {
    const getRandom = createSeededRandom(1);
    const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
    const coordinates = Array.from({ length: 250 }, () => {
      const [x, y] = pickItem(pickItem(features).geometry.coordinates.flat(2));
      return pickCoordinateInBbox([x - radius, y - radius, x + radius, y + radius], getRandom);
    });

    expect(coordinates.map(findMunicipalityCode)).toEqual(coordinates.map(findCodeByScan));
  });
});
