import path from "node:path";
import { isOutputCurrent, writeDatasetOutput } from "./datasetOutput";
import { ensureSources, MissingSourceError } from "./ensureSources";

const PRODUCTION_OUTPUT_PATH = "generated";
const DEV_OUTPUT_PATH = "dev/generated";

async function updateFullDataset({ projectDirectory, fingerprint, sources, buildFullParts, log }) {
  const staleDirectories = [PRODUCTION_OUTPUT_PATH, DEV_OUTPUT_PATH]
    .map((outputPath) => path.join(projectDirectory, outputPath))
    .filter((outputDirectory) => !isOutputCurrent(outputDirectory, fingerprint));

  if (staleDirectories.length > 0) {
    await ensureSources({ ...sources, log });
    log(`Building the full dataset from ${sources.sourceDirectory}`);
    const parts = await buildFullParts(sources.sourceDirectory);
    for (const outputDirectory of staleDirectories) {
      writeDatasetOutput(outputDirectory, { fingerprint, isSample: false, parts });
    }
  }
  log("The full dataset is up to date.");
}

async function updateSampleDataset({ projectDirectory, fingerprint, buildSampleParts, log }) {
  const outputDirectory = path.join(projectDirectory, DEV_OUTPUT_PATH);
  // The suffix keeps the sample stale for updateFullDataset, which replaces it once the sources are available.
  const sampleFingerprint = `${fingerprint}-sample`;
  if (!isOutputCurrent(outputDirectory, sampleFingerprint)) {
    const parts = await buildSampleParts();
    writeDatasetOutput(outputDirectory, { fingerprint: sampleFingerprint, isSample: true, parts });
  }
  log("Development and tests use the SAMPLE dataset: coarse boundaries and few places. It cannot be released.");
}

/**
 * Rebuilds the outputs under options.projectDirectory that are missing or stale. options.variant is "full", "sample",
 * or "auto", which falls back to the sample when a source file cannot be obtained.
 */
export async function updateDataset(options) {
  if (options.variant === "sample") return updateSampleDataset(options);
  try {
    return await updateFullDataset(options);
  } catch (error) {
    if (options.variant === "full" || !(error instanceof MissingSourceError)) throw error;
    options.log(error.message);
    return updateSampleDataset(options);
  }
}
