import { act, render, userEvent, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { App } from "../../app/App";
import { dismissToasts } from "../../components/toasts";
import { buildNavigationState, createScenarioServices } from "../../dev/scenarioSetup";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Whole-app tests run on fake timers: `findBy`, `waitFor` and `user` advance them.
beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(async () => {
  // The toast queue is module state, which outlives the unmounted app.
  await act(async () => dismissToasts());
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Advances the fake timers and applies the updates that they cause. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the whole app on stand-ins and waits for its first screen. It takes a scenario's keys, or the `services` of
 * an earlier launch to relaunch on the same device. `window` overrides the phone's dimensions.
 */
export async function renderApp({ routes, window, services: existingServices, ...scenario } = {}) {
  const services = existingServices ?? createScenarioServices(scenario);
  const dimensions = { ...PHONE_WINDOW, ...window };
  Dimensions.set({ window: dimensions, screen: dimensions });
  services.splashScreen.isVisible = true;

  const view = render(<App services={services} initialNavigationState={buildNavigationState(routes)} />);
  await waitFor(() => expect(services.splashScreen.isVisible).toBe(false));
  await advanceTime(0);

  async function unmount() {
    view.unmount();
    await advanceTime(0);
  }
  return { services, user: userEvent.setup(), unmount };
}
