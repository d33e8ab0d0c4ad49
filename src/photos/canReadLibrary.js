/** Check this before any asset read: with an "undetermined" permission, a read raises the system prompt. */
export function canReadLibrary(permission) {
  return permission === "granted" || permission === "limited";
}
