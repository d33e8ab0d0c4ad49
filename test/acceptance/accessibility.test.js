import { fireEvent, screen } from "@testing-library/react-native";
import { scenarios } from "../../dev/scenarios";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { showPlaceOnMap } from "../helpers/searchActions";
import { unmarkInDetail } from "../helpers/unmarkInDetail";

const LOAD_DURATION_MS = 1000;

// The other scenarios need a browser for their actions, or fail on purpose.
const STATIC_SCENARIOS = Object.entries(scenarios).filter(([, { play, prepare }]) => !play && !prepare);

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

test.each(STATIC_SCENARIOS)("each control in scenario %s has a role and a label", async (name, scenario) => {
  await renderApp(scenario);
  await advanceTime(LOAD_DURATION_MS);

  const controls = screen.root.findAll(isControl);

  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls
      .filter((control) => !hasRole(control) || !hasLabel(control))
      .map(({ props }) => props.testID ?? props.style),
  ).toEqual([]);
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
