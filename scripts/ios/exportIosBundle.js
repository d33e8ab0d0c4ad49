import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runExpo } from "../runExpo";

/** Exports the production entry point. Returns the `bundle` bytes, `assetByteCount` and `modules` ({ path, source }). */
export function exportIosBundle() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "lindes-export-"));
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeFlags = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  try {
    runExpo(["export", "--platform", "ios", "--source-maps", "--output-dir", outputDirectory, ...bytecodeFlags]);
    const readOutput = (relativePath) => readFileSync(path.join(outputDirectory, relativePath));
    const { bundle, assets } = JSON.parse(readOutput("metadata.json")).fileMetadata.ios;
    const { sources, sourcesContent } = JSON.parse(readOutput(`${bundle}.map`));
    return {
      bundle: readOutput(bundle),
      assetByteCount: assets.reduce((total, asset) => total + readOutput(asset.path).length, 0),
      modules: sources.map((modulePath, index) => ({ path: modulePath, source: sourcesContent[index] ?? "" })),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
