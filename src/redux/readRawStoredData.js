/**
 * Returns JSON text with every stored value as an unparsed string, for export when the data cannot be opened.
 * A key that cannot be read is listed in `readErrors`. Rejects when the keys cannot be listed.
 */
export async function readRawStoredData(storage) {
  const entries = {};
  const readErrors = {};
  const keys = await storage.getAllKeys();
  for (const key of keys.sort()) {
    try {
      entries[key] = await storage.getItem(key);
    } catch (error) {
      readErrors[key] = error.message;
    }
  }
  return JSON.stringify({ entries, readErrors }, null, 2);
}
