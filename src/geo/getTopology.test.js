import { createSeededRandom } from "../../dev/createSeededRandom";
import { createSquaresDataset, EAST_CODE, WEST_CODE } from "../../test/helpers/createSquaresDataset";
import { pickCoordinateInBbox } from "../../test/helpers/naiveGeometry";
import { testDataset } from "../../test/helpers/testDataset";
import { NO_OWNER } from "./arcs";
import { doBboxesIntersect } from "./bbox";
import { DETAIL_LEVELS, FULL_DETAIL_LEVEL, getDetailLevel } from "./detailLevels";
import { getTopology } from "./getTopology";

describe("on the squares dataset", () => {
  const topology = getTopology(createSquaresDataset());
  const [[eastRing]] = topology.getMunicipalityPolygons(EAST_CODE);

  test("getRingCoordinates lists each vertex once, counterclockwise", () => {
    expect(topology.getRingCoordinates(eastRing, FULL_DETAIL_LEVEL)).toEqual([1, 0, 2, 0, 2, 0.5, 2, 1, 1, 1]);
  });

  test("a coarser level drops a collinear vertex", () => {
    expect(topology.getRingCoordinates(eastRing, 1)).toEqual([1, 0, 2, 0, 2, 1, 1, 1]);
  });

  test("getRingBbox covers all arcs of the ring", () => {
    expect(topology.getRingBbox(eastRing)).toEqual([1, 0, 2, 1]);
  });

  test("getRingArea is negative for a hole", () => {
    const [[, hole]] = topology.getMunicipalityPolygons(WEST_CODE);

    expect(topology.getRingArea(hole)).toBeCloseTo(-0.04);
  });

  test("getArcOwners gives two owners to a shared border and one to a coast", () => {
    expect(topology.getArcOwners().slice(0, 4)).toEqual([0, 1, 0, NO_OWNER]);
  });

  test("getMunicipalityPolygons names an unknown code", () => {
    expect(() => topology.getMunicipalityPolygons("99999")).toThrow('"99999"');
  });
});

describe("on the built dataset", () => {
  const topology = getTopology(testDataset);
  const arcIndices = Array.from({ length: 500 }, (_, index) => Math.floor((index * topology.arcCount) / 500));
  const getArcs = (level) => arcIndices.map((arcIndex) => topology.getArcCoordinates(arcIndex, level));
  const getEndPoints = (coordinates) => [coordinates.slice(0, 2), coordinates.slice(-2)];

  test.each(DETAIL_LEVELS.map((_, level) => level).slice(1))("level %i keeps the end points of arcs", (level) => {
    expect(getArcs(level).map(getEndPoints)).toEqual(getArcs(FULL_DETAIL_LEVEL).map(getEndPoints));
  });

  test.each([1, 2, 3])("findMunicipalityCodes agrees with a scan of every bbox for seeded box %i", (seed) => {
    const { latitude, longitude } = pickCoordinateInBbox([-6, 38, -1, 42], createSeededRandom(seed));
    const bbox = [longitude, latitude, longitude + 0.7, latitude + 0.5];
    const expected = testDataset
      .getMunicipalities()
      .filter((municipality) => doBboxesIntersect(municipality.bbox, bbox));

    expect(topology.findMunicipalityCodes(bbox)).toEqual(expected.map(({ code }) => code));
  });
});

test.each([
  [0, FULL_DETAIL_LEVEL],
  [DETAIL_LEVELS[2].tolerance * 0.99, 1],
  [DETAIL_LEVELS[2].tolerance, 2],
  [1, DETAIL_LEVELS.length - 1],
])("getDetailLevel(%p) is %i", (maxErrorDegrees, expectedLevel) => {
  expect(getDetailLevel(maxErrorDegrees)).toBe(expectedLevel);
});
