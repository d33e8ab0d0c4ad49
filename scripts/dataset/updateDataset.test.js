import fs from "node:fs";
import path from "node:path";
import { createTemporaryDirectory } from "../../test/helpers/createTemporaryDirectory";
import { calculateSha256 } from "./calculateSha256";
import { updateDataset } from "./updateDataset";

const SOURCE_CONTENT = "{}";

let options;

beforeEach(() => {
  options = {
    variant: "auto",
    projectDirectory: createTemporaryDirectory(),
    fingerprint: "first",
    sources: {
      manifest: [{ fileName: "boundaries.json", sha256: calculateSha256(SOURCE_CONTENT) }],
      sourceDirectory: createTemporaryDirectory(),
      isOffline: true,
    },
    buildFullParts: jest.fn(() => ({ catalog: "full" })),
    buildSampleParts: jest.fn(() => ({ catalog: "sample" })),
    log: jest.fn(),
  };
});

function writeSource(content = SOURCE_CONTENT) {
  fs.writeFileSync(path.join(options.sources.sourceDirectory, "boundaries.json"), content);
}

function readVariant(outputPath) {
  const indexPath = path.join(options.projectDirectory, outputPath, "index.js");
  if (!fs.existsSync(indexPath)) return null;
  return fs.readFileSync(indexPath, "utf8").includes("isSample = true") ? "sample" : "full";
}

function readVariants() {
  return { production: readVariant("generated"), dev: readVariant("dev/generated") };
}

describe("with the sources", () => {
  beforeEach(() => writeSource());

  test("writes the full dataset to both outputs", async () => {
    await updateDataset(options);

    expect(readVariants()).toEqual({ production: "full", dev: "full" });
  });

  test("does not rebuild current outputs", async () => {
    await updateDataset(options);
    await updateDataset(options);

    expect(options.buildFullParts).toHaveBeenCalledTimes(1);
  });

  test("rebuilds when the fingerprint changes", async () => {
    await updateDataset(options);
    await updateDataset({ ...options, fingerprint: "second" });

    expect(options.buildFullParts).toHaveBeenCalledTimes(2);
  });

  test("the sample variant leaves the production output alone", async () => {
    await updateDataset(options);
    await updateDataset({ ...options, variant: "sample" });

    expect(readVariants()).toEqual({ production: "full", dev: "sample" });
  });
});

describe("without the sources", () => {
  test("writes the sample to the dev output only", async () => {
    await updateDataset(options);

    expect(readVariants()).toEqual({ production: null, dev: "sample" });
  });

  test("logs that the sample is in use", async () => {
    await updateDataset(options);

    expect(options.log).toHaveBeenLastCalledWith(expect.stringContaining("SAMPLE dataset"));
  });

  test("does not rebuild a current sample", async () => {
    await updateDataset(options);
    await updateDataset(options);

    expect(options.buildSampleParts).toHaveBeenCalledTimes(1);
  });

  test("replaces the sample once the sources appear", async () => {
    await updateDataset(options);
    writeSource();

    await updateDataset(options);

    expect(readVariants()).toEqual({ production: "full", dev: "full" });
  });

  test("the full variant fails and names the missing file", async () => {
    await expect(updateDataset({ ...options, variant: "full" })).rejects.toThrow("boundaries.json is missing");
  });
});

test("a wrong checksum fails without writing any output", async () => {
  writeSource("corrupt");

  await expect(updateDataset(options)).rejects.toThrow("Wrong SHA-256 for boundaries.json");

  expect(fs.readdirSync(options.projectDirectory)).toEqual([]);
});
