import { createMMKV } from "react-native-mmkv";

// By default MMKV discards the whole file when its checksum is wrong.
const MMKV_CONFIGURATION = { id: "lindes", recoveryStrategy: "recover-on-error" };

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
  };
}
