import { screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { MAX_SCALE } from "../../src/features/map/own/cameraMath";
import {
  getMapScale,
  getScreenPoint,
  matchPoint,
  panMap,
  pinchMap,
  pressMap,
  projectToScreen,
  renderFocusedMap,
  tapMunicipality,
  waitForCamera,
} from "../helpers/mapGestures";
import { renderApp } from "../helpers/renderApp";
import { resizeWindow } from "../helpers/resizeWindow";
import { describeWithFullDataset } from "../helpers/testDataset";

const TOLEDO_CODE = "45168";
const LLOCNOU_CODE = "46152";
const LA_OROTAVA_CODE = "38026";
const ALBORAN_ISLAND = { latitude: 35.939, longitude: -3.035 };
const TABLET_PORTRAIT = { width: 820, height: 1180 };
const TABLET_LANDSCAPE = { width: 1180, height: 820 };
const SPLIT_VIEW = { width: 320, height: 820 };

const queryShowAllButton = () => screen.queryByRole("button", { name: "Show all of Spain" });

describe("a pinch", () => {
  test("zooms about the fingers", async () => {
    await renderApp();
    const focalPoint = getScreenPoint(TOLEDO_CODE);
    const homeScale = getMapScale();

    await pinchMap(focalPoint, 6);
    await waitForCamera();

    expect(getMapScale()).toBeCloseTo(homeScale * 6);
    expect(getScreenPoint(TOLEDO_CODE)).toEqual(matchPoint(focalPoint));
  });

  test("below the smallest scale returns to the whole country", async () => {
    await renderApp();
    const homePoint = getScreenPoint(TOLEDO_CODE);

    await pinchMap({ x: 40, y: 200 }, 0.3);
    await waitForCamera();

    expect(getScreenPoint(TOLEDO_CODE)).toEqual(matchPoint(homePoint));
  });

  test("beyond the largest scale returns to it", async () => {
    await renderApp();

    await pinchMap(getScreenPoint(TOLEDO_CODE), 5_000);
    await waitForCamera();

    expect(getMapScale()).toBeCloseTo(MAX_SCALE);
  });

  test("goes deep enough to press Llocnou de la Corona 20 pt off its centre", async () => {
    await renderApp();
    await pinchMap(getScreenPoint(LLOCNOU_CODE), 5_000);
    await waitForCamera();
    const { x, y } = getScreenPoint(LLOCNOU_CODE);

    await pressMap("tap", { x: x + 14, y: y + 14 });

    expect(screen.getByRole("heading", { name: "Llocnou de la Corona" })).toBeOnTheScreen();
  });
});

describe("a pan", () => {
  test("moves the map with the finger", async () => {
    await renderFocusedMap(TOLEDO_CODE);
    const { x, y } = getScreenPoint(TOLEDO_CODE);

    await panMap({ translationX: 50, translationY: -80 });
    await waitForCamera();

    expect(getScreenPoint(TOLEDO_CODE)).toEqual(matchPoint({ x: x + 50, y: y - 80 }));
  });

  test("continues after a fast release", async () => {
    await renderFocusedMap(TOLEDO_CODE);
    const { x } = getScreenPoint(TOLEDO_CODE);

    await panMap({ translationX: 50, velocityX: 1_000 });
    await waitForCamera();

    expect(getScreenPoint(TOLEDO_CODE).x).toBeGreaterThan(x + 200);
  });

  test("cannot leave the country out of view", async () => {
    await renderApp();
    await pinchMap(getScreenPoint(LA_OROTAVA_CODE), 2);
    await waitForCamera();

    await panMap({ translationX: 5_000 });
    await waitForCamera();

    expect(getScreenPoint(LA_OROTAVA_CODE).x).toBeLessThan(Dimensions.get("window").width);
  });
});

test("a double tap zooms in about the tapped point", async () => {
  await renderApp();
  const point = getScreenPoint(TOLEDO_CODE);
  const homeScale = getMapScale();

  await pressMap("double-tap", point);
  await waitForCamera();

  expect(getMapScale()).toBeCloseTo(homeScale * 3);
  expect(getScreenPoint(TOLEDO_CODE)).toEqual(matchPoint(point));
});

test("Show all returns to the whole country and then disappears", async () => {
  const { user } = await renderApp();
  const homePoint = getScreenPoint(TOLEDO_CODE);
  await pinchMap({ x: 100, y: 300 }, 8);
  await waitForCamera();

  await user.press(queryShowAllButton());
  await waitForCamera();

  expect(getScreenPoint(TOLEDO_CODE)).toEqual(matchPoint(homePoint));
  expect(queryShowAllButton()).not.toBeOnTheScreen();
});

describe("focusCode", () => {
  test.each([TOLEDO_CODE, LA_OROTAVA_CODE])("selects %s between the header and the card", async (code) => {
    await renderFocusedMap(code);

    const { x, y } = getScreenPoint(code);
    expect(Math.hypot(x - 195, y - 356)).toBeLessThan(90);
    expect(screen.getByTestId(`map-selection-${code}`)).toBeOnTheScreen();
  });

  test("is ignored when it is unknown", async () => {
    await renderFocusedMap("99999");

    expect(screen.queryByTestId("municipality-card")).not.toBeOnTheScreen();
  });
});

describeWithFullDataset("I am here", () => {
  test("shows a position on an islet that is far from the rest of its municipality", async () => {
    const { user } = await renderApp({ standIns: { location: { position: ALBORAN_ISLAND, latencyMs: 0 } } });

    await user.press(screen.getByRole("button", { name: "I am here" }));
    await screen.findByRole("heading", { name: /^You are in/ });
    await waitForCamera();

    const { x, y } = projectToScreen(ALBORAN_ISLAND);
    expect(Math.hypot(x - 195, y - 380)).toBeLessThan(130);
  });
});

test("a municipality tapped where the card opens moves above it", async () => {
  await renderApp();
  await pinchMap(getScreenPoint(TOLEDO_CODE), 10);
  await panMap({ translationY: 700 - getScreenPoint(TOLEDO_CODE).y });
  await waitForCamera();

  await tapMunicipality(TOLEDO_CODE);
  await waitForCamera();

  expect(getScreenPoint(TOLEDO_CODE).y).toBeLessThan(620);
});

test("a tap where the card opens keeps a zoom that has not settled yet", async () => {
  await renderApp();
  await pinchMap(getScreenPoint(TOLEDO_CODE), 10);
  await panMap({ translationY: 700 - getScreenPoint(TOLEDO_CODE).y });
  await waitForCamera();
  const point = getScreenPoint(TOLEDO_CODE);
  const scale = getMapScale();

  await pinchMap(point, 2);
  await pressMap("tap", point);
  await waitForCamera();

  expect(getMapScale()).toBeCloseTo(scale * 2);
});

test("the camera survives a round trip through the Apple Maps layer", async () => {
  const { user } = await renderFocusedMap(LA_OROTAVA_CODE, TABLET_LANDSCAPE);
  const point = getScreenPoint(LA_OROTAVA_CODE);

  await user.press(screen.getByRole("button", { name: "Layer" }));
  await waitForCamera();
  await user.press(screen.getByRole("button", { name: "Layer" }));
  await waitForCamera();

  expect(getScreenPoint(LA_OROTAVA_CODE)).toEqual(matchPoint(point));
});

describe("on an iPad", () => {
  test("the card is a side panel, and the toolbar stays available", async () => {
    await renderFocusedMap(TOLEDO_CODE, TABLET_LANDSCAPE);

    expect(within(screen.getByTestId("side-panel")).getByRole("heading", { name: "Toledo" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Search" })).toBeOnTheScreen();
  });

  test("a municipality tapped above the side panel does not move", async () => {
    await renderApp({ window: TABLET_PORTRAIT });
    await pinchMap(getScreenPoint(TOLEDO_CODE), 10);
    await panMap({ translationX: 350 });
    await waitForCamera();
    const point = getScreenPoint(TOLEDO_CODE);

    await tapMunicipality(TOLEDO_CODE);
    await waitForCamera();

    expect(getScreenPoint(TOLEDO_CODE)).toEqual(matchPoint(point));
  });

  test("rotation keeps the zoom and the selection", async () => {
    await renderFocusedMap(TOLEDO_CODE, TABLET_LANDSCAPE);
    const scale = getMapScale();

    await resizeWindow(TABLET_PORTRAIT);

    expect(getMapScale()).toBeCloseTo(scale);
    expect(screen.getByRole("heading", { name: "Toledo" })).toBeOnTheScreen();
  });

  test("Split View turns the side panel into a sheet, with the selection in view", async () => {
    await renderFocusedMap(TOLEDO_CODE, TABLET_LANDSCAPE);

    await resizeWindow(SPLIT_VIEW);

    expect(screen.queryByTestId("side-panel")).not.toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Toledo" })).toBeOnTheScreen();
    expect(Math.abs(getScreenPoint(TOLEDO_CODE).x - SPLIT_VIEW.width / 2)).toBeLessThan(60);
  });

  test("Split View does not return to a focused municipality after Show all", async () => {
    const { user } = await renderFocusedMap(TOLEDO_CODE, TABLET_LANDSCAPE);
    await user.press(queryShowAllButton());
    await waitForCamera();

    await resizeWindow(SPLIT_VIEW);

    expect(queryShowAllButton()).not.toBeOnTheScreen();
  });

  test("Split View refits the whole country", async () => {
    await renderApp({ window: TABLET_LANDSCAPE });

    await resizeWindow(SPLIT_VIEW);

    expect(getMapScale()).toBeLessThan(SPLIT_VIEW.width / 13.6);
    expect(queryShowAllButton()).not.toBeOnTheScreen();
  });
});
