import { mkdirSync } from "node:fs";
import path from "node:path";
import { createTemporaryDirectory } from "../../test/helpers/createTemporaryDirectory";
import { resolveSourceDirectory, SIBLING_SOURCE_PATH } from "./directories";

let projectDirectory;
let siblingDirectory;

beforeEach(() => {
  projectDirectory = path.join(createTemporaryDirectory(), "project");
  siblingDirectory = path.join(projectDirectory, SIBLING_SOURCE_PATH);
});

test("LINDES_SOURCE_DIRECTORY takes precedence", () => {
  mkdirSync(siblingDirectory, { recursive: true });

  expect(resolveSourceDirectory(projectDirectory, { LINDES_SOURCE_DIRECTORY: "/data" })).toBe("/data");
});

test("the sibling directory is used when it exists", () => {
  mkdirSync(siblingDirectory, { recursive: true });

  expect(resolveSourceDirectory(projectDirectory, {})).toBe(siblingDirectory);
});

test("the cache directory is the default", () => {
  expect(resolveSourceDirectory(projectDirectory, {})).toBe(path.join(projectDirectory, ".cache/sources"));
});
