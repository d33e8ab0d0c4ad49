import fs from "node:fs";
import path from "node:path";
import { calculateSha256 } from "./calculateSha256";
import { downloadFile } from "./downloadFile";

const PROGRESS_STEP_PERCENTAGE = 25;

/** A source file is absent and cannot be downloaded. A wrong checksum is a plain Error, because it has no fallback. */
export class MissingSourceError extends Error {
  name = "MissingSourceError";

  constructor(filePath, reason) {
    super(`Source file ${filePath} is missing: ${reason}.`);
  }
}

function verifyChecksum(content, { fileName, sha256 }, origin) {
  const actualSha256 = calculateSha256(content);
  if (actualSha256 !== sha256) {
    throw new Error(`Wrong SHA-256 for ${fileName} from ${origin}: expected ${sha256}, received ${actualSha256}.`);
  }
}

function createProgressLogger({ fileName, byteCount }, log) {
  let loggedPercentage = 0;
  return function logProgress(receivedByteCount) {
    const stepCount = Math.floor((receivedByteCount * 100) / byteCount / PROGRESS_STEP_PERCENTAGE);
    const percentage = stepCount * PROGRESS_STEP_PERCENTAGE;
    if (percentage > loggedPercentage) log(`  ${fileName}: ${percentage}%`);
    loggedPercentage = percentage;
  };
}

async function downloadSource(source, filePath, { idleTimeoutMs, log }) {
  log(`Downloading ${source.fileName} (${Math.ceil(source.byteCount / 1000)} kB)`);
  const onProgress = createProgressLogger(source, log);
  const content = await downloadFile(source.url, { idleTimeoutMs, onProgress }).catch((error) => {
    // fetch reports every network error as "fetch failed" and puts the detail in cause.
    const detail = error.cause?.message || error.message;
    throw new MissingSourceError(filePath, `the download from ${source.url} failed (${detail})`);
  });
  verifyChecksum(content, source, source.url);

  const temporaryPath = `${filePath}.${process.pid}.partial`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

/** Resolves once sourceDirectory holds every file of manifest with the listed checksum, downloading absent files. */
export async function ensureSources({ manifest, sourceDirectory, isOffline, idleTimeoutMs, log }) {
  for (const source of manifest) {
    const filePath = path.join(sourceDirectory, source.fileName);
    if (fs.existsSync(filePath)) verifyChecksum(fs.readFileSync(filePath), source, sourceDirectory);
    else if (isOffline) throw new MissingSourceError(filePath, "LINDES_OFFLINE=1 disables its download");
    else await downloadSource(source, filePath, { idleTimeoutMs, log });
  }
}
