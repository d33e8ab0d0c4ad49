import { encodeChunk, encodeManifest, getChunkKey, MANIFEST_KEY } from "../../src/photos/photoIndexFormat";

/** Returns the storage entries that a finished scan leaves for assets: `[{ id, creationTime, municipalityCode }]`. */
export function buildStoredPhotoIndex(assets) {
  const entries = assets.map(({ id, creationTime = null, municipalityCode = null, location }) => ({
    assetId: id,
    creationTime,
    municipalityCode,
    hasLocation: Boolean(municipalityCode ?? location),
    isProbableFlight: false,
  }));
  return {
    [MANIFEST_KEY]: encodeManifest({ chunkCount: 1, isComplete: true }),
    [getChunkKey(0)]: encodeChunk(entries),
  };
}
