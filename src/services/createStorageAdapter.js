import { createMMKV } from "react-native-mmkv";

// By default MMKV discards the whole file when its checksum is wrong.
const MMKV_CONFIGURATION = { id: "lindes", recoveryStrategy: "recover-on-error" };

const PADDING_KEY = "padding";
// One memory page, below which MMKV never truncates its file.
const MIN_FILE_BYTE_COUNT = 16_384;

/**
 * trim() moves the live values to the start of the file and truncates it to at most twice their size. The remainder
 * keeps its old bytes, so a temporary value overwrites it.
 */
function compactFile(instance) {
  instance.trim();
  instance.set(PADDING_KEY, " ".repeat(instance.byteSize + MIN_FILE_BYTE_COUNT));
  instance.remove(PADDING_KEY);
  instance.trim();
}

/** Key-value storage of strings. Every method returns a promise, and rejects where MMKV throws. */
export function createStorageAdapter() {
  let instance;

  // Opening on first use turns a failure into a rejected read, which the app shows and can retry.
  function getInstance() {
    instance ??= createMMKV(MMKV_CONFIGURATION);
    return instance;
  }

  return {
    getAllKeys: async () => getInstance().getAllKeys(),
    getItem: async (key) => getInstance().getString(key) ?? null,
    setItem: async (key, value) => getInstance().set(key, value),
    removeItem: async (key) => void getInstance().remove(key),
    /** Erases the bytes of removed and overwritten values, which MMKV's append-only file otherwise keeps. */
    compact: async () => compactFile(getInstance()),
  };
}
