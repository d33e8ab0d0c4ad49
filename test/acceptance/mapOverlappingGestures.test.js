import { screen } from "@testing-library/react-native";
import {
  callGestureHandler,
  getScreenPoint,
  longPressMunicipality,
  matchPoint,
  panMap,
  pressMap,
  renderFocusedMap,
  waitForCamera,
} from "../helpers/mapGestures";
import { advanceTime } from "../helpers/renderApp";

const TOLEDO_CODE = "45168";

const queryProgress = (visitedCount) =>
  screen.queryByLabelText(new RegExp(`^${visitedCount} of 8,220`), { includeHiddenElements: true });

async function touchDuringMomentum(elapsedMs) {
  await panMap({ translationX: 20, velocityX: 600 });
  await advanceTime(elapsedMs);
  await callGestureHandler("pan", "onBegin");
}

async function startPinch({ x, y }, scaleChange) {
  await callGestureHandler("pan", "onBegin");
  await callGestureHandler("pan", "onStart");
  await callGestureHandler("pinch", "onStart");
  await callGestureHandler("pinch", "onChange", { focalX: x, focalY: y, scaleChange, numberOfPointers: 2 });
}

async function endPinch(velocityX) {
  await callGestureHandler("pinch", "onFinalize", {}, true);
  await callGestureHandler("pan", "onFinalize", { velocityX, velocityY: 0 }, true);
  await waitForCamera();
}

describe("a finger that stops the momentum", () => {
  test("marks nothing when it rests", async () => {
    await renderFocusedMap(TOLEDO_CODE);
    await touchDuringMomentum(100);

    await longPressMunicipality(TOLEDO_CODE);

    expect(queryProgress(0)).toBeOnTheScreen();
  });

  test("keeps the selection when it lifts", async () => {
    await renderFocusedMap(TOLEDO_CODE);
    await touchDuringMomentum(100);

    await pressMap("tap", { x: 30, y: 200 });

    expect(screen.getByRole("heading", { name: "Toledo" })).toBeOnTheScreen();
  });

  test("marks once the map is almost at rest", async () => {
    await renderFocusedMap(TOLEDO_CODE);
    await touchDuringMomentum(560);

    await longPressMunicipality(TOLEDO_CODE);

    expect(queryProgress(1)).toBeOnTheScreen();
  });
});

describe("a pinch whose fingers lift one after the other", () => {
  test("has no momentum", async () => {
    await renderFocusedMap(TOLEDO_CODE);
    const focalPoint = getScreenPoint(TOLEDO_CODE);
    await startPinch(focalPoint, 2);

    await endPinch(800);

    expect(getScreenPoint(TOLEDO_CODE)).toEqual(matchPoint(focalPoint));
  });

  test("returns from beyond the largest scale about the point between them", async () => {
    await renderFocusedMap(TOLEDO_CODE);
    const focalPoint = getScreenPoint(TOLEDO_CODE);
    await startPinch(focalPoint, 400);

    await callGestureHandler("pinch", "onChange", { focalX: 20, focalY: 700, scaleChange: 1, numberOfPointers: 1 });
    await endPinch(0);

    expect(getScreenPoint(TOLEDO_CODE)).toEqual(matchPoint(focalPoint));
  });
});
