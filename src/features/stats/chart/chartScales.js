const COUNT_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 400, 500, 1000, 2000, 3000];
const MAX_COUNT_INTERVALS = 4;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600, 1200];

/** Returns the smallest of `steps` that divides `span` into at most `maxIntervalCount` intervals. */
function findStep(steps, span, maxIntervalCount) {
  return steps.find((step) => span / step <= maxIntervalCount) ?? steps[steps.length - 1];
}

/** Returns round, evenly spaced counts from 0 to at least `maxCount`. */
export function buildCountTicks(maxCount) {
  const step = findStep(COUNT_STEPS, maxCount, MAX_COUNT_INTERVALS);
  const intervalCount = Math.max(1, Math.ceil(maxCount / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** Returns at most `maxTickCount` `{ month, index }` entries of `series`, aligned to quarters, years or decades. */
export function buildMonthTicks(series, maxTickCount) {
  const step = findStep(MONTH_STEPS, series.length, maxTickCount);
  return series.flatMap(({ month, monthIndex }, index) => (monthIndex % step === 0 ? [{ month, index }] : []));
}

/** Returns at most `maxPointCount` evenly spaced points of `series`, including the first and the last. */
export function downsampleSeries(series, maxPointCount) {
  if (series.length <= maxPointCount) return series;
  const stride = (series.length - 1) / (maxPointCount - 1);
  return Array.from({ length: maxPointCount }, (_, index) => series[Math.round(index * stride)]);
}
