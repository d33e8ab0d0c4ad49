import { screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { getScreenPoint } from "../helpers/mapGestures";
import { renderApp } from "../helpers/renderApp";
import { enterQuery, listPlaceRows, openSearch, showPlaceOnMap } from "../helpers/searchActions";

const MADRID_CODE = "28079";
const CABRALES_CODE = "33008";
const BULNES_ROW_LABEL = "Bulnes, Hamlet in Cabrales, Asturias, Not visited";

function listRowLabels() {
  return listPlaceRows().map((row) => row.props.accessibilityLabel);
}

function getCardHeading() {
  return within(screen.getByTestId("municipality-card")).getByRole("heading");
}

test("a postal code centres the map on its municipality and selects it", async () => {
  const { user } = await renderApp();

  await showPlaceOnMap(user, "28013");

  expect(getCardHeading()).toHaveTextContent("Madrid");
  expect(within(screen.getByTestId("map-settled")).getByTestId(`map-selection-${MADRID_CODE}`)).toBeOnTheScreen();
  const { x, y } = getScreenPoint(MADRID_CODE);
  const uncoveredCenter = { x: 195, y: 356 };
  expect(Math.hypot(x - uncoveredCenter.x, y - uncoveredCenter.y)).toBeLessThan(40);
});

test("a hamlet selects its parent municipality", async () => {
  const { user } = await renderApp();

  await showPlaceOnMap(user, "bulnes");

  expect(getCardHeading()).toHaveTextContent("Cabrales");
});

test("the results follow each keystroke", async () => {
  const { user } = await renderApp();
  await enterQuery(user, "val");
  expect(listRowLabels()[0]).toMatch(/^València,/);

  await user.type(screen.getByRole("search"), "ladolid");

  expect(listRowLabels()[0]).toMatch(/^Valladolid,/);
});

test("a row states the name, type, municipality, province and visited state", async () => {
  const { user } = await renderApp({ storedState: { visits: [buildVisit({ municipalityCode: CABRALES_CODE })] } });

  await enterQuery(user, "bulnes");

  expect(screen.getByRole("button", { name: "Bulnes, Hamlet in Cabrales, Asturias, Visited" })).toBeOnTheScreen();
});

test("the matched part of a name is bold", async () => {
  const { user } = await renderApp();

  await enterQuery(user, "albarraci");

  expect(within(listPlaceRows()[0]).getByText("Albarrací")).toHaveStyle({ fontWeight: "700" });
});

test("a shared postal code has one row per municipality", async () => {
  const { user } = await renderApp();

  await enterQuery(user, "28189");

  expect(screen.getByRole("heading", { name: "3 municipalities share this code" })).toBeOnTheScreen();
  expect(listRowLabels()).toEqual([
    "28189 Torremocha de Jarama, Postal code, Madrid, Not visited",
    "28189 Patones, Postal code, Madrid, Not visited",
    "28189 El Atazar, Postal code, Madrid, Not visited",
  ]);
});

test("a query without a match shows the empty state", async () => {
  const { user } = await renderApp();

  await enterQuery(user, "zzzz");

  expect(screen.getByRole("heading", { name: "No places found" })).toBeOnTheScreen();
});

test("VoiceOver announces the empty state", async () => {
  const { user } = await renderApp();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await enterQuery(user, "zzzz");

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["No places found"]]);
});

test.each(["Albarracín", "Bulnes", "28189", "Gerona"])("the example %s has results", async (query) => {
  const { user } = await renderApp({ routes: [{ name: "Search" }] });

  await user.press(screen.getByRole("button", { name: new RegExp(query) }));

  expect(screen.getByRole("search")).toHaveDisplayValue(query);
  expect(listPlaceRows()).not.toHaveLength(0);
});

test("the placeholder is one word at 200% text size", async () => {
  await renderApp({ routes: [{ name: "Search" }], window: { fontScale: 2 } });

  expect(screen.getByPlaceholderText("Search")).toBeOnTheScreen();
});

test("clearing the text brings the examples back", async () => {
  const { user } = await renderApp();
  await enterQuery(user, "bulnes");

  await user.press(screen.getByRole("button", { name: "Clear text" }));

  expect(screen.getByRole("heading", { name: "Try searching for" })).toBeOnTheScreen();
});

test("the return key chooses a single result", async () => {
  const { user } = await renderApp();
  await enterQuery(user, "2801");

  await user.type(screen.getByRole("search"), "3", { submitEditing: true });

  expect(getCardHeading()).toHaveTextContent("Madrid");
});

test("the return key does not choose among several results", async () => {
  const { user } = await renderApp();
  await enterQuery(user, "2818");

  await user.type(screen.getByRole("search"), "9", { submitEditing: true });

  expect(listPlaceRows()).toHaveLength(3);
});

test("Cancel returns to the map with nothing selected", async () => {
  const { user } = await renderApp();
  await enterQuery(user, "bulnes");

  await user.press(screen.getByRole("button", { name: "Cancel" }));

  expect(screen.getByRole("button", { name: "Search" })).toBeOnTheScreen();
  expect(screen.queryByTestId("municipality-card")).not.toBeOnTheScreen();
});

test("a chosen place is listed as recent after a relaunch", async () => {
  const firstLaunch = await renderApp();
  await showPlaceOnMap(firstLaunch.user, "bulnes");
  await firstLaunch.unmount();

  const { user } = await renderApp({ services: firstLaunch.services });
  await openSearch(user);

  expect(listRowLabels()).toEqual([BULNES_ROW_LABEL]);
});

test("Clear removes the recent places", async () => {
  const place = { label: "Bulnes", kind: "entity", placeType: "hamlet", municipalityCode: CABRALES_CODE };
  const { user } = await renderApp({ storedState: { recentSearches: { places: [place] } } });
  await openSearch(user);

  await user.press(screen.getByRole("button", { name: "Clear recent places" }));

  expect(listRowLabels()).toEqual([]);
});
