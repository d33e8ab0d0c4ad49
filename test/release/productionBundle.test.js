import { devDependencies } from "../../package.json";
import { exportIosBundle } from "../../scripts/ios/exportIosBundle";

const EXPORT_TIMEOUT_MS = 900_000;

let modulePaths;

beforeAll(() => {
  modulePaths = exportIosBundle().modules.map(({ path }) => path);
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
