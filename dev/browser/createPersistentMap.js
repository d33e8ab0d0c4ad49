/** Returns a Map that is loaded from `localStorage[key]` and saved there when the page closes. */
export function createPersistentMap(key) {
  const map = new Map(JSON.parse(localStorage.getItem(key)));
  addEventListener("pagehide", () => localStorage.setItem(key, JSON.stringify([...map])));
  return map;
}
