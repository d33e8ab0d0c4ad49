import { buildTopologyParts } from "../../scripts/dataset/buildTopologyParts";
import { createDatasetFromParts } from "./createDatasetFromParts";

export const WEST_CODE = "01001";
export const EAST_CODE = "01002";
export const ENCLAVE_CODE = "01003";

function parseArc(text) {
  return text.split(", ").map((point) => point.split(" ").map(Number));
}

const ARCS = [
  "1 0, 1 1",
  "1 1, 0 1, 0 0, 1 0",
  "1 0, 2 0, 2 0.5, 2 1, 1 1",
  "0.4 0.4, 0.6 0.4, 0.6 0.6, 0.4 0.6, 0.4 0.4",
  "9 0, 9.2 0, 9.2 0.2, 9 0.2, 9 0",
].map(parseArc);

// The winding is mixed and the island comes first, as they may in a source file.
const MUNICIPALITIES = [
  { code: WEST_CODE, polygons: [[[0, 1], [3]]] },
  { code: EAST_CODE, polygons: [[[4]], [[0, ~2]]] },
  { code: ENCLAVE_CODE, polygons: [[[3]]] },
];

/**
 * Returns a dataset with geometry only, between latitudes 0 and 1. WEST_CODE spans longitudes 0 to 1 and surrounds
 * ENCLAVE_CODE. EAST_CODE spans 1 to 2 and has an island at 9.
 */
export function createSquaresDataset({ landBorderCodes = [] } = {}) {
  return createDatasetFromParts({
    ...buildTopologyParts({ arcs: ARCS, municipalities: MUNICIPALITIES }),
    hierarchy: { codes: MUNICIPALITIES.map(({ code }) => code), provinces: [] },
    landBorderCodes,
  });
}
