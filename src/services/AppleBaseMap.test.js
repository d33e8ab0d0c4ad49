import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Commands } from "react-native-maps/src/specs/NativeComponentMapView";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { convertPointToCoordinate } from "../geo/regions";
import { AppleBaseMap } from "./AppleBaseMap";

// Only the native side is replaced. The library's own JavaScript runs.
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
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
const TOLEDO = { latitude: 39.86, longitude: -4.02 };
const PRESS_EVENT = { coordinate: TOLEDO, position: { x: 10, y: 20 } };

function renderBaseMap(children) {
  const props = { ref: createRef(), onCameraChange: jest.fn(), onPress: jest.fn(), onLongPress: jest.fn() };
  render(
    <SafeAreaInsetsContext.Provider value={SAFE_AREA_INSETS}>
      <AppleBaseMap initialCamera={CAMERA} size={SIZE} insets={INSETS} {...props}>
        {children}
      </AppleBaseMap>
    </SafeAreaInsetsContext.Provider>,
  );
  return props;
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
  Commands.animateToRegion.mockClear();
});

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

test("a settled region is reported as the camera of the whole view", () => {
  const { onCameraChange } = renderBaseMap();

  emitMapEvent("regionChangeComplete", { region: getNativeProps("RNMapsMapView").initialRegion, isGesture: false });

  expect(onCameraChange).toHaveBeenCalledWith({
    x: expect.closeTo(CAMERA.x),
    y: expect.closeTo(CAMERA.y),
    scale: expect.closeTo(CAMERA.scale),
  });
});

test("a region without a span is ignored", () => {
  const { onCameraChange } = renderBaseMap();

  emitMapEvent("regionChangeComplete", {
    region: { ...TOLEDO, latitudeDelta: 0, longitudeDelta: 0 },
    isGesture: false,
  });

  expect(onCameraChange).not.toHaveBeenCalled();
});

test.each([
  ["press", "onPress", PRESS_EVENT],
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
  const { ref } = renderBaseMap();
  emitMapEvent("mapReady");

  ref.current.moveCamera({ ...CAMERA, scale: 300 }, { isAnimated });

  expect(listRegionCommands()).toMatchObject([{ longitudeDelta: expect.closeTo(1), duration }]);
});

test("only the last move before the map is ready is sent, once it is ready", () => {
  const { ref } = renderBaseMap();
  ref.current.moveCamera({ ...CAMERA, scale: 150 }, { isAnimated: true });
  ref.current.moveCamera({ ...CAMERA, scale: 300 }, { isAnimated: true });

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
