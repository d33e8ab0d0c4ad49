import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { buildProvinceVisitsExcept } from "../../dev/buildProvinceVisitsExcept";
import { renderApp } from "../helpers/renderApp";
import { testDataset } from "../helpers/testDataset";

const TABLET_WINDOW = { width: 1180, height: 820, scale: 2 };

async function openCelebration(municipalityCode, options) {
  const { name, provinceCode } = testDataset.getMunicipality(municipalityCode);
  const app = await renderApp({
    storedState: { visits: buildProvinceVisitsExcept(testDataset, municipalityCode) },
    routes: [{ name: "Province", params: { provinceCode } }],
    ...options,
  });
  await app.user.longPress(screen.getByRole("button", { name: new RegExp(`^${name}, `) }));
  return app;
}

async function openConfirmation(options) {
  const app = await renderApp({ routes: [{ name: "Settings" }], ...options });
  await app.user.press(screen.getByRole("button", { name: /^Delete all data/ }));
  return app;
}

describe.each([
  { name: "a confirmation", openDialog: openConfirmation, coveredButton: /^Attributions/, announcement: /^Delete/ },
  {
    name: "the celebration",
    openDialog: (options) => openCelebration("51001", options),
    coveredButton: "Today",
    announcement: /Ceuta$/,
  },
])("$name", ({ openDialog, coveredButton, announcement }) => {
  test("hides the screen behind it from VoiceOver", async () => {
    await openDialog();

    expect(screen.queryByRole("button", { name: coveredButton })).not.toBeOnTheScreen();
  });

  test("returns the screen to VoiceOver after the escape gesture", async () => {
    await openDialog();

    fireEvent(screen.getByTestId("modal"), "accessibilityEscape");

    expect(screen.getByRole("button", { name: coveredButton })).toBeOnTheScreen();
  });

  test("is announced", async () => {
    await openDialog();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(announcement));
  });

  test("keeps a readable width on an iPad", async () => {
    await openDialog({ window: TABLET_WINDOW });

    expect(screen.getByTestId("modal-surface-outer-layer")).toHaveStyle({ width: 400 });
  });
});

test.each([
  ["51001", "Autonomous city complete"],
  ["52001", "Autonomous city complete"],
  ["54001", "Territories complete"],
])("the celebration of marking %s reads %s", async (municipalityCode, expectedText) => {
  await openCelebration(municipalityCode);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
