import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildVisit } from "../../dev/sampleVisits";
import { setDeviceTimeZone } from "../helpers/deviceTimeZone";
import { renderApp } from "../helpers/renderApp";
import { testDataset } from "../helpers/testDataset";

const TOLEDO_CODE = "45168";
const CEUTA_CODE = "51001";
const TABLET_WINDOW = { width: 1180, height: 820, scale: 2 };
const MARCH_VISIT = buildVisit({ municipalityCode: TOLEDO_CODE, date: "2024-03-01" });
const UNDATED_VISIT = buildVisit({ municipalityCode: CEUTA_CODE, date: null });

function renderStats(options) {
  return renderApp({ storedState: { visits: [MARCH_VISIT, UNDATED_VISIT] }, routes: [{ name: "Stats" }], ...options });
}

function getProvinceNames() {
  const rows = screen.getAllByRole("button", { name: /, \d+ of \d+ visited/ });
  return rows.map((row) => row.props.accessibilityLabel.split(",")[0]);
}

function getChart() {
  return screen.getByRole("adjustable", { name: "Progress by month" });
}

function tapChartStart() {
  return act(async () => fireGestureHandler(getByGestureTestId("chart-tap"), [{ x: 0 }]));
}

function adjustChart(actionName) {
  fireEvent(getChart(), "accessibilityAction", { nativeEvent: { actionName } });
}

test("acceptance check 1: after a fresh install the hint is shown and Stats reads 0 / 8,220 and 0.0%", async () => {
  const { user } = await renderApp();
  expect(screen.getByText("Long-press a municipality to mark it")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Stats" }));

  const summary = within(screen.getByLabelText(/^0 of 8,220 visited/));
  expect(summary.getByText("0 / 8,220")).toBeOnTheScreen();
  expect(summary.getByText("0.0%")).toBeOnTheScreen();
});

test("with no visits, Stats leads to the photo scan", async () => {
  const { user } = await renderApp({ routes: [{ name: "Stats" }] });

  await user.press(screen.getByRole("button", { name: "Find visits in my photos" }));

  expect(await screen.findByRole("button", { name: "Scan my photos" })).toBeOnTheScreen();
});

test("the summary counts started and complete provinces", async () => {
  const cadizVisits = testDataset
    .getProvinceMunicipalities("11")
    .map(({ code }) => buildVisit({ municipalityCode: code }));

  await renderStats({ storedState: { visits: [MARCH_VISIT, ...cadizVisits] } });

  expect(screen.getByText("2 provinces started · 1 complete")).toBeOnTheScreen();
});

test("the summary does not count Ceuta as a province", async () => {
  await renderStats({ storedState: { visits: [MARCH_VISIT, buildVisit({ municipalityCode: CEUTA_CODE })] } });

  expect(screen.getByText("1 province started")).toBeOnTheScreen();
});

test.each([1, 2])("at a font scale of %d a province's row shows its name, count and percentage", async (fontScale) => {
  await renderStats({ window: { fontScale } });

  const row = within(screen.getByRole("button", { name: /^Toledo, 1 of 204/ }));
  expect(row.getByText("Toledo")).toBeOnTheScreen();
  expect(row.getByText("1 / 204")).toBeOnTheScreen();
  expect(row.getByText("0.5%")).toBeOnTheScreen();
});

test("on an iPad, Stats also lists the latest visits", async () => {
  await renderStats({ window: TABLET_WINDOW });

  expect(screen.getByText("1 Mar 2024 · Toledo")).toBeOnTheScreen();
});

describe("the province list", () => {
  test("starts with the highest percentage", async () => {
    await renderStats();

    expect(getProvinceNames().slice(0, 2)).toEqual(["Ceuta", "Toledo"]);
  });

  test("sorts by name", async () => {
    const { user } = await renderStats();

    await user.press(screen.getByRole("button", { name: "Name" }));

    expect(getProvinceNames()).toContain("Albacete");
    expect(getProvinceNames()).not.toContain("Toledo");
  });

  test("shows the total of each community", async () => {
    const { user } = await renderStats({ storedState: { visits: [buildVisit({ municipalityCode: "41091" })] } });

    await user.press(screen.getByRole("button", { name: "Community" }));

    expect(screen.getByRole("heading", { name: /^Andalucía, 1 of 78\d visited, 0\.1%/ })).toBeOnTheScreen();
  });

  test("opens a province", async () => {
    const { user } = await renderStats();

    await user.press(screen.getByRole("button", { name: /^Toledo, 1 of 204 visited/ }));

    expect(screen.getByRole("button", { name: "To visit · 203" })).toBeSelected();
  });
});

describe("the chart", () => {
  test("ends at the total in the current month", async () => {
    await renderStats();

    expect(getChart()).toHaveAccessibilityValue({ text: "October 2026: 2 in total, 0 new" });
  });

  test("explains that it starts from the undated visits", async () => {
    await renderStats();

    expect(screen.getByText("Starts from 1 visit with no date.")).toBeOnTheScreen();
  });

  test("shows the month under a tap", async () => {
    await renderStats();

    await tapChartStart();

    expect(within(getChart()).getByText("by February 2024")).toBeOnTheScreen();
  });

  test.each([
    ["decrement", /^September 2026/],
    ["increment", /^October 2026/],
  ])("stays within its months on VoiceOver's %s", async (actionName, expectedText) => {
    await renderStats();

    adjustChart(actionName);

    expect(getChart()).toHaveAccessibilityValue({ text: expectedText });
  });
});

describe("a visit on 2024-03-01, on a device in Mexico City", () => {
  const storedState = { visits: [MARCH_VISIT] };

  beforeEach(() => {
    setDeviceTimeZone("America/Mexico_City");
    expect(new Date("2024-03-01").getDate()).toBe(29);
  });

  test("is 1 March on the card", async () => {
    await renderApp({ storedState, routes: [{ name: "Map", params: { focusCode: TOLEDO_CODE } }] });

    expect(await screen.findByTestId("municipality-card")).toHaveTextContent(/(^|\D)1 Mar 2024/);
  });

  test("counts in March on the chart", async () => {
    await renderStats({ storedState });

    await tapChartStart();
    adjustChart("increment");

    expect(getChart()).toHaveAccessibilityValue({ text: "March 2024: 1 in total, 1 new" });
  });
});
