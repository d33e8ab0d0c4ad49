import { buildStoredEntries } from "./buildStoredEntries";
import { createStandInServices } from "./createStandInServices";
import { loadDevDataset } from "./loadDevDataset";

/** Returns stand-in services whose storage holds `storedState`, an object or a function of `{ dataset }`. */
export function createScenarioServices({ storedState, standIns = {}, language }) {
  const state = typeof storedState === "function" ? storedState({ dataset: loadDevDataset() }) : storedState;
  const entries = { ...(state && buildStoredEntries(state)), ...standIns.storage?.entries };
  return createStandInServices({ ...standIns, language, storage: { ...standIns.storage, entries } });
}

/** Returns the navigation state with `routes` on top of Map. A first route named Map sets the Map's params. */
export function buildNavigationState(routes = []) {
  return { routes: routes[0]?.name === "Map" ? routes : [{ name: "Map" }, ...routes] };
}
