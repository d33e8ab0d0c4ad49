import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "..");

/** Runs an Expo CLI command in production mode, without network access. Throws if it fails. */
export function runExpo(commandArguments, workingDirectory = PROJECT_DIRECTORY) {
  execFileSync("npx", ["expo", ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "pipe"],
  });
}
