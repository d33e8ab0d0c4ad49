// The name and content of an installation's file in iCloud, described in docs/sync.md.
import { number, object } from "yup";
import { parseStoredJson } from "../visits/parseStoredJson";
import { recordListSchema } from "../visits/visitSchema";

const SYNC_FILE_VERSION = 1;

// iCloud lists a file that is not downloaded yet as ".<name>.icloud".
const DIRECTORY_ENTRY_PATTERN = /^\.?(visits-.+\.json)(?:\.icloud)?$/;

const syncFileSchema = object({ version: number().required().oneOf([SYNC_FILE_VERSION]), visits: recordListSchema });

export function getSyncFileName(installationId) {
  return `visits-${installationId}.json`;
}

/** Returns the distinct names of the sync files in a directory listing, downloaded or not. */
export function findSyncFileNames(entryNames) {
  return Array.from(new Set(entryNames.flatMap((entryName) => DIRECTORY_ENTRY_PATTERN.exec(entryName)?.[1] ?? [])));
}

export function serializeSyncFile(visits) {
  return JSON.stringify({ version: SYNC_FILE_VERSION, visits });
}

/** Returns the file's visits, or throws StoredDataError. */
export function parseSyncFile(fileName, text) {
  return parseStoredJson(text, { name: fileName, schema: syncFileSchema, maxVersion: SYNC_FILE_VERSION }).visits;
}
