import { compareValues } from "../../../visits/compareValues";

/** The period and the year of an undated visit. As a string it sorts before every date. */
export const UNKNOWN_PERIOD = "";

function compareNewestFirst(first, second) {
  return compareValues(second.date, first.date) || compareValues(second.createdAt, first.createdAt);
}

/**
 * Returns `[{ period, year, visits }]`, newest first. `period` is YYYY-MM, or YYYY for the year-only dates, which
 * follow that year's January, or UNKNOWN_PERIOD, which comes last.
 */
export function groupVisitsByPeriod(visits) {
  const visitsByPeriod = new Map();
  for (const visit of visits) {
    const period = visit.date?.slice(0, 7) ?? UNKNOWN_PERIOD;
    if (!visitsByPeriod.has(period)) visitsByPeriod.set(period, []);
    visitsByPeriod.get(period).push(visit);
  }
  return [...visitsByPeriod.keys()]
    .sort()
    .reverse()
    .map((period) => ({
      period,
      year: period.slice(0, 4),
      visits: visitsByPeriod.get(period).sort(compareNewestFirst),
    }));
}

/** Flattens `periods` into list rows: a heading, then one row per visit. */
export function buildTimelineRows(periods) {
  return periods.flatMap(({ period, visits }) => [
    { type: "heading", key: `period-${period}`, period, visitCount: visits.length },
    ...visits.map((visit, index) => ({
      type: "visit",
      key: visit.municipalityCode,
      visit,
      isFirst: index === 0,
      isLast: index === visits.length - 1,
    })),
  ]);
}
