import { buildAllVisits, buildCollectorVisits } from "../sampleVisits";

const TORRELAGUNA_CODE = "28151";

function buildOverlayState(buildVisits) {
  return ({ dataset }) => ({ visits: buildVisits(dataset), settings: { mapMode: "overlay" } });
}

const storedState = buildOverlayState(buildCollectorVisits);
const routes = [{ name: "Map", params: { focusCode: TORRELAGUNA_CODE } }];

export const overlayScenarios = {
  "overlay-country": { storedState },
  "overlay-all-visited": { storedState: buildOverlayState(buildAllVisits) },
  "overlay-zoomed": { storedState, routes },
  "overlay-no-tiles": { storedState, routes, standIns: { baseMap: { hasTiles: false } } },
};
