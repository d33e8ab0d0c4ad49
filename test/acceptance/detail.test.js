import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { PATONES_PHOTOS } from "../../dev/buildDetailScenario";
import { setDeviceTimeZone } from "../helpers/deviceTimeZone";
import { renderDetail } from "../helpers/renderDetail";

const TERRITORY_CODE = "54001";

describe("header and links", () => {
  test("shows the name and the visited state", async () => {
    await renderDetail();

    expect(screen.getByRole("heading", { name: "Patones" })).toBeOnTheScreen();
    expect(screen.getByText("Visited")).toBeOnTheScreen();
  });

  test("a territory has no population", async () => {
    await renderDetail({ municipalityCode: TERRITORY_CODE });

    expect(screen.getByText("Territory")).toBeOnTheScreen();
    expect(screen.queryByText("People")).toBeNull();
  });

  test("an unvisited municipality can be marked with today's date", async () => {
    const { pressButton } = await renderDetail({ visit: null });

    await pressButton("Mark as visited");

    expect(screen.getByRole("button", { name: "Visit date, 12 Oct 2026" })).toBeOnTheScreen();
  });

  test("marking is announced to VoiceOver", async () => {
    const { pressButton } = await renderDetail({ visit: null });

    await pressButton("Mark as visited");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Patones marked as visited");
  });

  test("Show on map selects the municipality on the map", async () => {
    const { pressButton } = await renderDetail({ visit: null });

    await pressButton("Show on map");

    expect(await screen.findByText("Hold to mark as visited")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Patones" })).toBeOnTheScreen();
  });

  test("the province row opens the province", async () => {
    const { pressButton } = await renderDetail();

    await pressButton(/1 of \d+ visited/);

    expect(await screen.findByText(/^To visit/)).toBeOnTheScreen();
  });
});

describe("date", () => {
  async function openDatePicker(date) {
    const app = await renderDetail({ visit: { date } });
    await app.pressButton(/^Visit date/);
    return app;
  }

  test("the picker selects 1 March for 2024-03-01 on a device in Mexico City", async () => {
    setDeviceTimeZone("America/Mexico_City");

    await openDatePicker("2024-03-01");

    expect(screen.getByRole("button", { name: "1 March 2024" })).toBeSelected();
  });

  test("a chosen day is saved as that calendar date on a device in Madrid", async () => {
    setDeviceTimeZone("Europe/Madrid");
    const { pressButton, readStoredVisit } = await openDatePicker("2024-03-01");

    await pressButton("9 March 2024");

    expect((await readStoredVisit()).date).toBe("2024-03-09");
  });

  test("today is the last day that can be chosen", async () => {
    await openDatePicker("2026-10-03");

    expect(screen.getByRole("button", { name: "12 October 2026" })).toBeEnabled();
    expect(screen.getByRole("button", { name: "13 October 2026" })).toBeDisabled();
  });

  test("a later render leaves the open picker's value and maximumDate unchanged", async () => {
    const { services } = await openDatePicker(null);
    const { value, maximumDate } = screen.UNSAFE_getByType(services.DatePicker).props;

    services.clock.setNow(maximumDate.getTime() + 1000);
    fireEvent(screen.getByLabelText("Note"), "focus");

    expect(screen.UNSAFE_getByType(services.DatePicker).props).toMatchObject({ value, maximumDate });
  });

  test("Clear date makes the date unknown", async () => {
    const { pressButton, readStoredVisit } = await openDatePicker("2024-03-01");

    await pressButton("Clear date");

    expect((await readStoredVisit()).date).toBeNull();
  });

  test("Undo restores a cleared date", async () => {
    const { pressButton } = await openDatePicker("1998");
    await pressButton("Clear date");

    await pressButton("Undo");

    expect(screen.getByRole("button", { name: "Visit date, 1998" })).toBeOnTheScreen();
  });

  test("a partial date opens the picker at the start of its period and stays partial", async () => {
    const { readStoredVisit } = await openDatePicker("1998");

    expect(screen.getByRole("button", { name: "1 January 1998" })).toBeSelected();
    expect((await readStoredVisit()).date).toBe("1998");
  });

  test("an unknown date can take the preselected day", async () => {
    const { pressButton, readStoredVisit } = await openDatePicker(null);

    await pressButton("Use 12 Oct 2026");

    expect((await readStoredVisit()).date).toBe("2026-10-12");
  });
});

describe("Unmark", () => {
  test("keeps the visit when the confirmation is cancelled", async () => {
    const { pressButton, readStoredVisit } = await renderDetail();
    await pressButton("Unmark");

    await pressButton("Cancel");

    expect((await readStoredVisit()).deleted).toBe(false);
  });

  test("removes the visit after confirmation and returns to the map", async () => {
    const { pressButton, readStoredVisit } = await renderDetail();
    await pressButton("Unmark");

    await pressButton("Unmark");

    expect((await readStoredVisit()).deleted).toBe(true);
    expect(screen.getByText("Long-press a municipality to mark it")).toBeOnTheScreen();
  });

  test("Undo restores the date, the photos and a note that was still a draft", async () => {
    const photos = PATONES_PHOTOS.slice(0, 2).map((photo) => ({ ...photo, deleted: false }));
    const { pressButton, readStoredVisit } = await renderDetail({ visit: { date: "1998", photos } });
    fireEvent.changeText(screen.getByLabelText("Note"), "Slate houses");
    await pressButton("Unmark");
    await pressButton("Unmark");
    expect((await readStoredVisit()).deleted).toBe(true);

    await pressButton("Undo");

    expect(await readStoredVisit()).toMatchObject({ deleted: false, date: "1998", note: "Slate houses", photos });
  });
});
