import { screen, within } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { isWorkletFunction } from "react-native-worklets";
import { buildVisit } from "../../dev/sampleVisits";
import {
  getInsetBox,
  getScreenPoint,
  longPressMunicipality,
  matchPoint,
  panMap,
  pinchMap,
  renderFocusedMap,
  tapMunicipality,
  waitForCamera,
} from "../helpers/mapGestures";
import { advanceTime, renderApp } from "../helpers/renderApp";

const mockRecordCommit = jest.fn();

jest.mock("../../src/features/map/MapScreen", () => {
  const { Profiler } = require("react");
  const { MapScreen } = jest.requireActual("../../src/features/map/MapScreen");
  return {
    MapScreen: (props) => (
      <Profiler id="map" onRender={mockRecordCommit}>
        <MapScreen {...props} />
      </Profiler>
    ),
  };
});

const LA_OROTAVA_CODE = "38026";
const TOLEDO_CODE = "45168";
const storedState = { visits: ["28079", "45165", "41091"].map((municipalityCode) => buildVisit({ municipalityCode })) };

/** React gives a host element a new props object each time that it renders. */
function getPathProps() {
  return screen.getAllByTestId(/^map-(fill|border)-/, { includeHiddenElements: true }).map((path) => path.props);
}

function getRenderedPathIds(previousProps) {
  return getPathProps()
    .filter((props) => !previousProps.includes(props))
    .map((props) => props.testID);
}

function getLabelLines(frameTestId) {
  const labels = within(screen.getByTestId(frameTestId)).getByTestId("map-labels");
  return labels.findAllByType("RNSVGTSpan").map((span) => span.props.content);
}

/** Returns the names that `worklet` captures, directly or through other worklets, and could not call on the UI thread. */
function findUncallableNames(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (isWorkletFunction(value)) {
      return findUncallableNames(value);
    }
    return value === undefined || typeof value === "function" ? [name] : [];
  });
}

test("React renders when the camera settles, and not during a gesture", async () => {
  await renderApp({ storedState });
  await waitForCamera();
  mockRecordCommit.mockClear();

  await pinchMap(getScreenPoint(TOLEDO_CODE), 10);
  await panMap({ translationX: 120, velocityX: 900 });
  await advanceTime(300);
  expect(mockRecordCommit).not.toHaveBeenCalled();

  await waitForCamera();
  expect(mockRecordCommit).toHaveBeenCalled();
});

test("a mark rebuilds one province's fill and repaints no border", async () => {
  await renderApp({ storedState });
  const previousProps = getPathProps();

  await longPressMunicipality(TOLEDO_CODE);
  await waitForCamera();

  expect(getRenderedPathIds(previousProps)).toEqual(["map-fill-45"]);
});

test("a selection repaints no fill and no border", async () => {
  await renderApp({ storedState });
  const previousProps = getPathProps();

  await tapMunicipality(TOLEDO_CODE);
  await waitForCamera();

  expect(getRenderedPathIds(previousProps)).toEqual([]);
});

test("the overview stays mounted and unchanged under a settled frame", async () => {
  await renderApp({ storedState });
  const overviewProps = getPathProps();

  await pinchMap(getScreenPoint(TOLEDO_CODE), 20);
  await waitForCamera();

  const currentProps = getPathProps();
  expect(screen.getByTestId("map-settled")).toBeOnTheScreen();
  expect(overviewProps.filter((props) => !currentProps.includes(props))).toHaveLength(0);
});

test("a settled frame coincides with the overview before any animated style applies to it", async () => {
  await renderFocusedMap(LA_OROTAVA_CODE);

  expect(getInsetBox("map-settled")).toMatchObject(matchPoint(getInsetBox("map-overview")));
});

test("names appear only when zoomed in", async () => {
  await renderApp();
  expect(getLabelLines("map-overview")).toEqual([]);

  await pinchMap(getScreenPoint(TOLEDO_CODE), 25);
  await waitForCamera();

  expect(getLabelLines("map-settled")).toContain("Toledo");
});

test.each([0.3, 3])("names are hidden while a pinch scales their bitmap by %d", async (factor) => {
  await renderFocusedMap(TOLEDO_CODE);

  await pinchMap(getScreenPoint(TOLEDO_CODE), factor);
  await advanceTime(100);

  const annotations = within(screen.getByTestId("map-settled")).getByTestId("map-annotations");
  expect(getAnimatedStyle(annotations).opacity).toBe(0);
});

test("a selected municipality that is too small to outline gets a dot", async () => {
  await renderApp();

  await tapMunicipality(TOLEDO_CODE);

  expect(screen.getByTestId(`map-dot-${TOLEDO_CODE}`)).toBeOnTheScreen();
});

test.each(["pan", "pinch", "double-tap", "tap", "long-press"])("the %s gesture calls only worklets", async (name) => {
  const scheduledNames = ["scheduleOnRN", "onSettle", "onTap", "onLongPress"];
  await renderApp();

  const callbacks = Object.values(getByGestureTestId(`map-${name}`).handlers).filter(
    (value) => typeof value === "function",
  );

  expect(callbacks.map(isWorkletFunction)).not.toContain(false);
  expect(scheduledNames).toEqual(expect.arrayContaining(callbacks.flatMap(findUncallableNames)));
});
