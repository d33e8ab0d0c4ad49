import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MACOS_EXECUTABLE_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function findExecutablePath() {
  const searchPaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = [...searchPaths, ...MACOS_EXECUTABLE_PATHS].find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium or set LINDES_CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.LINDES_CHROMIUM_PATH ?? findExecutablePath(),
    args: ["--disable-gpu", "--disable-quic"],
  });
}
