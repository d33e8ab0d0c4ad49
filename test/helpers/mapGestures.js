import { act, screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { INSET_RECT, projectCoordinate } from "../../src/geo/projection";
import { advanceTime } from "./renderApp";
import { testDataset } from "./testDataset";

const CAMERA_TIMEOUT_MS = 800;

/** Sends `events` to the map's gesture of `gestureName`: "tap", "double-tap", "long-press", "pan" or "pinch". */
export function fireMapGesture(gestureName, events) {
  return act(async () => {
    fireGestureHandler(getByGestureTestId(`map-${gestureName}`), events);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Lets a camera animation finish and its frame render. */
export function waitForCamera() {
  return advanceTime(CAMERA_TIMEOUT_MS);
}

/** Returns { x, y, scale }: where the inset's corner is on the screen, and points per degree, as they are drawn. */
function getDrawnProjection() {
  const overview = screen.getByTestId("map-overview");
  const { left, top, width, height } = StyleSheet.flatten(overview.props.style);
  const { translateX, translateY, scale } = Object.assign({}, ...getAnimatedStyle(overview).transform);
  const inset = within(overview).getByTestId("map-inset").props;
  return {
    x: left + width / 2 + translateX + (inset.x - width / 2) * scale,
    y: top + height / 2 + translateY + (inset.y - height / 2) * scale,
    scale: (inset.width * scale) / (INSET_RECT.right - INSET_RECT.left),
  };
}

export function getMapScale() {
  return getDrawnProjection().scale;
}

/** Returns the screen point of a municipality's label point. */
export function getScreenPoint(municipalityCode) {
  const { x, y, scale } = getDrawnProjection();
  const worldPoint = projectCoordinate(testDataset.getMunicipality(municipalityCode).labelPoint);
  return { x: x + (worldPoint.x - INSET_RECT.left) * scale, y: y + (worldPoint.y - INSET_RECT.top) * scale };
}

export function pressMap(gestureName, point) {
  return fireMapGesture(
    gestureName,
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point })),
  );
}

export function tapMunicipality(municipalityCode) {
  return pressMap("tap", getScreenPoint(municipalityCode));
}

export function longPressMunicipality(municipalityCode) {
  return pressMap("long-press", getScreenPoint(municipalityCode));
}

export function pinchMap({ x, y }, scale) {
  return fireMapGesture(
    "pinch",
    [1, 1, Math.sqrt(scale), scale].map((eventScale) => ({ focalX: x, focalY: y, scale: eventScale })),
  );
}

export function panMap({ translationX = 0, translationY = 0, velocityX = 0, velocityY = 0 }) {
  const start = { translationX: 0, translationY: 0 };
  const end = { translationX, translationY, velocityX, velocityY };
  return fireMapGesture("pan", [start, start, end, { ...end, state: State.END }]);
}
