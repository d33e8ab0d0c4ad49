import { createDataset } from "../src/geo/createDataset";
import { isSample, partLoaders } from "./generated";

/** Returns the full dataset if its sources were available to "npm run dataset", and the sample otherwise. */
export function loadDevDataset() {
  return createDataset({ isSample, partLoaders });
}
