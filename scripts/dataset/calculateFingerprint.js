import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import { calculateSha256 } from "./calculateSha256";
import { PROJECT_DIRECTORY, TABLE_DIRECTORY } from "./directories";

/**
 * Returns a hash of everything that determines the dataset: entryPath with every module that it imports (the manifest
 * and its checksums included), the tables and the installed package versions.
 */
export async function calculateFingerprint(entryPath) {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minifyWhitespace: true,
    packages: "external",
    platform: "node",
    write: false,
  });
  const inputPaths = [
    ...readdirSync(TABLE_DIRECTORY).map((fileName) => path.join(TABLE_DIRECTORY, fileName)),
    path.join(PROJECT_DIRECTORY, "package-lock.json"),
  ];
  const inputContents = inputPaths.map((inputPath) => readFileSync(inputPath));
  return calculateSha256(Buffer.concat([outputFiles[0].contents, ...inputContents]));
}
