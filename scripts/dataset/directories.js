import { existsSync } from "node:fs";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const TABLE_DIRECTORY = path.join(__dirname, "tables");
export const SIBLING_SOURCE_PATH = "../shared/sources";

export function resolveSourceDirectory(projectDirectory, environment) {
  if (environment.LINDES_SOURCE_DIRECTORY) return path.resolve(environment.LINDES_SOURCE_DIRECTORY);
  const siblingDirectory = path.resolve(projectDirectory, SIBLING_SOURCE_PATH);
  return existsSync(siblingDirectory) ? siblingDirectory : path.join(projectDirectory, ".cache/sources");
}
