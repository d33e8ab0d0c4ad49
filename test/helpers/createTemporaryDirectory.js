import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directories = [];

afterEach(() => {
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true, force: true });
});

/** Returns an empty directory that is deleted after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "lindes-test-"));
  directories.push(directory);
  return directory;
}
