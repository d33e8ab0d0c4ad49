import { buildGeoJsonPolygons } from "../../dev/buildGeoJson";
import { createSeededRandom } from "../../dev/createSeededRandom";
import { createSquaresDataset, EAST_CODE, ENCLAVE_CODE, WEST_CODE } from "../../test/helpers/createSquaresDataset";
import { pickCoordinateInBbox, sampleBorderDistance } from "../../test/helpers/naiveGeometry";
import { testDataset } from "../../test/helpers/testDataset";
import { METRES_PER_DEGREE } from "./distance";
import { findNearestMunicipalities } from "./findNearestMunicipalities";
import { getTopology } from "./getTopology";

const ORIGIN = { latitude: 0.5, longitude: -0.1 };

function findCodes(options) {
  return findNearestMunicipalities(createSquaresDataset(), ORIGIN, options).map(({ code }) => code);
}

test("returns maxCount municipalities, nearest first", () => {
  expect(findCodes({ maxCount: 2 })).toEqual([WEST_CODE, ENCLAVE_CODE]);
});

test("omits municipalities beyond maxDistance", () => {
  expect(findCodes({ maxCount: 5, maxDistance: 20_000 })).toEqual([WEST_CODE]);
});

test("omits municipalities that isIncluded rejects", () => {
  expect(findCodes({ maxCount: 5, isIncluded: (code) => code === EAST_CODE })).toEqual([EAST_CODE]);
});

test("measures to the nearest point of a segment, not to a vertex", () => {
  const [{ distance }] = findNearestMunicipalities(createSquaresDataset(), ORIGIN, { maxCount: 1 });

  expect(distance).toBeCloseTo(0.1 * METRES_PER_DEGREE, -1);
});

test.each([1, 2, 3, 4, 5])("agrees with sampling every border of Álava from seeded point %i", (seed) => {
  const origin = pickCoordinateInBbox([-3.6, 42.2, -2, 43.4], createSeededRandom(seed));
  const codes = testDataset.getProvinceMunicipalities("01").map(({ code }) => code);
  const expectedMatches = codes
    .map((code) => {
      const polygons = buildGeoJsonPolygons(testDataset, getTopology(testDataset).getMunicipalityPolygons(code));
      return { code, distance: sampleBorderDistance(polygons, origin, 50) };
    })
    .sort((first, second) => first.distance - second.distance)
    .slice(0, 5);

  const matches = findNearestMunicipalities(testDataset, origin, {
    maxCount: 5,
    isIncluded: (code) => codes.includes(code),
  });

  // Distances are compared because two neighbours tie when the nearest point is on their shared border.
  expect(matches.map(({ distance }) => distance)).toEqual(
    expectedMatches.map(({ distance }) => expect.closeTo(distance, -1)),
  );
});
