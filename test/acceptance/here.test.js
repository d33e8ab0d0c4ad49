import { act, screen, within } from "@testing-library/react-native";
import Svg from "react-native-svg";
import { buildAllVisits, buildVisit } from "../../dev/sampleVisits";
import { POSITION_TIMEOUT_MS } from "../../src/features/map/here/requestPosition";
import { longPressMunicipality, waitForCamera } from "../helpers/mapGestures";
import { readStoredVisits } from "../helpers/readStoredVisits";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { testDataset } from "../helpers/testDataset";

const TORRELAGUNA_CODE = "28151";
const TORREMOCHA_CODE = "28153";
const TORRELAGUNA = { latitude: 40.8275, longitude: -3.5385 };
const BAYONNE = { latitude: 43.493, longitude: -1.475 };
const HIDDEN = { includeHiddenElements: true };

const getPanel = () => within(screen.getByTestId("here-panel"));
const getButton = (name) => getPanel().getByRole("button", { name });
const getHeading = (name) => getPanel().getByRole("heading", { name });

function getNearbyLabels() {
  return within(screen.getByTestId("here-nearby"))
    .getAllByRole("button")
    .map((row) => row.props.accessibilityLabel);
}

/** Launches the app with the location stand-in's options and presses "I am here". */
async function openHerePanel({ visits = [], window, ...locationOptions } = {}) {
  const location = { position: TORRELAGUNA, latencyMs: 0, ...locationOptions };
  const app = await renderApp({ storedState: { visits }, standIns: { location }, window });
  await app.user.press(screen.getByRole("button", { name: "I am here" }));
  await waitForCamera();
  return app;
}

async function emitAppStates(services, appStates) {
  await act(async () => appStates.forEach((appState) => services.appLifecycle.setState(appState)));
  await waitForCamera();
}

describe("with a precise position", () => {
  test("shows progress until the position arrives", async () => {
    await openHerePanel({ latencyMs: 5_000 });

    expect(getHeading("Finding you…")).toBeOnTheScreen();
  });

  test("names the municipality", async () => {
    await openHerePanel();

    expect(getHeading("You are in Torrelaguna")).toBeOnTheScreen();
  });

  test.each([
    [1, 1],
    [2, 0],
  ])("at a font scale of %d the name shares its row with %d silhouettes", async (fontScale, expectedCount) => {
    await openHerePanel({ window: { fontScale } });

    expect(within(screen.getByTestId("panel-header")).UNSAFE_queryAllByType(Svg)).toHaveLength(expectedCount);
  });

  test("locates again when the app returns from the background", async () => {
    const { services } = await openHerePanel();
    services.location.setOptions({ position: testDataset.getMunicipality("45168").labelPoint });

    await emitAppStates(services, ["inactive", "background", "active"]);

    expect(getHeading("You are in Toledo")).toBeOnTheScreen();
  });

  test("does not locate while another screen covers the map", async () => {
    const { services, user } = await openHerePanel();
    await user.press(within(screen.getByTestId("here-nearby")).getAllByRole("button")[0]);
    const requestPermission = jest.spyOn(services.location, "requestPermission");

    await emitAppStates(services, ["inactive", "background", "active"]);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test("draws the position on the map", async () => {
    await openHerePanel();
    await waitForCamera();

    expect(screen.getAllByTestId("map-position", HIDDEN)).not.toHaveLength(0);
  });

  test('Mark creates a visit for today with the source "gps"', async () => {
    const app = await openHerePanel();

    await app.user.press(getButton("Mark as visited"));

    expect(await readStoredVisits(app)).toMatchObject([
      { municipalityCode: TORRELAGUNA_CODE, source: "gps", date: "2026-10-12" },
    ]);
  });

  test("Mark stores no coordinate", async () => {
    const { services, user, unmount } = await openHerePanel();

    await user.press(getButton("Mark as visited"));
    await unmount();

    const storedText = JSON.stringify(services.storage.getEntries());
    expect(storedText).toContain(TORRELAGUNA_CODE);
    expect(storedText).not.toMatch(/40\.82|3\.53/);
  });

  test("shows the visit date instead of Mark in a visited municipality", async () => {
    await openHerePanel({ visits: [buildVisit({ municipalityCode: TORRELAGUNA_CODE, date: "2024-03-01" })] });

    expect(getPanel().getByText("1 Mar 2024")).toBeOnTheScreen();
    expect(getPanel().queryByRole("button", { name: "Mark as visited" })).toBeNull();
  });
});

describe("the nearest unvisited municipalities", () => {
  test("are five rows with a distance each", async () => {
    await openHerePanel();

    expect(getNearbyLabels()).toEqual(Array(5).fill(expect.stringMatching(/, [\d.]+\sk?m away$/)));
  });

  test("start with the nearest neighbour", async () => {
    await openHerePanel();

    expect(getNearbyLabels()[0]).toMatch(/^Torremocha de Jarama/);
  });

  test("leave out every visited municipality, however far the next one is", async () => {
    await openHerePanel({ visits: buildAllVisits(testDataset).filter((visit) => visit.municipalityCode !== "35016") });

    expect(getNearbyLabels()).toEqual([expect.stringMatching(/^Las Palmas de Gran Canaria, 1,7\d\d\skm away$/)]);
  });

  test("open Detail when pressed", async () => {
    const { user } = await openHerePanel();

    await user.press(getButton(/^Torremocha de Jarama/));

    expect(await screen.findByRole("heading", { name: "Torremocha de Jarama" })).toBeOnTheScreen();
  });
});

describe("with an accuracy that spans several municipalities", () => {
  const position = { ...TORRELAGUNA, accuracy: 6_000 };

  test("preselects the municipality at the position", async () => {
    await openHerePanel({ position });

    expect(getPanel().getByRole("radio", { checked: true })).toHaveAccessibleName("Torrelaguna, Not visited");
  });

  test("marks only the chosen municipality", async () => {
    const app = await openHerePanel({ position });

    await app.user.press(getPanel().getByRole("radio", { name: /^Torremocha de Jarama/ }));
    await app.user.press(getButton("Mark as visited"));

    expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: TORREMOCHA_CODE, source: "gps" }]);
  });

  test("shows the farther candidates on request", async () => {
    const { user } = await openHerePanel({ position });

    await user.press(getButton(/^Show \d+ more$/));

    expect(getPanel().getAllByRole("radio").length).toBeGreaterThan(4);
  });

  test("suggests Precise Location when it is off", async () => {
    await openHerePanel({ position, permission: "approximate" });

    expect(getPanel().getByText(/Turn on Precise Location/)).toBeOnTheScreen();
  });
});

describe("with the permission denied (acceptance check 7)", () => {
  test("explains why the location is needed", async () => {
    await openHerePanel({ permission: "denied" });

    expect(getPanel().getByText(/needs your location to tell which municipality you are in/)).toBeOnTheScreen();
  });

  test("links to Settings", async () => {
    const { services, user } = await openHerePanel({ permission: "denied" });

    await user.press(getButton("Open Settings"));

    expect(services.links.openedUrls).toEqual(["app-settings:"]);
  });

  test("a long press still marks a municipality", async () => {
    const app = await openHerePanel({ permission: "denied" });

    await longPressMunicipality(TORRELAGUNA_CODE);

    expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: TORRELAGUNA_CODE, source: "manual" }]);
  });

  test("locates on returning from Settings with the permission granted", async () => {
    const { services } = await openHerePanel({ permission: "denied" });
    services.location.setOptions({ permission: "granted" });

    await emitAppStates(services, ["inactive", "background", "inactive", "active"]);

    expect(getHeading("You are in Torrelaguna")).toBeOnTheScreen();
  });

  test("does not ask again when the permission prompt closes", async () => {
    const { services } = await openHerePanel({ permission: "denied" });
    const requestPermission = jest.spyOn(services.location, "requestPermission");

    await emitAppStates(services, ["inactive", "active"]);

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe("without a municipality", () => {
  test.each([
    ["Location Services are off", { hasServicesEnabled: false }],
    ["Couldn’t find you", { failure: "error" }],
    ["Not inside a Spanish municipality", { position: BAYONNE }],
  ])('says "%s"', async (title, locationOptions) => {
    await openHerePanel(locationOptions);

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test("times out when no position arrives", async () => {
    await openHerePanel({ failure: "noResponse" });

    await advanceTime(POSITION_TIMEOUT_MS);

    expect(getHeading("No GPS signal yet")).toBeOnTheScreen();
  });

  test("Retry requests the position again", async () => {
    const { services, user } = await openHerePanel({ failure: "error" });
    services.location.setOptions({ failure: null });

    await user.press(getButton("Retry"));
    await waitForCamera();

    expect(getHeading("You are in Torrelaguna")).toBeOnTheScreen();
  });
});

test("ignores a position that arrives after the panel closed", async () => {
  const { user } = await openHerePanel({ latencyMs: 5_000 });

  await user.press(screen.getByRole("button", { name: "Close" }));
  await advanceTime(5_000);

  expect(screen.queryAllByTestId("map-position", HIDDEN)).toHaveLength(0);
});
