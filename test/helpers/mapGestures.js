import { act, screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { INSET_RECT, projectCoordinate } from "../../src/geo/projection";
import { advanceTime, renderApp } from "./renderApp";
import { testDataset } from "./testDataset";

const CAMERA_TIMEOUT_MS = 800;

/** Sends `events` to the map's gesture of `gestureName`: "tap", "double-tap", "long-press", "pan" or "pinch". */
function fireMapGesture(gestureName, events) {
  return act(async () => {
    fireGestureHandler(getByGestureTestId(`map-${gestureName}`), events);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Calls one callback of a gesture. fireGestureHandler always runs a whole gesture, so it cannot overlap two. */
export function callGestureHandler(gestureName, callbackName, ...callbackArguments) {
  return act(async () => getByGestureTestId(`map-${gestureName}`).handlers[callbackName](...callbackArguments));
}

/** Lets a camera animation finish and its frame render. */
export function waitForCamera() {
  return advanceTime(CAMERA_TIMEOUT_MS);
}

/** Maps `box` ({ x, y, width }) from a view with `style` to its parent. A transform is about the view's centre. */
function transformBox(box, { width, height, transform }) {
  const { translateX, translateY, scale } = Object.assign({}, ...transform);
  return {
    x: width / 2 + translateX + (box.x - width / 2) * scale,
    y: height / 2 + translateY + (box.y - height / 2) * scale,
    width: box.width * scale,
  };
}

/** Returns the box of the Canaries inset in the frames' parent, from the style that React committed for a frame. */
export function getInsetBox(frameTestId) {
  const frame = screen.getByTestId(frameTestId);
  return transformBox(within(frame).getByTestId("map-inset").props, StyleSheet.flatten(frame.props.style));
}

/** Returns { x, y, scale }: where the inset's corner is on the screen, and points per degree, as they are drawn. */
function getDrawnProjection() {
  const parent = screen.getByTestId("map-camera");
  const parentStyle = { ...StyleSheet.flatten(parent.props.style), ...getAnimatedStyle(parent) };
  const { x, y, width } = transformBox(getInsetBox("map-overview"), parentStyle);
  return { x, y, scale: width / (INSET_RECT.right - INSET_RECT.left) };
}

export function getMapScale() {
  return getDrawnProjection().scale;
}

export function projectToScreen(coordinate) {
  const { x, y, scale } = getDrawnProjection();
  const worldPoint = projectCoordinate(coordinate);
  return { x: x + (worldPoint.x - INSET_RECT.left) * scale, y: y + (worldPoint.y - INSET_RECT.top) * scale };
}

/** Returns the screen point of a municipality's label point. */
export function getScreenPoint(municipalityCode) {
  return projectToScreen(testDataset.getMunicipality(municipalityCode).labelPoint);
}

/** Matches a screen point within 0.05 pt of `point`. */
export function matchPoint({ x, y }) {
  return { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) };
}

/** Renders the app with the camera settled on `focusCode`. */
export async function renderFocusedMap(focusCode, window) {
  const app = await renderApp({ routes: [{ name: "Map", params: { focusCode } }], window });
  await waitForCamera();
  return app;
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
