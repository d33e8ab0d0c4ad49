export const SCENARIO_START_TIME = "2026-10-12T10:00:00.000Z";

/** A clock that stands at `now` (an ISO instant or epoch milliseconds) until `setNow` moves it. */
export function createFakeClock({ now = SCENARIO_START_TIME } = {}) {
  let currentTime = now;
  return {
    getNow: () => new Date(currentTime),
    setNow(nextTime) {
      currentTime = nextTime;
    },
  };
}
