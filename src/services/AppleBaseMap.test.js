import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import NativeAirMapsModule from "react-native-maps/src/specs/NativeAirMapsModule";
import { Commands } from "react-native-maps/src/specs/NativeComponentMapView";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { convertPointToCoordinate } from "../geo/regions";
import { AppleBaseMap } from "./AppleBaseMap";

// Only the native side is replaced. The library's own JavaScript runs.
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({ getCoordinateForPoint: jest.fn() }));
jest.mock("react-native-maps/src/specs/NativeComponentMapView", () => ({
  ...jest.requireActual("react-native-maps/src/specs/NativeComponentMapView"),
  __esModule: true,
  Commands: { animateToRegion: jest.fn() },
}));

const SIZE = { width: 400, height: 800 };
const SAFE_AREA_INSETS = { top: 50, right: 0, bottom: 30, left: 0 };
const INSETS = { top: 120, right: 100, bottom: 200, left: 0 };
const UNCOVERED_CENTER = { x: 150, y: 360 };
const CAMERA = { x: -4, y: -43.5, scale: 100 };
const ZOOMED_CAMERA = { ...CAMERA, scale: 300 };
const TOLEDO = { latitude: 39.86, longitude: -4.02 };
const REGION_EVENT = { region: { ...TOLEDO, latitudeDelta: 1, longitudeDelta: 1 }, isGesture: false };
const PRESS_EVENT = { coordinate: TOLEDO, position: { x: 10, y: 20 } };

function renderBaseMap(children) {
  const props = { ref: createRef(), onCameraChange: jest.fn(), onPress: jest.fn(), onLongPress: jest.fn() };
  function buildElement(insets) {
    return (
      <SafeAreaInsetsContext.Provider value={SAFE_AREA_INSETS}>
        <AppleBaseMap initialCamera={CAMERA} size={SIZE} insets={insets} {...props}>
          {children}
        </AppleBaseMap>
      </SafeAreaInsetsContext.Provider>
    );
  }
  render(buildElement(INSETS));
  return { ...props, setInsets: (insets) => screen.rerender(buildElement(insets)) };
}

function renderReadyBaseMap(children) {
  const baseMap = renderBaseMap(children);
  emitMapEvent("mapReady");
  Commands.animateToRegion.mockClear();
  return baseMap;
}

function setNativeCamera(camera) {
  NativeAirMapsModule.getCoordinateForPoint.mockImplementation(async (_viewTag, point) =>
    convertPointToCoordinate(point, camera, SIZE),
  );
}

function matchCamera({ x, y, scale }) {
  return { x: expect.closeTo(x), y: expect.closeTo(y), scale: expect.closeTo(scale) };
}

async function completeRegionChange() {
  await act(async () => emitMapEvent("regionChangeComplete", REGION_EVENT));
}

function getNativeProps(viewName) {
  return screen.UNSAFE_getByType(viewName).props;
}

function emitMapEvent(eventName, nativeEvent = {}) {
  fireEvent(screen.UNSAFE_getByType("RNMapsMapView"), eventName, { nativeEvent });
}

function listRegionCommands() {
  return Commands.animateToRegion.mock.calls.map(([, regionJson, duration]) => ({
    ...JSON.parse(regionJson),
    duration,
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
  Commands.animateToRegion.mockClear();
  setNativeCamera(CAMERA);
});

afterEach(() => jest.useRealTimers());

test("the initial region is the part of the view that the insets leave uncovered", () => {
  const { latitude, longitude } = convertPointToCoordinate(UNCOVERED_CENTER, CAMERA, SIZE);

  renderBaseMap();

  expect(getNativeProps("RNMapsMapView").initialRegion).toMatchObject({
    latitude: expect.closeTo(latitude),
    longitude: expect.closeTo(longitude),
    longitudeDelta: expect.closeTo(3),
  });
});

test("the map padding leaves out the safe area", () => {
  renderBaseMap();

  expect(getNativeProps("RNMapsMapView").mapPadding).toEqual({ top: 70, right: 100, bottom: 170, left: 0 });
});

test("a completed region change reports the camera of the whole view", async () => {
  const { onCameraChange } = renderReadyBaseMap();
  setNativeCamera(ZOOMED_CAMERA);

  await completeRegionChange();

  expect(onCameraChange).toHaveBeenCalledWith(matchCamera(ZOOMED_CAMERA));
});

test("a move that ends without a region event still reports the camera", async () => {
  const { ref, onCameraChange } = renderReadyBaseMap();
  ref.current.moveCamera(ZOOMED_CAMERA, { isAnimated: true });
  setNativeCamera(ZOOMED_CAMERA);

  await jest.runAllTimersAsync();

  expect(onCameraChange).toHaveBeenCalledWith(matchCamera(ZOOMED_CAMERA));
});

test.each([
  ["has no size", async () => TOLEDO],
  ["has been removed", () => Promise.reject(new Error("Invalid view returned from registry"))],
])("no camera is reported when the native view %s", async (_description, getCoordinateForPoint) => {
  const { onCameraChange } = renderReadyBaseMap();
  NativeAirMapsModule.getCoordinateForPoint.mockImplementation(getCoordinateForPoint);

  await completeRegionChange();

  expect(onCameraChange).not.toHaveBeenCalled();
});

test("a camera that was read before a newer move is not reported", async () => {
  const { ref, onCameraChange } = renderReadyBaseMap();
  emitMapEvent("regionChangeComplete", REGION_EVENT);

  ref.current.moveCamera(ZOOMED_CAMERA, { isAnimated: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(onCameraChange).not.toHaveBeenCalled();
});

describe("when the insets change", () => {
  const CARD_INSETS = { ...INSETS, bottom: 400 };

  test("a settled camera stays where it is", async () => {
    const { latitude } = convertPointToCoordinate({ x: 150, y: 260 }, ZOOMED_CAMERA, SIZE);
    const { setInsets } = renderReadyBaseMap();
    setNativeCamera(ZOOMED_CAMERA);
    await completeRegionChange();

    setInsets(CARD_INSETS);

    expect(listRegionCommands()).toMatchObject([{ latitude: expect.closeTo(latitude), duration: 0 }]);
  });

  test("a move in progress continues to its target", () => {
    const { ref, setInsets } = renderReadyBaseMap();
    ref.current.moveCamera(ZOOMED_CAMERA, { isAnimated: true });

    setInsets(CARD_INSETS);

    expect(listRegionCommands()[1]).toMatchObject({ longitudeDelta: expect.closeTo(1), duration: 400 });
  });
});

test.each(["polygon-press", "marker-press"])("a %s that bubbles up to the map is not a second press", (action) => {
  const { onPress } = renderReadyBaseMap();

  emitMapEvent("press", { ...PRESS_EVENT, action });

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ["press", "onPress", { ...PRESS_EVENT, action: "press" }],
  ["markerPress", "onPress", { ...PRESS_EVENT, action: "marker-press", id: "unknown" }],
  ["longPress", "onLongPress", PRESS_EVENT],
])("a native %s passes its coordinate to %s", (eventName, handlerName, nativeEvent) => {
  const handlers = renderBaseMap();

  emitMapEvent(eventName, nativeEvent);

  expect(handlers[handlerName].mock.calls).toEqual([[TOLEDO]]);
});

test.each([
  [true, 400],
  [false, 0],
])("moveCamera with isAnimated %s sends a duration of %d ms", (isAnimated, duration) => {
  const { ref } = renderReadyBaseMap();

  ref.current.moveCamera(ZOOMED_CAMERA, { isAnimated });

  expect(listRegionCommands()).toMatchObject([{ longitudeDelta: expect.closeTo(1), duration }]);
});

test("only the last move before the map is ready is sent, once it is ready", () => {
  const { ref } = renderBaseMap();
  ref.current.moveCamera({ ...CAMERA, scale: 150 }, { isAnimated: true });
  ref.current.moveCamera(ZOOMED_CAMERA, { isAnimated: true });

  emitMapEvent("mapReady");

  expect(listRegionCommands()).toMatchObject([{ longitudeDelta: expect.closeTo(1), duration: 0 }]);
});

test("a polygon reaches the native view with its holes", () => {
  const buildRing = (size) => [TOLEDO, { ...TOLEDO, latitude: 40 + size }, { ...TOLEDO, longitude: -4 + size }];
  const polygonProps = { coordinates: buildRing(2), holes: [buildRing(1)], fillColor: "rgba(1, 2, 3, 0.4)" };
  renderBaseMap(<AppleBaseMap.Polygon {...polygonProps} />);

  emitMapEvent("mapReady");

  expect(getNativeProps("RNMapsPolygon")).toMatchObject(polygonProps);
});

test("a dot is a marker with a round view in place of the pin", () => {
  renderBaseMap(<AppleBaseMap.Dot coordinate={TOLEDO} radius={6} strokeWidth={2} fillColor="red" strokeColor="blue" />);

  emitMapEvent("mapReady");

  const marker = screen.UNSAFE_getByType("RNMapsMarker");
  expect(marker.props.coordinate).toEqual(TOLEDO);
  expect(marker.findByType("View")).toHaveStyle({ width: 14, borderRadius: 7, backgroundColor: "red" });
});
