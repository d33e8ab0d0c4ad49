import { screen } from "@testing-library/react-native";
import ConfettiCannon from "react-native-confetti-cannon";
import { useReducedMotion } from "react-native-reanimated";
import { buildProvinceVisitsExcept } from "../../dev/buildProvinceVisitsExcept";
import { buildVisit } from "../../dev/sampleVisits";
import { pickInSettings, pressButton } from "../helpers/backupActions";
import { buildBackupText } from "../helpers/buildBackupText";
import { longPressMunicipality } from "../helpers/mapGestures";
import { buildAssetIn } from "../helpers/photoAssets";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { renderScannedApp } from "../helpers/scanActions";
import { testDataset } from "../helpers/testDataset";
import { unmarkInDetail } from "../helpers/unmarkInDetail";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

const CONFETTI_DURATION_MS = 4000;
const JEREZ_CODE = "11020";
const VITORIA_CODE = "01059";
const CADIZ = testDataset.getProvince("11");
const LAST_VISIT = buildVisit({ municipalityCode: JEREZ_CODE });
const storedState = { visits: buildProvinceVisitsExcept(testDataset, JEREZ_CODE) };

const renderCannon = jest.spyOn(ConfettiCannon.prototype, "render");

beforeEach(() => {
  renderCannon.mockClear();
  useReducedMotion.mockReturnValue(false);
});

/** Returns each ConfettiCannon whose animation has started in this test. */
function getStartedCannons() {
  return [...new Set(renderCannon.mock.contexts)].filter((cannon) => cannon.sequence);
}

async function renderCompletedApp() {
  const app = await renderApp({ storedState });
  await longPressMunicipality(JEREZ_CODE);
  return app;
}

async function relaunchOnStats({ services, unmount }) {
  await unmount();
  await renderApp({ services, routes: [{ name: "Stats" }] });
}

function getCompleteRow() {
  return screen.getByRole("button", { name: /^Cádiz, .*Complete$/ });
}

test("acceptance check 5: the last mark plays confetti once, and Stats shows the badge", async () => {
  const app = await renderCompletedApp();
  await advanceTime(CONFETTI_DURATION_MS);

  await relaunchOnStats(app);

  expect(getStartedCannons()).toHaveLength(1);
  expect(getCompleteRow()).toBeOnTheScreen();
});

test("the confetti has the province's colour", async () => {
  await renderCompletedApp();

  const opaqueColors = getStartedCannons()[0].props.colors.map((color) => color.slice(0, 7));
  expect(new Set(opaqueColors)).toEqual(new Set([CADIZ.colorHex]));
});

test("the card stays after the confetti has been removed", async () => {
  await renderCompletedApp();

  await advanceTime(CONFETTI_DURATION_MS);

  expect(screen.queryByTestId("confetti-1", { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText("Province complete")).toBeOnTheScreen();
});

test("the card opens the province's share image", async () => {
  const { user } = await renderCompletedApp();

  await pressButton(user, "Share the map");

  expect(await screen.findByRole("button", { name: "Share image" })).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /Cádiz/ })).toBeOnTheScreen();
});

test("completing, unmarking and completing again celebrates twice", async () => {
  const { user } = await renderCompletedApp();
  await pressButton(user, "Not now");
  await unmarkInDetail(user);

  await longPressMunicipality(JEREZ_CODE);

  expect(getStartedCannons()).toHaveLength(2);
});

test("a scan that completes two provinces celebrates once, over the scan screen", async () => {
  const visits = [...storedState.visits, ...buildProvinceVisitsExcept(testDataset, VITORIA_CODE)];
  const { user } = await renderScannedApp([buildAssetIn(JEREZ_CODE), buildAssetIn(VITORIA_CODE)], { visits });

  await pressButton(user, "Import 2 visits");

  expect(getStartedCannons()).toHaveLength(1);
  expect(screen.getByRole("heading", { name: "2 provinces at once" })).toBeOnTheScreen();
});

test("sync earns the badge without a celebration", async () => {
  const files = new Map([["tablet", { visits: [LAST_VISIT] }]]);

  await renderApp({ storedState, standIns: { syncStore: { files } }, routes: [{ name: "Stats" }] });
  await advanceTime(CONFETTI_DURATION_MS);

  expect(getCompleteRow()).toBeOnTheScreen();
  expect(getStartedCannons()).toHaveLength(0);
});

test("a restored backup earns the badge without a celebration", async () => {
  const app = await renderApp({ storedState, routes: [{ name: "Settings" }] });
  await pickInSettings(app, buildBackupText({ visits: [LAST_VISIT] }));

  await pressButton(app.user, "Merge with my visits");
  await relaunchOnStats(app);

  expect(getCompleteRow()).toBeOnTheScreen();
  expect(getStartedCannons()).toHaveLength(0);
});

test("Reduce Motion replaces the confetti with a fade in the province's colour", async () => {
  useReducedMotion.mockReturnValue(true);

  await renderCompletedApp();

  expect(getStartedCannons()).toHaveLength(0);
  expect(screen.getByTestId("celebration-fade", { includeHiddenElements: true })).toHaveStyle({
    backgroundColor: CADIZ.colorHex,
  });
});
