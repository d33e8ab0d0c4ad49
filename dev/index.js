import { registerRootComponent } from "expo";
import { getLocales } from "expo-localization";
import { App } from "../app/App";
import { addStyleSheet } from "./browser/addStyleSheet";
import { emulateTextScale } from "./browser/emulateTextScale";
import { createInteractiveServices } from "./createInteractiveServices";
import { scenarios } from "./scenarios";
import { buildNavigationState, createScenarioServices } from "./scenarioSetup";

// `location` has a query only in a browser; on a phone this entry point runs without a scenario.
const query = new URLSearchParams(globalThis.location?.search ?? "");
const language = query.get("language") ?? getLocales()[0].languageTag;
const scenarioName = query.get("scenario");
const scenario = scenarios[scenarioName];

if (scenarioName && !scenario) {
  throw new Error(`Unknown scenario "${scenarioName}". Expected one of: ${Object.keys(scenarios).join(", ")}`);
}
if (globalThis.document) {
  // As on iOS, a multiline field grows with its text, and nothing has a focus ring.
  addStyleSheet("textarea { field-sizing: content } * { outline: none }");
}
if (query.has("textScale")) {
  emulateTextScale(Number(query.get("textScale")));
}

const services = scenario ? createScenarioServices({ ...scenario, language }) : createInteractiveServices(language);
scenario?.prepare?.(services);
const initialNavigationState = buildNavigationState(scenario?.routes);

registerRootComponent(() => <App services={services} initialNavigationState={initialNavigationState} />);

// The screenshot script and the browser tests read this.
globalThis.lindesPreview = {
  scenarioNames: Object.keys(scenarios),
  isReady: () => scenario?.staysOnSplash || !services.splashScreen.isVisible,
  playback:
    scenario?.play && import("./browser/playScenario").then(({ playScenario }) => playScenario(scenario, services)),
};
