import { POSITION_TIMEOUT_MS } from "../../src/features/map/here/requestPosition";
import { buildVisit } from "../sampleVisits";

const TORRELAGUNA_CODE = "28151";
const NEARBY_VISITED_CODES = ["28107", "28021", "28030", "28145", "28168", "19293"];
const HENDAYE = { latitude: 43.359, longitude: -1.766 };

function buildHereScenario({ location, titleKey, visitedCodes = NEARBY_VISITED_CODES }) {
  return {
    storedState: () => ({ visits: visitedCodes.map((municipalityCode) => buildVisit({ municipalityCode })) }),
    standIns: { location },
    async play({ screen, user, t }) {
      await user.click(await screen.findByRole("button", { name: t("map.toolbar.here") }));
      await screen.findByText(t(titleKey, { name: "Torrelaguna" }), {}, { timeout: 2 * POSITION_TIMEOUT_MS });
    },
  };
}

export const hereScenarios = {
  "here-locating": buildHereScenario({ location: { failure: "noResponse" }, titleKey: "here.locating.title" }),
  "here-found": buildHereScenario({ titleKey: "here.found" }),
  "here-already-visited": buildHereScenario({
    visitedCodes: [TORRELAGUNA_CODE, ...NEARBY_VISITED_CODES],
    titleKey: "here.found",
  }),
  "here-approximate": buildHereScenario({
    location: { permission: "approximate", position: { latitude: 40.835, longitude: -3.525, accuracy: 3500 } },
    titleKey: "here.approximate.title",
  }),
  "here-denied": buildHereScenario({ location: { permission: "denied" }, titleKey: "here.denied.title" }),
  "here-services-off": buildHereScenario({
    location: { hasServicesEnabled: false },
    titleKey: "here.servicesOff.title",
  }),
  "here-timeout": buildHereScenario({ location: { failure: "noResponse" }, titleKey: "here.timeout.title" }),
  "here-failed": buildHereScenario({ location: { failure: "error" }, titleKey: "here.failed.title" }),
  "here-outside-spain": buildHereScenario({ location: { position: HENDAYE }, titleKey: "here.outside.title" }),
};
