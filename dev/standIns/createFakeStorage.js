/** In-memory key-value storage. Each method named in `failingMethods` rejects. */
export function createFakeStorage({ entries = {}, failingMethods = [] } = {}) {
  const values = new Map(Object.entries(entries));
  const compactions = [];
  let failingMethodNames = failingMethods;

  async function runMethod(methodName, run) {
    if (failingMethodNames.includes(methodName)) throw new Error(`storage.${methodName} is set to fail`);
    return run();
  }

  return {
    getAllKeys: () => runMethod("getAllKeys", () => Array.from(values.keys())),
    getItem: (key) => runMethod("getItem", () => values.get(key) ?? null),
    setItem: (key, value) => runMethod("setItem", () => void values.set(key, value)),
    removeItem: (key) => runMethod("removeItem", () => void values.delete(key)),
    compact: () => runMethod("compact", () => void compactions.push(Object.fromEntries(values))),

    /** The entries that each call of `compact` kept. */
    compactions,
    getEntries: () => Object.fromEntries(values),
    setFailingMethods(methodNames) {
      failingMethodNames = methodNames;
    },
  };
}
