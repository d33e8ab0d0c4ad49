const MONTHS_PER_YEAR = 12;
const MIN_MONTH_COUNT = 6;

/** Returns the months since year 0. It reads the calendar string, so the device time zone has no effect. */
function getMonthIndex(calendarDate) {
  const year = Number(calendarDate.slice(0, 4));
  const monthNumber = Number(calendarDate.slice(5, 7) || "01");
  return year * MONTHS_PER_YEAR + monthNumber - 1;
}

function formatMonthIndex(monthIndex) {
  const year = String(Math.floor(monthIndex / MONTHS_PER_YEAR)).padStart(4, "0");
  const monthNumber = String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, "0");
  return `${year}-${monthNumber}`;
}

/**
 * Returns one `{ month, monthIndex, addedCount, cumulativeCount }` per month, from before the first dated visit to
 * `today` (YYYY-MM-DD). Undated visits are the starting level and a year-only date counts in January, so the last
 * `cumulativeCount` equals `visits.length`.
 */
export function buildMonthlySeries(visits, today) {
  const countsByMonthIndex = new Map();
  let cumulativeCount = 0;
  for (const { date } of visits) {
    if (date === null) {
      cumulativeCount += 1;
    } else {
      const monthIndex = getMonthIndex(date);
      countsByMonthIndex.set(monthIndex, (countsByMonthIndex.get(monthIndex) ?? 0) + 1);
    }
  }

  // A synced visit can be dated after `today`, when the other device is in a later time zone.
  const lastMonthIndex = Math.max(getMonthIndex(today), ...countsByMonthIndex.keys());
  const firstMonthIndex = Math.min(lastMonthIndex - MIN_MONTH_COUNT + 1, Math.min(...countsByMonthIndex.keys()) - 1);

  const series = [];
  for (let monthIndex = firstMonthIndex; monthIndex <= lastMonthIndex; monthIndex += 1) {
    const addedCount = countsByMonthIndex.get(monthIndex) ?? 0;
    cumulativeCount += addedCount;
    series.push({ month: formatMonthIndex(monthIndex), monthIndex, addedCount, cumulativeCount });
  }
  return series;
}
