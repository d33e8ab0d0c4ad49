const STEP_COUNT = 8;

/** Returns functions that send real touch events through a DevTools `session`. A point is { x, y }. */
export function createTouchInput({ page, session }) {
  function sendTouches(type, points) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  /** Moves the fingers through `getPoints(fraction)`, and lifts them at rest so that no momentum follows. */
  async function moveTouches(getPoints) {
    await sendTouches("touchStart", getPoints(0));
    for (let step = 1; step < STEP_COUNT; step += 1) {
      await sendTouches("touchMove", getPoints(step / STEP_COUNT));
    }
    // In a browser, Gesture Handler updates the velocity only on a move, so the pause precedes the last one.
    await page.waitForTimeout(100);
    await sendTouches("touchMove", getPoints(1));
    await sendTouches("touchEnd", []);
  }

  return {
    tap: (point) => page.touchscreen.tap(point.x, point.y),

    async holdUntil(point, locator) {
      await sendTouches("touchStart", [point]);
      await locator.waitFor();
      await sendTouches("touchEnd", []);
    },

    pan: ({ x, y }, translation) =>
      moveTouches((fraction) => [{ x: x + translation.x * fraction, y: y + translation.y * fraction }]),

    pinch: ({ x, y }, { startRadius, endRadius }) =>
      moveTouches((fraction) => {
        const radius = startRadius + (endRadius - startRadius) * fraction;
        return [
          { x, y: y - radius },
          { x, y: y + radius },
        ];
      }),
  };
}
