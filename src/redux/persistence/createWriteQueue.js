export const RETRY_DELAY_MS = 5000;

/**
 * Runs `writeValue(key, value)` one call at a time, with the latest value of each key. A value whose write fails
 * stays queued, and is retried after RETRY_DELAY_MS and on every drain. `onDrained(hasFailed)` follows each pass.
 */
export function createWriteQueue({ writeValue, onDrained }) {
  const pendingValues = new Map();
  let lastDrain = Promise.resolve();
  let retryTimer;
  let isClosed = false;

  async function writePendingValues() {
    if (pendingValues.size === 0) return;

    clearTimeout(retryTimer);
    let hasFailed = false;
    for (const [key, value] of Array.from(pendingValues)) {
      try {
        await writeValue(key, value);
        if (pendingValues.get(key) === value) pendingValues.delete(key);
      } catch {
        hasFailed = true;
      }
    }
    if (isClosed) return;
    if (hasFailed) retryTimer = setTimeout(drainQueue, RETRY_DELAY_MS);
    onDrained(hasFailed);
  }

  function drainQueue() {
    // An exception from onDrained must not block later writes.
    lastDrain = lastDrain.then(writePendingValues, writePendingValues);
    return lastDrain;
  }

  return {
    drain: drainQueue,
    enqueue(key, value) {
      pendingValues.set(key, value);
      return drainQueue();
    },
    /** Makes a last attempt and stops retrying. */
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      return drainQueue();
    },
  };
}
