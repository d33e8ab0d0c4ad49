import { act, screen } from "@testing-library/react-native";
import { buildDetailScenario, PATONES_CODE } from "../../dev/buildDetailScenario";
import { readStoredData } from "../../src/redux/persistence/readStoredData";
import { advanceTime, renderApp } from "./renderApp";

// Long enough for a store update to reach storage, and shorter than the note's save delay.
const WRITE_DELAY_MS = 100;

/** Launches the whole app on Detail. `options` are those of buildDetailScenario. */
export async function renderDetail(options = {}) {
  const scenario = buildDetailScenario(options);
  const app = await renderApp(scenario);
  const { services, user } = app;
  await advanceTime(WRITE_DELAY_MS);

  return {
    ...app,

    async pressButton(name) {
      await user.press(await screen.findByRole("button", { name }));
      await advanceTime(WRITE_DELAY_MS);
    },

    async setAppState(appState) {
      await act(async () => services.appLifecycle.setState(appState));
      await advanceTime(WRITE_DELAY_MS);
    },

    async readStoredVisit() {
      await advanceTime(WRITE_DELAY_MS);
      const { sliceStates } = await readStoredData(services.storage);
      return sliceStates.visits.records[options.municipalityCode ?? PATONES_CODE];
    },

    async relaunchApp() {
      await app.unmount();
      await renderApp({ services, routes: scenario.routes });
    },
  };
}
