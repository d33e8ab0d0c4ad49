import { parseArgs } from "node:util";
import { calculateFingerprint } from "./calculateFingerprint";
import { PROJECT_DIRECTORY, resolveSourceDirectory } from "./directories";
import manifest from "./manifest.json";
import { updateDataset } from "./updateDataset";

// The builders are imported on demand, so that a run with nothing to rebuild does not load them.
async function buildFullParts(sourceDirectory) {
  const { buildParts } = await import("./buildParts");
  const { readFullSources } = await import("./readFullSources");
  return buildParts(readFullSources(sourceDirectory));
}

async function buildSampleParts() {
  const { buildParts } = await import("./buildParts");
  const { readSampleSources } = await import("../../dev/sampleDataset/readSampleSources");
  return buildParts(readSampleSources());
}

function parseVariant() {
  const { values } = parseArgs({ options: { "require-full": { type: "boolean" }, sample: { type: "boolean" } } });
  if (values["require-full"] && values.sample) throw new Error("--require-full and --sample exclude each other.");
  if (values["require-full"]) return "full";
  return values.sample ? "sample" : "auto";
}

async function buildDataset() {
  await updateDataset({
    variant: parseVariant(),
    projectDirectory: PROJECT_DIRECTORY,
    fingerprint: await calculateFingerprint(__filename),
    sources: {
      manifest,
      sourceDirectory: resolveSourceDirectory(PROJECT_DIRECTORY, process.env),
      isOffline: process.env.LINDES_OFFLINE === "1",
    },
    buildFullParts,
    buildSampleParts,
    log: console.log,
  });
}

buildDataset().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
