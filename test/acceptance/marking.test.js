import { fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, processColor } from "react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { getMapScale, getScreenPoint, longPressMunicipality, pressMap, tapMunicipality } from "../helpers/mapGestures";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { testDataset } from "../helpers/testDataset";

const TOLEDO_CODE = "45168";
const LA_OROTAVA_CODE = "38026";
const SEA_POINT = { x: 200, y: 130 };
const HIDDEN = { includeHiddenElements: true };
const TOLEDO_VISITED = { visits: [buildVisit({ municipalityCode: TOLEDO_CODE, date: "2024-03-01" })] };

const getCard = () => within(screen.getByTestId("municipality-card"));
const getHoldButton = () => screen.getByRole("button", { name: "Hold to mark as visited" });
const queryProgress = (count) => screen.queryByLabelText(`${count} of 8,220 municipalities, 0.0% visited`, HIDDEN);

describe("a fresh install (acceptance check 1)", () => {
  test("outlines the country and fills nothing", async () => {
    await renderApp();

    for (const kind of ["municipality", "province", "coast"]) {
      expect(screen.getAllByTestId(`map-border-${kind}`)).not.toHaveLength(0);
    }
    expect(screen.queryAllByTestId(/^map-fill-/)).toHaveLength(0);
  });

  test("shows the hint and no progress", async () => {
    await renderApp();

    expect(screen.getByText("Long-press a municipality to mark it")).toBeOnTheScreen();
    expect(queryProgress(0)).toBeOnTheScreen();
  });

  test("links to the photo scan", async () => {
    const { user } = await renderApp();

    await user.press(screen.getByRole("link", { name: "Find past trips in your photos" }));

    expect(await screen.findByRole("button", { name: /scan/i })).toBeOnTheScreen();
  });
});

describe("a long press (acceptance check 2)", () => {
  test("fills an unvisited municipality in its province's colour", async () => {
    await renderApp();

    await longPressMunicipality(TOLEDO_CODE);

    const expectedColor = processColor(testDataset.getProvince("45").colorHex);
    expect(screen.getByTestId("map-fill-45", HIDDEN).props.fill.payload).toBe(expectedColor);
  });

  test("opens Detail with today's date", async () => {
    await renderApp();

    await longPressMunicipality(TOLEDO_CODE);

    expect(await screen.findByRole("heading", { name: "Toledo" })).toBeOnTheScreen();
    expect(screen.getByText("12 Oct 2026")).toBeOnTheScreen();
  });

  test("plays a haptic", async () => {
    const { services } = await renderApp();

    await longPressMunicipality(TOLEDO_CODE);

    expect(services.haptics.playedEffects).toEqual(["mark"]);
  });

  test("fades the fill in under a cover that is then removed", async () => {
    await renderApp();

    await longPressMunicipality(TOLEDO_CODE);
    expect(screen.getByTestId("map-new-fill-cover", HIDDEN)).toBeOnTheScreen();
    await advanceTime(600);

    expect(screen.queryByTestId("map-new-fill-cover", HIDDEN)).not.toBeOnTheScreen();
  });

  test("marks a municipality in the Canaries inset", async () => {
    await renderApp();

    await longPressMunicipality(LA_OROTAVA_CODE);

    expect(await screen.findByRole("heading", { name: "La Orotava" })).toBeOnTheScreen();
  });

  test("only opens Detail for a visited municipality", async () => {
    const { services } = await renderApp({ storedState: TOLEDO_VISITED });

    await longPressMunicipality(TOLEDO_CODE);

    expect(await screen.findByText("1 Mar 2024")).toBeOnTheScreen();
    expect(services.haptics.playedEffects).toEqual([]);
  });

  test("does nothing on the empty sea where the Canaries would be without their inset", async () => {
    await renderApp();
    const { x, y } = getScreenPoint(LA_OROTAVA_CODE);

    await pressMap("long-press", { x: x - 9.2 * getMapScale(), y: y + 6.2 * getMapScale() });

    expect(queryProgress(0)).toBeOnTheScreen();
  });

  test("does nothing at sea", async () => {
    await renderApp();

    await pressMap("long-press", SEA_POINT);

    expect(screen.getByText("Long-press a municipality to mark it")).toBeOnTheScreen();
  });
});

describe("a tap (acceptance check 3)", () => {
  test("shows the card and creates no visit", async () => {
    await renderApp();

    await tapMunicipality(LA_OROTAVA_CODE);

    expect(getCard().getByRole("heading", { name: "La Orotava" })).toBeOnTheScreen();
    expect(getCard().getByText(/^Santa Cruz de Tenerife/)).toBeOnTheScreen();
    expect(getCard().getByText("Not visited")).toBeOnTheScreen();
    expect(queryProgress(0)).toBeOnTheScreen();
  });

  test("shows the date of a visited municipality", async () => {
    await renderApp({ storedState: TOLEDO_VISITED });

    await tapMunicipality(TOLEDO_CODE);

    expect(getCard().getByText("Visited")).toBeOnTheScreen();
    expect(getCard().getByText("1 Mar 2024")).toBeOnTheScreen();
  });

  test("at sea closes the card", async () => {
    await renderApp();
    await tapMunicipality(TOLEDO_CODE);

    await pressMap("tap", SEA_POINT);

    expect(screen.queryByTestId("municipality-card")).not.toBeOnTheScreen();
  });
});

describe("the card", () => {
  test("marks when its button is held", async () => {
    const { user } = await renderApp();
    await tapMunicipality(TOLEDO_CODE);

    await user.longPress(getHoldButton());

    expect(await screen.findByText("12 Oct 2026")).toBeOnTheScreen();
    expect(queryProgress(1)).toBeOnTheScreen();
  });

  test("asks for a longer hold after a short press", async () => {
    const { user } = await renderApp();
    await tapMunicipality(TOLEDO_CODE);

    await user.press(getHoldButton());

    expect(screen.getByText("Keep holding to mark")).toBeOnTheScreen();
    expect(queryProgress(0)).toBeOnTheScreen();
  });

  test.each([
    { fontScale: 1, silhouetteCount: 1 },
    { fontScale: 2, silhouetteCount: 0 },
  ])("has $silhouetteCount silhouettes at font scale $fontScale", async ({ fontScale, silhouetteCount }) => {
    await renderApp({ window: { width: 390, height: 844, fontScale } });

    await tapMunicipality(TOLEDO_CODE);

    expect(screen.getByTestId("municipality-card").findAllByType("RNSVGSvgView")).toHaveLength(silhouetteCount);
  });

  test("is announced to VoiceOver", async () => {
    await renderApp();

    await tapMunicipality(TOLEDO_CODE);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Toledo selected");
  });

  test("marks on a VoiceOver double tap", async () => {
    await renderApp();
    await tapMunicipality(TOLEDO_CODE);

    fireEvent(getHoldButton(), "accessibilityTap");

    expect(await screen.findByText("12 Oct 2026")).toBeOnTheScreen();
  });

  test("opens Detail for an unvisited municipality without marking it", async () => {
    const { user } = await renderApp();
    await tapMunicipality(TOLEDO_CODE);

    await user.press(screen.getByRole("button", { name: "Details" }));

    expect(screen.queryByTestId("municipality-card")).not.toBeOnTheScreen();
    expect(await screen.findByRole("heading", { name: "Toledo" })).toBeOnTheScreen();
    expect(queryProgress(0)).toBeOnTheScreen();
  });

  test("opens the visit of a visited municipality", async () => {
    const { user } = await renderApp({ storedState: TOLEDO_VISITED });
    await tapMunicipality(TOLEDO_CODE);

    await user.press(screen.getByRole("button", { name: "Open visit" }));

    expect(await screen.findByRole("button", { name: /^Unmark/ })).toBeOnTheScreen();
  });

  test("uncovers the toolbar when it is closed", async () => {
    const { user } = await renderApp();
    await tapMunicipality(TOLEDO_CODE);
    expect(screen.queryByRole("button", { name: "Search" })).not.toBeOnTheScreen();

    await user.press(screen.getByRole("button", { name: "Close" }));

    expect(screen.getByRole("button", { name: "Search" })).toBeOnTheScreen();
  });
});
