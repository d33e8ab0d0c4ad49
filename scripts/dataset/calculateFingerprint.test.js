import { writeFileSync } from "node:fs";
import path from "node:path";
import { createTemporaryDirectory } from "../../test/helpers/createTemporaryDirectory";
import { calculateFingerprint } from "./calculateFingerprint";

async function hasFingerprintChanged(editedFileName) {
  const directory = createTemporaryDirectory();
  const entryPath = path.join(directory, "entry.js");
  writeFileSync(entryPath, 'import("./builder").then(console.log);');
  writeFileSync(path.join(directory, "builder.js"), "export const tolerance = 1;");
  const fingerprint = await calculateFingerprint(entryPath);

  writeFileSync(path.join(directory, editedFileName), "export const tolerance = 2;");

  return (await calculateFingerprint(entryPath)) !== fingerprint;
}

test("changes when an imported module changes", async () => {
  expect(await hasFingerprintChanged("builder.js")).toBe(true);
});

test("ignores a module that the entry does not import", async () => {
  expect(await hasFingerprintChanged("unrelated.js")).toBe(false);
});
