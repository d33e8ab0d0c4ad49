import { createDataset } from "../../src/geo/createDataset";

/** Wraps parts that a test built in memory. */
export function createDatasetFromParts(parts) {
  const partLoaders = Object.fromEntries(Object.entries(parts).map(([partName, value]) => [partName, () => value]));
  return createDataset({ isSample: true, partLoaders });
}
