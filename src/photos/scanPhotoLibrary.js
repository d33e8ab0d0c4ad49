import { forEachBatch, yieldToEventLoop } from "./batches";
import { createAssetIndexer } from "./createAssetIndexer";
import { createScanSummary } from "./createScanSummary";
import { getPhotoIndex } from "./photoIndex";

const PAGE_SIZE = 1000;
export const LOCATION_BATCH_SIZE = 50;
const ENTRY_BATCH_SIZE = 500;

async function listAssets(photoLibrary, { signal, onProgress }) {
  const assets = [];
  const assetIds = new Set();
  let cursor = null;
  do {
    const page = await photoLibrary.listAssets({ cursor, limit: PAGE_SIZE });
    for (const asset of page.assets) {
      if (!assetIds.has(asset.id)) {
        assetIds.add(asset.id);
        assets.push(asset);
      }
    }
    cursor = page.nextCursor;
    onProgress?.({ processedCount: 0, totalCount: assets.length, foundCodes: [] });
    await yieldToEventLoop();
  } while (cursor !== null && !signal?.aborted);
  return { assets, assetIds };
}

function removeDeletedAssets(table, assetIds, signal) {
  return forEachBatch(table.getEntries(), { batchSize: ENTRY_BATCH_SIZE, signal }, (entries) => {
    entries.filter(({ assetId }) => !assetIds.has(assetId)).forEach(table.removeEntry);
    return table.saveChanges();
  });
}

/**
 * Brings the photo index up to date, saving after each batch, so a cancelled scan resumes where it stopped.
 * `onProgress` receives `{ processedCount, totalCount, foundCodes }`, with municipality codes in order of discovery.
 * Resolves to `{ groups, photoCount, skippedCount, failedCount }`, or to null when `signal` aborts.
 * The caller checks the permission: without it the library appears empty.
 */
export async function scanPhotoLibrary(services, { signal, onProgress } = {}) {
  const { dataset, photoLibrary, clock } = services;
  const { assets, assetIds } = await listAssets(photoLibrary, { signal, onProgress });
  if (signal?.aborted) {
    return null;
  }
  const table = await getPhotoIndex(services).loadTable();
  await removeDeletedAssets(table, assetIds, signal);

  const nowMs = clock.getNow().getTime();
  const indexAssets = createAssetIndexer(services, table, nowMs);
  // The indexer loads the boundaries on first use, which costs as much as several batches.
  await yieldToEventLoop();
  const foundCodes = new Set();
  await forEachBatch(assets, { batchSize: LOCATION_BATCH_SIZE, signal }, async (batch, processedCount) => {
    await indexAssets(batch);
    await table.saveChanges();
    batch
      .map(({ id }) => table.getEntry(id)?.municipalityCode)
      .filter((code) => dataset.hasMunicipality(code))
      .forEach((code) => foundCodes.add(code));
    onProgress?.({ processedCount, totalCount: assets.length, foundCodes: [...foundCodes] });
  });

  // A photo can flag its predecessor as a flight, so the summary needs its own pass.
  const summary = createScanSummary(dataset, nowMs);
  await forEachBatch(assets, { batchSize: ENTRY_BATCH_SIZE, signal }, (batch) =>
    batch.forEach(({ id }) => summary.addEntry(table.getEntry(id))),
  );
  if (signal?.aborted) {
    return null;
  }
  await table.markComplete();
  return { ...summary.getResult(), photoCount: assets.length };
}
