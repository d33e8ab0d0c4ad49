import { buildTimelineRows, groupVisitsByPeriod, UNKNOWN_PERIOD } from "./timelinePeriods";

function groupDates(dates) {
  return groupVisitsByPeriod(dates.map((date) => ({ date, createdAt: "2026-10-12T10:00:00.000Z" })));
}

test("periods run from the newest month to the undated visits", () => {
  const periods = groupDates([null, "1998", "2024-03-01", "1997-12-31", "1998-01-05"]);

  expect(periods.map(({ period }) => period)).toEqual(["2024-03", "1998-01", "1998", "1997-12", UNKNOWN_PERIOD]);
});

test("a month runs from its newest day to its month-only dates", () => {
  const [{ visits }] = groupDates(["2024-03-01", "2024-03", "2024-03-20"]);

  expect(visits.map(({ date }) => date)).toEqual(["2024-03-20", "2024-03-01", "2024-03"]);
});

test("of two visits on one day, the one marked later comes first", () => {
  const morningVisit = { date: "2024-03-01", createdAt: "2024-03-01T09:00:00.000Z" };
  const eveningVisit = { date: "2024-03-01", createdAt: "2024-03-01T19:00:00.000Z" };

  expect(groupVisitsByPeriod([morningVisit, eveningVisit])[0].visits).toEqual([eveningVisit, morningVisit]);
});

test("each period becomes a heading and one card of rows", () => {
  const rows = buildTimelineRows(groupDates(["2024-03-01", "2024-03-02", "2023-07-09"]));

  expect(rows).toMatchObject([
    { type: "heading", period: "2024-03", visitCount: 2 },
    { type: "visit", isFirst: true, isLast: false },
    { type: "visit", isFirst: false, isLast: true },
    { type: "heading", period: "2023-07", visitCount: 1 },
    { type: "visit", isFirst: true, isLast: true },
  ]);
});
