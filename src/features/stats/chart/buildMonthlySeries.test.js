import { buildMonthlySeries } from "./buildMonthlySeries";

const TODAY = "2026-10-12";

function buildSeriesFromDates(dates) {
  const visits = dates.map((date) => ({ date }));
  return buildMonthlySeries(visits, TODAY);
}

function findPoint(series, month) {
  return series.find((point) => point.month === month);
}

test("includes the months that have no visit", () => {
  const series = buildSeriesFromDates(["2026-05-20", "2026-08-02", "2026-08-30"]);

  expect(series.map(({ month, cumulativeCount }) => [month, cumulativeCount])).toEqual([
    ["2026-04", 0],
    ["2026-05", 1],
    ["2026-06", 1],
    ["2026-07", 1],
    ["2026-08", 3],
    ["2026-09", 3],
    ["2026-10", 3],
  ]);
});

test("spans six months when every visit is in the current month", () => {
  const series = buildSeriesFromDates(["2026-10-01", "2026-10-12"]);

  expect(series.map((point) => point.cumulativeCount)).toEqual([0, 0, 0, 0, 0, 2]);
});

test("starts at the number of undated visits", () => {
  const series = buildSeriesFromDates([null, null, "2025-01-15"]);

  expect(series[0]).toMatchObject({ month: "2024-12", addedCount: 0, cumulativeCount: 2 });
});

test("counts a year-only date in January", () => {
  expect(findPoint(buildSeriesFromDates(["1998"]), "1998-01").addedCount).toBe(1);
});

test("counts a month-only date in its month", () => {
  expect(findPoint(buildSeriesFromDates(["2019-12"]), "2019-12").addedCount).toBe(1);
});

test("ends at the total for every kind of date", () => {
  const series = buildSeriesFromDates([null, "1986", "2001-07", "2024-03-01"]);

  expect(series.at(-1)).toMatchObject({ month: "2026-10", cumulativeCount: 4 });
});

test("extends to a synced visit that is dated after today", () => {
  expect(buildSeriesFromDates(["2026-11-01"]).at(-1)).toMatchObject({ month: "2026-11", cumulativeCount: 1 });
});
