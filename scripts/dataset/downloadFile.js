const DEFAULT_IDLE_TIMEOUT_MS = 20_000;

/**
 * Returns the body of url and calls onProgress(receivedByteCount) for each chunk. The timeout restarts with each
 * chunk, so a slow connection succeeds and a stalled one fails.
 */
export async function downloadFile(url, { onProgress, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS }) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new Error(`no data for ${idleTimeoutMs} ms`)), idleTimeoutMs);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    const chunks = [];
    let receivedByteCount = 0;
    for await (const chunk of response.body) {
      timer.refresh();
      chunks.push(chunk);
      receivedByteCount += chunk.length;
      onProgress(receivedByteCount);
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(timer);
  }
}
