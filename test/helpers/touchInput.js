import { waitUntilIdle } from "./waitUntilIdle";

const DEFAULT_STEP_COUNT = 8;
const STEP_DURATION_SECONDS = 1 / 60;
const REST_DURATION_SECONDS = 0.2;

/** Returns functions that send real touch events through a DevTools `session`. A point is { x, y }. */
export function createTouchInput({ page, session }) {
  function sendTouches(type, points, timestamp) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
  }

  /**
   * Moves the fingers through `getPoints(fraction)`, lifts them at rest so that no momentum follows, and waits for the
   * result. Explicit timestamps make the velocity independent of the machine's speed.
   */
  async function moveTouches(getPoints, stepCount = DEFAULT_STEP_COUNT) {
    const startTime = Date.now() / 1000;
    const endTime = startTime + stepCount * STEP_DURATION_SECONDS + REST_DURATION_SECONDS;
    const sendStep = (step) =>
      sendTouches("touchMove", getPoints(step / stepCount), startTime + step * STEP_DURATION_SECONDS);

    // The first move is queued with the touch, so that the long-press timer cannot fire between them.
    await Promise.all([sendTouches("touchStart", getPoints(0), startTime), sendStep(1)]);
    for (let step = 2; step < stepCount; step += 1) {
      await sendStep(step);
    }
    // In a browser, Gesture Handler updates the velocity only on a move, so the rest precedes the last one.
    await sendTouches("touchMove", getPoints(1), endTime);
    await sendTouches("touchEnd", [], endTime);
    await waitUntilIdle(page);
  }

  return {
    tap: (point) => page.touchscreen.tap(point.x, point.y),

    async holdUntil(point, locator) {
      await sendTouches("touchStart", [point]);
      await locator.waitFor();
      await sendTouches("touchEnd", []);
    },

    /** A higher `stepCount` makes a slower pan. */
    pan: ({ x, y }, translation, stepCount) =>
      moveTouches((fraction) => [{ x: x + translation.x * fraction, y: y + translation.y * fraction }], stepCount),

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
