import { buildAllVisits, buildCollectorVisits, buildVisit } from "../sampleVisits";

const LA_OROTAVA_CODE = "38026";
const LLOCNOU_CODE = "46152";
const TOLEDO_CODE = "45168";
const TORRELAGUNA_CODE = "28151";
const VILLARCAYO_CODE = "09903";

const buildCollectorState = ({ dataset }) => ({ visits: buildCollectorVisits(dataset) });

/** A collector's map, focused on `focusCode`, which is visited only if `date` is given. */
function buildCardScenario(focusCode, date) {
  return {
    storedState: ({ dataset }) => {
      const otherVisits = buildCollectorVisits(dataset).filter((visit) => visit.municipalityCode !== focusCode);
      return { visits: date ? [...otherVisits, buildVisit({ municipalityCode: focusCode, date })] : otherVisits };
    },
    routes: [{ name: "Map", params: { focusCode } }],
    play: ({ screen }) => screen.findByTestId(`map-selection-${focusCode}`),
  };
}

export const mapScenarios = {
  "map-empty": {},
  "map-some-visits": { storedState: buildCollectorState },
  "map-all-visited": { storedState: ({ dataset }) => ({ visits: buildAllVisits(dataset) }) },
  "map-zoomed": {
    ...buildCardScenario(TOLEDO_CODE, "2023-08-05"),
    play: async ({ screen, user, t }) => {
      await screen.findByRole("button", { name: t("map.showAll") });
      await user.click(screen.getByRole("button", { name: t("common.close") }));
    },
  },
  "map-card-unvisited": buildCardScenario(TORRELAGUNA_CODE),
  "map-card-visited": buildCardScenario(TORRELAGUNA_CODE, "2024-03-01"),
  "map-card-long-name": buildCardScenario(VILLARCAYO_CODE, "1998"),
  "map-card-canaries": buildCardScenario(LA_OROTAVA_CODE),
  "map-card-smallest": buildCardScenario(LLOCNOU_CODE),
};
