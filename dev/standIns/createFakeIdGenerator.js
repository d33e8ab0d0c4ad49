/** Creates random identifiers in the form of a version 4 UUID. */
export function createFakeIdGenerator() {
  return {
    createId: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => Math.floor(Math.random() * 16).toString(16)),
  };
}
