import { buildMonthlySeries } from "./buildMonthlySeries";
import { buildCountTicks, buildMonthTicks, downsampleSeries } from "./chartScales";

function buildSeriesSince(date) {
  return buildMonthlySeries([{ date }], "2026-10-12");
}

test.each([
  [1, [0, 1]],
  [7, [0, 2, 4, 6, 8]],
  [1559, [0, 400, 800, 1200, 1600]],
  [8220, [0, 3000, 6000, 9000]],
])("buildCountTicks covers %i with round integers", (maxCount, expectedTicks) => {
  expect(buildCountTicks(maxCount)).toEqual(expectedTicks);
});

test.each([
  ["months", "2026-10-01", ["2026-05", "2026-06", "2026-07", "2026-08", "2026-09", "2026-10"]],
  ["quarters", "2025-09-01", ["2025-10", "2026-01", "2026-04", "2026-07", "2026-10"]],
  ["years", "2022-06-01", ["2023-01", "2024-01", "2025-01", "2026-01"]],
  ["decades", "1986-10-01", ["1990-01", "2000-01", "2010-01", "2020-01"]],
])("buildMonthTicks uses %s for visits since %s", (_, firstDate, expectedMonths) => {
  const ticks = buildMonthTicks(buildSeriesSince(firstDate), 6);

  expect(ticks.map((tick) => tick.month)).toEqual(expectedMonths);
});

test("downsampleSeries limits the point count and keeps both ends", () => {
  const series = buildSeriesSince("1986-10-01");

  const points = downsampleSeries(series, 100);

  expect(points).toHaveLength(100);
  expect([points[0], points.at(-1)]).toEqual([series[0], series.at(-1)]);
});

test("downsampleSeries keeps every point of a short series", () => {
  const series = buildSeriesSince("2025-01-01");

  expect(downsampleSeries(series, 100)).toEqual(series);
});
