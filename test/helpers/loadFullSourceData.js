import { normalizeSourceData } from "../../scripts/dataset/buildParts";
import { PROJECT_DIRECTORY, resolveSourceDirectory } from "../../scripts/dataset/directories";
import { readFullSources } from "../../scripts/dataset/readFullSources";

export const sourceDirectory = resolveSourceDirectory(PROJECT_DIRECTORY, process.env);

/** Returns the source data that the part builders receive. Call it only inside describeWithFullDataset. */
export function loadFullSourceData() {
  return normalizeSourceData(readFullSources(sourceDirectory));
}
