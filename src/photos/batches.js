/** Resolves in a later task, so that touches and rendering run first. An awaited promise alone does not allow that. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Awaits `processBatch(batch, endIndex)` for each slice of items, one task each, until signal aborts. */
export async function forEachBatch(items, { batchSize, signal }, processBatch) {
  for (let startIndex = 0; startIndex < items.length && !signal?.aborted; startIndex += batchSize) {
    const batch = items.slice(startIndex, startIndex + batchSize);
    await processBatch(batch, startIndex + batch.length);
    await yieldToEventLoop();
  }
}
