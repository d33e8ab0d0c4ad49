// Other projects served from the same localhost port share this origin's storage.
const KEY_PREFIX = "lindes/";

/** The storage service over the browser's `localStorage`. */
export function createLocalStorage(localStorage) {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
    // The browser manages its own file.
    compact: async () => {},
  };
}
