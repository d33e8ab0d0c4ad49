import { isSample, partLoaders } from "../../generated";
import { createDataset } from "../geo/createDataset";

/** Returns the full dataset that the app bundles. Its large parts load on first use. */
export function loadBundledDataset() {
  return createDataset({ isSample, partLoaders });
}
