import { fireEvent, screen } from "@testing-library/react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { scenarios } from "../../dev/scenarios";
import { detailScenarios } from "../../dev/scenarios/detailScenarios";
import { exportFromSettings, pickInSettings, pressButton } from "../helpers/backupActions";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { pressScanButton } from "../helpers/scanActions";
import { showPlaceOnMap } from "../helpers/searchActions";
import { unmarkInDetail } from "../helpers/unmarkInDetail";

const LOAD_DURATION_MS = 1000;

// The other scenarios need a browser for their actions, or fail on purpose. Detail's are complete before they scroll.
const STATIC_SCENARIOS = Object.entries(scenarios).filter(
  ([name, { play, prepare }]) => name in detailScenarios || (!play && !prepare),
);

function isControl({ type, props }) {
  // Pressable and the touchables set onClick on their host view.
  return (
    typeof type === "string" &&
    props.accessible !== false &&
    (props.onClick || ["TextInput", "RCTSwitch"].includes(type))
  );
}

function hasRole({ type, props }) {
  return type === "TextInput" || Boolean(props.role ?? props.accessibilityRole);
}

function hasLabel(control) {
  const isSpokenText = ({ type, props }) => type === "Text" && !props["aria-hidden"];
  return (
    Boolean(control.props.accessibilityLabel ?? control.props["aria-label"]) || control.findAll(isSpokenText).length > 0
  );
}

function expectLabelledControls() {
  const controls = screen.root.findAll(isControl);
  const unlabelledControls = controls.filter((control) => !hasRole(control) || !hasLabel(control));

  expect(controls.length).toBeGreaterThan(0);
  expect(unlabelledControls.map(({ props }) => props.testID ?? props.style)).toEqual([]);
}

test.each(STATIC_SCENARIOS)("each control in scenario %s has a role and a label", async (name, scenario) => {
  await renderApp(scenario);
  await advanceTime(LOAD_DURATION_MS);

  expectLabelledControls();
});

describe("each control has a role and a label", () => {
  function renderSettings() {
    return renderApp({
      storedState: { visits: [buildVisit({ municipalityCode: "45168" })] },
      routes: [{ name: "Settings" }],
    });
  }

  test.each([
    ["the date picker", "detail-date-picker", /^Visit date/],
    ["the unmark dialog", "detail-unmark-dialog", "Unmark"],
    ["the delete dialog", "settings-sync-off", "Delete all data"],
    ["the recovery dialog", "app-data-corrupt", "Open what can be read"],
  ])("in %s", async (stateName, scenarioName, buttonName) => {
    const { user } = await renderApp(scenarios[scenarioName]);

    await pressButton(user, buttonName);

    expectLabelledControls();
  });

  test("in the review of a scan", async () => {
    const { user } = await renderApp(scenarios["scan-limited"]);

    await pressScanButton(user);
    await screen.findAllByRole("checkbox");

    expectLabelledControls();
  });

  test("in the preview of a backup", async () => {
    const app = await renderSettings();

    await pickInSettings(app, await exportFromSettings(app));
    await screen.findByText("Backup of 1 visit");

    expectLabelledControls();
  });

  test("in the preview of a spreadsheet with an unclear row", async () => {
    const app = await renderSettings();

    await pickInSettings(app, "Municipality,Province\nPatones,Toledo", "Import CSV");
    await screen.findByRole("radio");

    expectLabelledControls();
  });
});

describe("without a gesture on the map", () => {
  async function findAndMarkToledo() {
    const app = await renderApp();
    await showPlaceOnMap(app.user, "toledo");
    fireEvent(screen.getByRole("button", { name: /mark as visited/i }), "accessibilityTap");
    await advanceTime(LOAD_DURATION_MS);
    return app;
  }

  test("a VoiceOver user can find and mark a municipality", async () => {
    await findAndMarkToledo();

    expect(screen.getByRole("button", { name: "Unmark" })).toBeOnTheScreen();
  });

  test("a VoiceOver user can unmark it", async () => {
    const { user } = await findAndMarkToledo();

    await unmarkInDetail(user);

    await showPlaceOnMap(user, "toledo");
    expect(screen.getByText("Not visited")).toBeOnTheScreen();
  });
});
