const IDLE_FRAME_COUNT = 20;

/** Resolves once the page's DOM has not changed for IDLE_FRAME_COUNT frames. Frames, unlike time, slow down with the machine. */
export function waitUntilIdle(page) {
  return page.evaluate(async (idleFrameCount) => {
    let remainingFrameCount = idleFrameCount;
    const observer = new MutationObserver(() => {
      remainingFrameCount = idleFrameCount;
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (remainingFrameCount > 0) {
      remainingFrameCount -= 1;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}
