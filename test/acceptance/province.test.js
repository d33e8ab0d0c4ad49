import { fireEvent, screen, within } from "@testing-library/react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { readStoredVisits } from "../helpers/readStoredVisits";
import { renderApp } from "../helpers/renderApp";

const AJALVIR_CODE = "28002";
const AJALVIR_VISIT = buildVisit({ municipalityCode: AJALVIR_CODE, date: "2021-04-03" });
const CEUTA_VISIT = buildVisit({ municipalityCode: "51001" });

function renderProvince({ provinceCode = "28", visits = [], window } = {}) {
  return renderApp({ storedState: { visits }, routes: [{ name: "Province", params: { provinceCode } }], window });
}

function getButton(name) {
  return screen.getByRole("button", { name });
}

function getAjalvirRow() {
  return getButton(/^Ajalvir,/);
}

describe("marking from a row", () => {
  test("a long press saves a visit dated today", async () => {
    const app = await renderProvince();

    await app.user.longPress(getAjalvirRow());

    expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: AJALVIR_CODE, date: "2026-10-12" }]);
  });

  test("after choosing No date, a long press saves an undated visit", async () => {
    const app = await renderProvince();

    await app.user.press(getButton("No date"));
    await app.user.longPress(getAjalvirRow());

    expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: AJALVIR_CODE, date: null }]);
  });

  test("VoiceOver marks with the row's action", async () => {
    const app = await renderProvince();
    const action = getAjalvirRow().props.accessibilityActions.find(({ label }) => label === "Mark as visited");

    fireEvent(getAjalvirRow(), "accessibilityAction", { nativeEvent: { actionName: action.name } });

    expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: AJALVIR_CODE }]);
  });

  test("the marked row stays in the list while the counts change", async () => {
    const { user } = await renderProvince();

    await user.longPress(getAjalvirRow());

    expect(getButton("Ajalvir, Visited, 12 Oct 2026")).toBeOnTheScreen();
    expect(getButton("Visited · 1")).not.toBeSelected();
  });

  test("the marked row has left the list after a change of tab", async () => {
    const { user } = await renderProvince();
    await user.longPress(getAjalvirRow());

    await user.press(getButton("Visited · 1"));
    await user.press(getButton(/^To visit/));

    expect(screen.queryByText("Ajalvir")).toBeNull();
  });

  test("Undo reverts its own row and keeps a later mark", async () => {
    const app = await renderProvince();
    await app.user.longPress(getButton(/^La Acebeda,/));
    await app.user.longPress(getAjalvirRow());

    await app.user.press(getButton("Undo marking La Acebeda"));

    expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: AJALVIR_CODE }]);
  });

  test("Undo is withdrawn once the visit has a note", async () => {
    const { user } = await renderProvince();
    await user.longPress(getAjalvirRow());

    await user.press(getAjalvirRow());
    await user.type(await screen.findByLabelText("Note"), "Storks");

    const rowButton = screen.getByLabelText(/^(Undo marking|Show) Ajalvir/, { includeHiddenElements: true });
    expect(rowButton).toHaveAccessibleName("Show Ajalvir on the map");
  });

  test("marking the last row celebrates the province", async () => {
    const { user } = await renderProvince({ provinceCode: "51" });

    await user.longPress(getButton(/^Ceuta,/));

    expect(await screen.findByText("Autonomous city complete")).toBeOnTheScreen();
  });
});

describe("navigation", () => {
  test("a tap on a row opens Detail and marks nothing", async () => {
    const { user } = await renderProvince();

    await user.press(getAjalvirRow());

    expect(await screen.findByRole("heading", { name: "Ajalvir" })).toBeOnTheScreen();
    expect(screen.getByText("Not visited")).toBeOnTheScreen();
  });

  test("a long press on a visited row opens Detail", async () => {
    const { user } = await renderProvince({ visits: [AJALVIR_VISIT] });
    await user.press(getButton("Visited · 1"));

    await user.longPress(getAjalvirRow());

    expect(await screen.findByRole("heading", { name: "Ajalvir" })).toBeOnTheScreen();
  });

  test("the pin selects the municipality on the map", async () => {
    const { user } = await renderProvince();

    await user.press(getButton("Show Ajalvir on the map"));

    const card = within(await screen.findByTestId("municipality-card"));
    expect(card.getByRole("heading", { name: "Ajalvir" })).toBeOnTheScreen();
  });
});

describe("the lists", () => {
  test("Visited holds only the visits, with their dates", async () => {
    const { user } = await renderProvince({ visits: [AJALVIR_VISIT] });

    await user.press(getButton("Visited · 1"));

    expect(getAjalvirRow()).toHaveTextContent(/3 Apr 2021/);
    expect(screen.queryByText("La Acebeda")).toBeNull();
  });

  test("on an iPad, the latest visits are those of this province", async () => {
    await renderProvince({ visits: [AJALVIR_VISIT, CEUTA_VISIT], window: { width: 820, height: 1180 } });

    expect(screen.getByText("3 Apr 2021 · Madrid")).toBeOnTheScreen();
    expect(screen.queryByText("Ceuta")).toBeNull();
  });

  test("an empty Visited list says how to mark", async () => {
    const { user } = await renderProvince();

    await user.press(getButton("Visited · 0"));

    expect(screen.getByText("Long-press a row under “To visit” to mark it.")).toBeOnTheScreen();
  });

  test("a complete province opens on its visits, with the badge", async () => {
    await renderProvince({ provinceCode: "51", visits: [CEUTA_VISIT] });

    expect(getButton("Visited · 1")).toBeSelected();
    expect(screen.getByText("Complete")).toBeOnTheScreen();
  });

  test("a complete province offers to share its map", async () => {
    const { user } = await renderProvince({ provinceCode: "51", visits: [CEUTA_VISIT] });

    await user.press(getButton("To visit · 0"));
    await user.press(getButton("Share this map"));

    expect(screen.getByRole("img", { name: "Map of Ceuta: 1 of 1 visited, 100.0%" })).toBeOnTheScreen();
  });
});
