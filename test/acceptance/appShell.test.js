import { act, screen } from "@testing-library/react-native";
import { createScenarioServices } from "../../dev/scenarioSetup";
import { renderApp } from "../helpers/renderApp";

test("the widget's link returns to the Map", async () => {
  const { services } = await renderApp({ routes: [{ name: "Settings" }, { name: "Attributions" }] });

  await act(async () => services.links.receiveUrl("lindes://map"));

  expect(screen.getByRole("button", { name: "I am here" })).toBeOnTheScreen();
});

describe("after an error in rendering", () => {
  async function openFailingScreen() {
    const { user } = await renderApp({ services: { ...createScenarioServices({}), appInfo: undefined } });
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    await user.press(screen.getByRole("button", { name: "Settings" }));
    consoleError.mockRestore();
    return user;
  }

  test("a screen says that the visits are safe", async () => {
    await openFailingScreen();

    expect(screen.getByText(/Your saved visits are still on this device/)).toBeOnTheScreen();
  });

  test("Back to the map reopens the app", async () => {
    const user = await openFailingScreen();

    await user.press(screen.getByRole("button", { name: "Back to the map" }));

    expect(await screen.findByRole("button", { name: "I am here" })).toBeOnTheScreen();
  });
});
