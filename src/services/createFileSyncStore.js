import { findSyncFileNames, getSyncFileName, parseSyncFile, serializeSyncFile } from "./syncFile";

const INSTALLATION_ID_KEY = "installationId";

/**
 * Implements SyncStore on a react-native-cloud-storage instance. iCloud files have no conflict handling, so each
 * installation writes one file of its own and reads all of them.
 */
export function createFileSyncStore({ cloudStorage, storage, idGenerator }) {
  // `{ signature, visits, skipReason }` by file name, as of the last pull or push.
  let knownFiles = new Map();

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
    return findSyncFileNames(await cloudStorage.readdir("/"));
  }

  async function readSignature(fileName) {
    const { mtimeMs, size } = await cloudStorage.stat(`/${fileName}`);
    return `${mtimeMs}:${size}`;
  }

  async function isUnchangedSincePull(fileName) {
    const signature = knownFiles.get(fileName)?.signature;
    return signature !== undefined && signature === (await readSignature(fileName));
  }

  async function readSyncFile(fileName) {
    // This also requests the latest version of a downloaded file. It rejects for one that is not uploaded yet.
    await cloudStorage.triggerSync(`/${fileName}`).catch(() => {});
    let signature;
    try {
      signature = await readSignature(fileName);
      const knownFile = knownFiles.get(fileName);
      if (knownFile?.visits && knownFile.signature === signature) return knownFile;
      return { signature, visits: parseSyncFile(fileName, await cloudStorage.readFile(`/${fileName}`)) };
    } catch (error) {
      const skipReason = error.reason ?? (error.code === "ERR_FILE_NOT_FOUND" ? "notDownloaded" : "readFailed");
      return { signature, skipReason };
    }
  }

  /** A device restored from a backup inherits the installation id, so the own file can hold records unknown here. */
  async function getWritableFileName() {
    const fileName = await getOwnFileName();
    if (!(await listFileNames()).includes(fileName)) return fileName;
    if (!(await isUnchangedSincePull(fileName))) {
      throw new Error(`Sync file "${fileName}" must be pulled before it is overwritten`);
    }
    // An unreadable file is left as it is, and this installation continues under a new id.
    return knownFiles.get(fileName).skipReason ? createOwnFileName() : fileName;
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
        skipReasons: files.flatMap((file) => file.skipReason ?? []),
      };
    },

    async pushVisits(visits) {
      const fileName = await getWritableFileName();
      await cloudStorage.writeFile(`/${fileName}`, serializeSyncFile(visits));
      knownFiles.set(fileName, { signature: await readSignature(fileName), visits });
    },

    async removeOtherFiles() {
      const ownFileName = await getOwnFileName();
      const otherFileNames = (await listFileNames()).filter((fileName) => fileName !== ownFileName);
      let remainingCount = 0;
      for (const fileName of otherFileNames) {
        const skipReason = knownFiles.get(fileName)?.skipReason;
        const isRemovable = (!skipReason || skipReason === "corrupt") && (await isUnchangedSincePull(fileName));
        if (isRemovable) await cloudStorage.unlink(`/${fileName}`);
        else remainingCount += 1;
      }
      return { remainingCount };
    },
  };
}
