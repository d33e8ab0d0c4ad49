import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { devDependencies } from "../../package.json";
import { runExpo } from "../../scripts/runExpo";

const EXPORT_TIMEOUT_MS = 900_000;

let modulePaths;

beforeAll(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "lindes-export-"));
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeFlags = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  runExpo(["export", "--platform", "ios", "--source-maps", "--output-dir", outputDirectory, ...bytecodeFlags]);
  const sourceMapPath = readdirSync(outputDirectory, { recursive: true }).find((name) => name.endsWith(".map"));
  modulePaths = JSON.parse(readFileSync(path.join(outputDirectory, sourceMapPath), "utf8")).sources;
  rmSync(outputDirectory, { recursive: true });
}, EXPORT_TIMEOUT_MS);

test("the iOS bundle contains the native services and the full dataset", () => {
  expect(modulePaths).toEqual(expect.arrayContaining(["/src/services/createNativeServices.js", "/generated/index.js"]));
});

test("the iOS bundle contains no module from dev/, test/ or scripts/", () => {
  expect(modulePaths.filter((modulePath) => /^\/(dev|test|scripts)\//.test(modulePath))).toEqual([]);
});

test("the iOS bundle contains no development dependency", () => {
  const bundledNames = Object.keys(devDependencies).filter((name) =>
    modulePaths.some((modulePath) => modulePath.startsWith(`/node_modules/${name}/`)),
  );

  expect(bundledNames).toEqual([]);
});
