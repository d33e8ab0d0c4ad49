import { createSquaresDataset, EAST_CODE, WEST_CODE } from "../../test/helpers/createSquaresDataset";
import { testDataset } from "../../test/helpers/testDataset";
import { buildSilhouettePath } from "./buildSilhouettePath";
import { getTopology } from "./getTopology";

function buildSquarePath(code) {
  const topology = getTopology(createSquaresDataset());
  return buildSilhouettePath(topology, topology.getMunicipalityPolygons(code), 100);
}

test("centres the largest polygon and omits a distant island", () => {
  expect(buildSquarePath(EAST_CODE)).toBe("M-50.0 50.0L50.0 50.0L50.0 -50.0L-50.0 -50.0Z");
});

test("keeps a hole", () => {
  expect(buildSquarePath(WEST_CODE)).toContain("M-10.0 10.0L-10.0 -10.0L10.0 -10.0L10.0 10.0Z");
});

test("keeps the four main Balearic islands", () => {
  const topology = getTopology(testDataset);

  const path = buildSilhouettePath(topology, topology.getProvincePolygons("07"), 100);

  expect(path.match(/M/g)).toHaveLength(4);
});
