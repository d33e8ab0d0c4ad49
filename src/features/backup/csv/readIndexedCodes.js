/** Returns the codes under key in index, an object whose values are space-separated codes. */
export function readIndexedCodes(index, key) {
  return Object.hasOwn(index, key) ? index[key].split(" ") : [];
}
