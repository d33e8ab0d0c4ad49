import { compareValues } from "../../src/visits/compareValues";
import { buildAllVisits, buildCollectorVisits, buildPhoto, buildVisit } from "../sampleVisits";

const MADRID_PROVINCE_CODE = "28";
const CANTABRIA_CODE = "39";
const PATONES_CODE = "28107";

const STATS_ROUTES = [{ name: "Stats" }];
const TIMELINE_ROUTES = [...STATS_ROUTES, { name: "Timeline" }];

function buildProvinceRoutes(provinceCode) {
  return [...STATS_ROUTES, { name: "Province", params: { provinceCode } }];
}

function buildVisitWithPhoto(fields) {
  return buildVisit({ ...fields, photos: [buildPhoto({ thumbPath: `photos/${fields.municipalityCode}.jpg` })] });
}

function buildOneVisitState() {
  const note = "Slate houses, and lunch by the old washhouse.";
  return { visits: [buildVisitWithPhoto({ municipalityCode: PATONES_CODE, date: "2026-08-15", note })] };
}

function buildCollectorState({ dataset }) {
  const visits = buildCollectorVisits(dataset).sort((first, second) => compareValues(second.date, first.date));
  return { visits: visits.map((visit, index) => (visit.note || index % 3 === 0 ? buildVisitWithPhoto(visit) : visit)) };
}

/** Returns a `storedState` with the first `visitCount` collector's visits, dated by `getDate(index)`. */
function createDatedState(visitCount, getDate) {
  return ({ dataset }) => ({
    visits: buildCollectorVisits(dataset)
      .slice(0, visitCount)
      .map(({ municipalityCode }, index) => buildVisit({ municipalityCode, date: getDate(index) })),
  });
}

function getFortyYearDate(index) {
  if (index < 90) return null;
  const year = 1986 + Math.floor(41 * ((index - 90) / 810) ** 0.6);
  return year < 2000 ? String(year) : `${year}-0${4 + (index % 5)}-15`;
}

function createButtonPress(getName) {
  return async ({ screen, user, t }) => user.click(await screen.findByLabelText(getName(t)));
}

async function markFirstRows({ screen, user, t }) {
  for (const name of ["La Acebeda", "Ajalvir"]) {
    const row = await screen.findByLabelText(new RegExp(`^${name},`));
    // A scroll cancels a press, so the row must be in view one frame earlier.
    row.scrollIntoView({ block: "nearest" });
    await new Promise(requestAnimationFrame);
    await user.pointer({ keys: "[MouseLeft>]", target: row });
    await screen.findByLabelText(t("stats.province.undoMark", { name }));
    await user.pointer("[/MouseLeft]");
  }
}

export const statsScenarios = {
  "stats-empty": { routes: STATS_ROUTES },
  "stats-one-visit": { storedState: buildOneVisitState, routes: STATS_ROUTES },
  "stats-collector": { storedState: buildCollectorState, routes: STATS_ROUTES },
  "stats-all-complete": { storedState: ({ dataset }) => ({ visits: buildAllVisits(dataset) }), routes: STATS_ROUTES },
  "stats-communities": {
    storedState: buildCollectorState,
    routes: STATS_ROUTES,
    async play({ screen, user, t }) {
      const button = await screen.findByLabelText(t("stats.order.community"));
      await user.click(button);
      button.scrollIntoView();
    },
  },
  "stats-chart-one-month": {
    storedState: createDatedState(14, (index) => `2026-10-0${1 + (index % 9)}`),
    routes: STATS_ROUTES,
  },
  "stats-chart-forty-years": { storedState: createDatedState(900, getFortyYearDate), routes: STATS_ROUTES },

  "province-empty": { routes: buildProvinceRoutes(MADRID_PROVINCE_CODE) },
  "province-empty-visited-list": {
    routes: buildProvinceRoutes("38"),
    play: createButtonPress((t) => t("stats.province.visitedTab", { count: 0 })),
  },
  "province-one-visit": {
    storedState: buildOneVisitState,
    routes: buildProvinceRoutes(MADRID_PROVINCE_CODE),
    play: createButtonPress((t) => t("stats.province.visitedTab", { count: 1 })),
  },
  "province-collector": { storedState: buildCollectorState, routes: buildProvinceRoutes(MADRID_PROVINCE_CODE) },
  "province-marked-rows": { routes: buildProvinceRoutes(MADRID_PROVINCE_CODE), play: markFirstRows },
  "province-complete": { storedState: buildCollectorState, routes: buildProvinceRoutes(CANTABRIA_CODE) },
  "province-nothing-left": {
    storedState: buildCollectorState,
    routes: buildProvinceRoutes(CANTABRIA_CODE),
    play: createButtonPress((t) => t("stats.province.toVisitTab", { count: 0 })),
  },
  "province-territories": { routes: buildProvinceRoutes("54") },

  "timeline-empty": { routes: TIMELINE_ROUTES },
  "timeline-one-visit": { storedState: buildOneVisitState, routes: TIMELINE_ROUTES },
  "timeline-collector": { storedState: buildCollectorState, routes: TIMELINE_ROUTES },
  "timeline-one-year": {
    storedState: buildCollectorState,
    routes: TIMELINE_ROUTES,
    play: createButtonPress(() => "2025"),
  },
  "timeline-partial-dates": {
    storedState: createDatedState(6, (index) => ["1998-08-14", "1998-08", "1998", null][index % 4]),
    routes: TIMELINE_ROUTES,
  },
};
