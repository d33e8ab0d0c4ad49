import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { createTemporaryDirectory } from "../../test/helpers/createTemporaryDirectory";
import { isOutputCurrent, writeDatasetOutput } from "./datasetOutput";

const FIRST_OUTPUT = { fingerprint: "first", isSample: false, parts: { catalog: [1], arcs: [1] } };
const SECOND_OUTPUT = { fingerprint: "second", isSample: false, parts: { catalog: [2], arcs: [2] } };

let outputDirectory;

beforeEach(() => {
  outputDirectory = path.join(createTemporaryDirectory(), "generated");
  writeDatasetOutput(outputDirectory, FIRST_OUTPUT);
});

afterEach(() => jest.restoreAllMocks());

function loadParts({ partLoaders } = require(outputDirectory)) {
  return { catalog: partLoaders.catalog(), arcs: partLoaders.arcs() };
}

function getPartPaths() {
  const fileNames = fs.readdirSync(outputDirectory).filter((fileName) => fileName.endsWith(".json"));
  return fileNames.map((fileName) => path.join(outputDirectory, fileName));
}

function failSecondCall(methodName) {
  const originalMethod = fs[methodName];
  jest
    .spyOn(fs, methodName)
    .mockImplementationOnce(originalMethod)
    .mockImplementationOnce(() => {
      throw new Error("interrupted");
    });
}

/** Writes to outputDirectory from a process that receives SIGKILL while it stages its second part. */
function runKilledBuild() {
  const script = `
    const { writeDatasetOutput } = require("jiti").createJiti(${JSON.stringify(__filename)})("./datasetOutput");
    const arcs = { toJSON: () => process.kill(process.pid, "SIGKILL") };
    writeDatasetOutput(${JSON.stringify(outputDirectory)}, { parts: { catalog: [3], arcs } });`;
  expect(spawnSync(process.execPath, ["--eval", script], { cwd: __dirname }).signal).toBe("SIGKILL");
}

test("the index module loads the parts of the latest build", () => {
  writeDatasetOutput(outputDirectory, SECOND_OUTPUT);

  expect(loadParts()).toEqual(SECOND_OUTPUT.parts);
});

test("a reader of the previous index module still loads the previous parts", () => {
  const previousIndexModule = require(outputDirectory);

  writeDatasetOutput(outputDirectory, SECOND_OUTPUT);

  expect(loadParts(previousIndexModule)).toEqual(FIRST_OUTPUT.parts);
});

test.each(["writeFileSync", "renameSync"])("an interruption in %s leaves the previous dataset whole", (methodName) => {
  failSecondCall(methodName);

  expect(() => writeDatasetOutput(outputDirectory, SECOND_OUTPUT)).toThrow("interrupted");

  expect(loadParts()).toEqual(FIRST_OUTPUT.parts);
});

test("an interrupted first build leaves no directory", () => {
  const projectDirectory = createTemporaryDirectory();
  failSecondCall("writeFileSync");

  expect(() => writeDatasetOutput(path.join(projectDirectory, "generated"), FIRST_OUTPUT)).toThrow("interrupted");

  expect(fs.readdirSync(projectDirectory)).toEqual([]);
});

test("a build deletes the staging directory of a killed build", () => {
  runKilledBuild();

  writeDatasetOutput(outputDirectory, SECOND_OUTPUT);

  expect(fs.readdirSync(path.dirname(outputDirectory))).toEqual(["generated"]);
});

test("a build keeps the staging directory of a running build", () => {
  const stagingDirectory = `${outputDirectory}-staging-${process.ppid}`;
  fs.mkdirSync(stagingDirectory);

  writeDatasetOutput(outputDirectory, SECOND_OUTPUT);

  expect(fs.existsSync(stagingDirectory)).toBe(true);
});

test("a build deletes expired parts", () => {
  const previousPaths = getPartPaths();
  for (const partPath of previousPaths) fs.utimesSync(partPath, 0, 0);

  writeDatasetOutput(outputDirectory, SECOND_OUTPUT);

  expect(previousPaths.filter(fs.existsSync)).toEqual([]);
});

test("an output with a deleted part is not current", () => {
  fs.rmSync(getPartPaths()[0]);

  expect(isOutputCurrent(outputDirectory, FIRST_OUTPUT.fingerprint)).toBe(false);
});
