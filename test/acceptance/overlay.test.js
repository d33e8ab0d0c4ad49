import { screen, within } from "@testing-library/react-native";
import { processColor, StyleSheet } from "react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { calculateBbox } from "../../src/geo/bbox";
import { getMapScale, getScreenPoint, panMap, pressMap, waitForCamera } from "../helpers/mapGestures";
import { renderApp } from "../helpers/renderApp";
import { resizeWindow } from "../helpers/resizeWindow";
import { showPlaceOnMap } from "../helpers/searchActions";
import { describeWithFullDataset, testDataset } from "../helpers/testDataset";

const MADRID = testDataset.getMunicipality("28079");
const OVERLAY_SETTINGS = { mapMode: "overlay" };
const MADRID_VISITS = [buildVisit({ municipalityCode: MADRID.code })];
/** The centre of the area between the header and the card. */
const FOCUS_POINT = { x: 195, y: 356 };

async function pressButton(user, name) {
  await user.press(screen.getByRole("button", { name }));
  await waitForCamera();
}

/** Returns the centre and the width of the first polygon with testID, as the stand-in draws it. */
function measurePolygon(testID) {
  const { d: path } = screen.getAllByTestId(testID)[0].props;
  const [left, top, right, bottom] = calculateBbox(path.match(/-?[\d.]+/g).map(Number));
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left };
}

/** Matches an object whose numbers are each within 5 points of those in expected. */
function matchPoints(expected) {
  return Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value, -1)]));
}

/** Launches the app with the camera on Madrid and no card. */
async function renderAppOnMadrid(scenario) {
  const app = await renderApp({ ...scenario, routes: [{ name: "Map", params: { focusCode: MADRID.code } }] });
  await waitForCamera();
  await pressButton(app.user, "Close");
  return app;
}

test("in overlay mode a visited municipality is a 40% fill of its province colour over the base map", async () => {
  const { user } = await renderApp({ storedState: { visits: MADRID_VISITS } });

  await pressButton(user, "Layer");

  const fill = within(screen.getByTestId("base-map")).getByTestId("overlay-fill");
  expect(fill.props.fill.payload).toBe(processColor(`${testDataset.getProvince("28").colorHex}66`));
});

test("the overlay mode persists across a relaunch", async () => {
  const { user, services, unmount } = await renderApp();
  await pressButton(user, "Layer");
  await unmount();

  await renderApp({ services });

  expect(screen.getByTestId("base-map")).toBeOnTheScreen();
});

test("the base map's legal link stays above an open card", async () => {
  const cardHeight = 204;

  await renderApp({
    storedState: { settings: OVERLAY_SETTINGS },
    routes: [{ name: "Map", params: { focusCode: MADRID.code } }],
  });

  expect(StyleSheet.flatten(screen.getByText("Legal").props.style).bottom).toBeGreaterThanOrEqual(cardHeight);
});

describe("pressing", () => {
  test("a tap shows the card and marks nothing", async () => {
    await renderAppOnMadrid({ storedState: { settings: OVERLAY_SETTINGS } });

    await pressMap("tap", FOCUS_POINT);

    expect(within(screen.getByTestId("municipality-card")).getByRole("heading")).toHaveTextContent("Madrid");
    expect(screen.queryByTestId("overlay-fill")).not.toBeOnTheScreen();
  });

  test.each([true, false])("a long press marks the municipality when hasTiles is %s", async (hasTiles) => {
    await renderAppOnMadrid({ storedState: { settings: OVERLAY_SETTINGS }, standIns: { baseMap: { hasTiles } } });

    await pressMap("long-press", FOCUS_POINT);
    await waitForCamera();

    expect(screen.getByText("Visit date")).toBeOnTheScreen();
    expect(screen.getByTestId("overlay-fill", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("a long press on the sea marks nothing", async () => {
    await renderApp({ storedState: { settings: OVERLAY_SETTINGS } });

    await pressMap("long-press", { x: 20, y: 200 });

    expect(screen.getByText("Long-press a municipality to mark it")).toBeOnTheScreen();
  });

  test("a tap near the dot of a tiny territory selects it", async () => {
    await renderApp({ storedState: { settings: OVERLAY_SETTINGS } });
    const { cx, cy } = screen.getByTestId("overlay-dot-52001").props;

    await pressMap("tap", { x: cx, y: cy + 15 });

    expect(within(screen.getByTestId("municipality-card")).getByRole("heading")).toHaveTextContent("Melilla");
  });
});

describe("the camera", () => {
  const storedState = { visits: MADRID_VISITS, settings: OVERLAY_SETTINGS };

  test.each(["Toledo", "La Orotava"])("search centres %s above the card", async (query) => {
    const { user } = await renderApp({ storedState });

    await showPlaceOnMap(user, query);

    expect(measurePolygon("overlay-selection")).toMatchObject(matchPoints(FOCUS_POINT));
  });

  test("carries over from the own map", async () => {
    const { user } = await renderAppOnMadrid({ storedState: { visits: MADRID_VISITS } });
    const [west, , east] = MADRID.mainBbox;
    const width = (east - west) * getMapScale();

    await pressButton(user, "Layer");

    expect(measurePolygon("overlay-fill")).toEqual(matchPoints({ ...FOCUS_POINT, width }));
  });

  test("carries a pan over to the own map", async () => {
    const { user } = await renderAppOnMadrid({ storedState: { visits: MADRID_VISITS } });
    const { x, y } = getScreenPoint(MADRID.code);
    await pressButton(user, "Layer");
    await panMap({ translationX: 90, translationY: -60 });
    await waitForCamera();

    await pressButton(user, "Layer");

    expect(getScreenPoint(MADRID.code)).toEqual(matchPoints({ x: x + 90, y: y - 60 }));
  });

  test("moves a tapped municipality out from under the card", async () => {
    await renderAppOnMadrid({ storedState });
    await panMap({ translationY: 340 });
    await waitForCamera();

    await pressMap("tap", measurePolygon("overlay-fill"));
    await waitForCamera();

    expect(measurePolygon("overlay-selection").y).toBeLessThan(620);
  });

  test("fits the whole country again after a rotation", async () => {
    await renderApp({ storedState, window: { width: 820, height: 1180 } });
    await waitForCamera();

    await resizeWindow({ width: 1180, height: 820 });

    expect(screen.queryByRole("button", { name: "Show all of Spain" })).not.toBeOnTheScreen();
  });

  test("Show all of Spain brings the Canaries into view", async () => {
    const { user } = await renderAppOnMadrid({
      storedState: { ...storedState, visits: [buildVisit({ municipalityCode: "38026" })] },
    });

    await pressButton(user, "Show all of Spain");

    expect(measurePolygon("overlay-fill").x).toBeGreaterThan(0);
    expect(screen.queryByRole("button", { name: "Show all of Spain" })).not.toBeOnTheScreen();
  });
});

test("I am here draws the position inside the selected municipality", async () => {
  const position = { ...MADRID.labelPoint, accuracy: 10 };
  const { user } = await renderApp({
    storedState: { settings: OVERLAY_SETTINGS },
    standIns: { location: { position } },
  });

  await pressButton(user, "I am here");
  await waitForCamera();

  const { x, y, width } = measurePolygon("overlay-selection");
  const { cx, cy } = screen.getByTestId("overlay-position").props;
  expect(Math.hypot(cx - x, cy - y)).toBeLessThan(width / 2);
});

describeWithFullDataset("I am here on Alborán", () => {
  test("shows the position, which is far from the rest of Almería", async () => {
    const { user } = await renderApp({
      storedState: { settings: OVERLAY_SETTINGS },
      standIns: { location: { position: { latitude: 35.939, longitude: -3.035 } } },
    });

    await pressButton(user, "I am here");
    await waitForCamera();

    const { cx, cy } = screen.getByTestId("overlay-position").props;
    expect(Math.hypot(cx - FOCUS_POINT.x, cy - FOCUS_POINT.y)).toBeLessThan(160);
  });
});
