const FORMAT_VERSION = 1;

export const MANIFEST_KEY = "photoIndex";
const CHUNK_KEY_PREFIX = `${MANIFEST_KEY}:`;

export function getChunkKey(chunkIndex) {
  return `${CHUNK_KEY_PREFIX}${chunkIndex}`;
}

export function isChunkKey(key) {
  return key.startsWith(CHUNK_KEY_PREFIX);
}

// The index is a cache: unreadable text decodes as empty, and the next scan reads those assets again.
function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function encodeManifest({ chunkCount, isComplete }) {
  return JSON.stringify({ version: FORMAT_VERSION, chunkCount, isComplete });
}

export function decodeManifest(text) {
  const manifest = parseJsonOrNull(text);
  return manifest?.version === FORMAT_VERSION ? manifest : { chunkCount: 0, isComplete: false };
}

export function encodeChunk(entries) {
  return JSON.stringify(
    entries.map((entry) => [
      entry.assetId,
      entry.creationTime,
      entry.municipalityCode,
      Number(entry.hasLocation),
      Number(entry.isProbableFlight),
    ]),
  );
}

export function decodeChunk(text) {
  const rows = parseJsonOrNull(text);
  if (!Array.isArray(rows) || !rows.every(Array.isArray)) {
    return [];
  }
  return rows.map(([assetId, creationTime, municipalityCode, hasLocation, isProbableFlight]) => ({
    assetId,
    creationTime,
    municipalityCode,
    hasLocation: hasLocation === 1,
    isProbableFlight: isProbableFlight === 1,
  }));
}
