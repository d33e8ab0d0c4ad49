import { buildAsset } from "../../dev/samplePhotos/buildSampleAssets";
import { METRES_PER_DEGREE } from "../../src/geo/distance";
import { testDataset } from "./testDataset";

const MINUTE_MS = 60_000;

export const CUENCA_CODE = "16078";
export const TOLEDO_CODE = "45168";

export function buildAssetIn(municipalityCode, time = "2023-03-11T10:00Z", overrides) {
  return buildAsset(testDataset, { municipalityCode, time, ...overrides });
}

/** Returns assetCount assets on a line north across Castile, each one minute and stepKm from the previous one. */
export function buildRouteAssets({ assetCount, stepKm }) {
  return Array.from({ length: assetCount }, (_, index) => ({
    id: `ph://route-${index}`,
    creationTime: Date.parse("2023-09-02T09:00Z") + index * MINUTE_MS,
    location: { latitude: 41.1 + (index * stepKm * 1000) / METRES_PER_DEGREE, longitude: -4.5 },
  }));
}
