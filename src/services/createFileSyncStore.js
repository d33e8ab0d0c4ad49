import { StoredDataError } from "../visits/StoredDataError";
import { findSyncFileNames, getSyncFileName, parseSyncFile, serializeSyncFile } from "./syncFile";

const INSTALLATION_ID_KEY = "installationId";

// From version 3.1.1 a listing waits up to 30 s for iCloud's metadata, and a read waits for the download with no limit.
export const CLOUD_TIMEOUT_MS = 45_000;

// The library's error codes do not tell an unfinished download from a file that can never be read.
export const MAX_DOWNLOAD_ATTEMPT_COUNT = 5;

/**
 * Implements SyncStore on a react-native-cloud-storage instance. iCloud files have no conflict handling, so each
 * installation writes one file of its own and reads all of them.
 */
export function createFileSyncStore({ cloudStorage, storage, idGenerator }) {
  // `{ signature, visits, skipReason, failureCount }` by file name, as of the last pull or push.
  let knownFiles = new Map();

  function callCloudStorage(methodName, fileName, ...otherArguments) {
    const path = `/${fileName}`;
    return new Promise((resolve, reject) => {
      const call = cloudStorage[methodName](path, ...otherArguments);
      const timer = setTimeout(
        () => reject(new Error(`${methodName}("${path}") timed out after ${CLOUD_TIMEOUT_MS} ms`)),
        CLOUD_TIMEOUT_MS,
      );
      call.finally(() => clearTimeout(timer)).then(resolve, reject);
    });
  }

  async function createOwnFileName() {
    const installationId = idGenerator.createId();
    await storage.setItem(INSTALLATION_ID_KEY, installationId);
    return getSyncFileName(installationId);
  }

  async function getOwnFileName() {
    const installationId = await storage.getItem(INSTALLATION_ID_KEY);
    return installationId ? getSyncFileName(installationId) : createOwnFileName();
  }

  // The container's root always exists, so a failed listing is a real failure and never means "no files".
  async function listFileNames() {
    return findSyncFileNames(await callCloudStorage("readdir", ""));
  }

  async function readSignature(fileName) {
    const { mtimeMs, size } = await callCloudStorage("stat", fileName);
    return `${mtimeMs}:${size}`;
  }

  async function isUnchangedSincePull(fileName) {
    const signature = knownFiles.get(fileName)?.signature;
    return signature !== undefined && signature === (await readSignature(fileName));
  }

  async function readSyncFile(fileName) {
    // This also requests the latest version of a downloaded file. It rejects for one that is not uploaded yet.
    await callCloudStorage("triggerSync", fileName).catch(() => {});
    const knownFile = knownFiles.get(fileName);
    let signature;
    try {
      signature = await readSignature(fileName);
      if (knownFile?.signature === signature) return knownFile;
      return { signature, visits: parseSyncFile(fileName, await callCloudStorage("readFile", fileName)) };
    } catch (error) {
      if (error instanceof StoredDataError) return { signature, skipReason: error.reason };

      const failureCount = (knownFile?.failureCount ?? 0) + 1;
      return { failureCount, skipReason: failureCount > MAX_DOWNLOAD_ATTEMPT_COUNT ? "readFailed" : "notDownloaded" };
    }
  }

  /** A device restored from a backup inherits the installation id, so the own file can hold records unknown here. */
  async function getWritableFileName() {
    const fileName = await getOwnFileName();
    if (!(await listFileNames()).includes(fileName)) return fileName;

    // An unreadable file is left as it is, and this installation continues under a new id.
    const skipReason = knownFiles.get(fileName)?.skipReason;
    if (skipReason && skipReason !== "notDownloaded") return createOwnFileName();
    if (await isUnchangedSincePull(fileName)) return fileName;
    throw new Error(`Sync file "${fileName}" must be pulled before it is overwritten`);
  }

  return {
    async getStatus() {
      const isSignedIn = await cloudStorage.isCloudAvailable().catch(() => false);
      return isSignedIn ? "on" : "unavailable";
    },

    async pullVisits() {
      const pulledFiles = new Map();
      for (const fileName of await listFileNames()) pulledFiles.set(fileName, await readSyncFile(fileName));
      knownFiles = pulledFiles;

      const files = Array.from(pulledFiles.values());
      return {
        visits: files.flatMap((file) => file.visits ?? []),
        ownVisits: pulledFiles.get(await getOwnFileName())?.visits ?? [],
        skipReasons: files.flatMap((file) => file.skipReason ?? []),
      };
    },

    async pushVisits(visits) {
      const fileName = await getWritableFileName();
      await callCloudStorage("writeFile", fileName, serializeSyncFile(visits));
      knownFiles.set(fileName, { signature: await readSignature(fileName), visits });
    },

    async removeOtherFiles() {
      const ownFileName = await getOwnFileName();
      const otherFileNames = (await listFileNames()).filter((fileName) => fileName !== ownFileName);
      let remainingCount = 0;
      for (const fileName of otherFileNames) {
        const skipReason = knownFiles.get(fileName)?.skipReason;
        const isRemovable = (!skipReason || skipReason === "corrupt") && (await isUnchangedSincePull(fileName));
        if (isRemovable) await callCloudStorage("unlink", fileName);
        else remainingCount += 1;
      }
      return { remainingCount };
    },
  };
}
