import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { MAX_SCALE, translateCamera, zoomCamera } from "../../../src/features/map/own/cameraMath";
import { convertPointToCoordinate } from "../../../src/geo/regions";

const SETTLE_DELAY_MS = 120;
const MIN_SCALE = 4;
const WHEEL_PIXELS_PER_DOUBLING = 250;

/** Holds the camera under the user's fingers, and `settledCamera`, which follows it once it has stopped moving. */
export function useFakeMapGestures({ initialCamera, size, onPress, onLongPress }) {
  const [camera, setCamera] = useState(initialCamera);
  const [settledCamera, setSettledCamera] = useState(initialCamera);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledCamera(camera), SETTLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [camera]);

  function zoomAtPoint(factor, x, y) {
    setCamera((current) => {
      const scale = Math.min(Math.max(current.scale * factor, MIN_SCALE), MAX_SCALE);
      return zoomCamera(current, scale / current.scale, { x: x - size.width / 2, y: y - size.height / 2 });
    });
  }

  function handlePan({ changeX, changeY }) {
    setCamera((current) => translateCamera(current, { x: changeX, y: changeY }));
  }

  function handleWheel({ deltaY, clientX, clientY }) {
    zoomAtPoint(2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING), clientX, clientY);
  }

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan().withTestId("map-pan").runOnJS(true).onChange(handlePan),
      Gesture.Pinch()
        .withTestId("map-pinch")
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => zoomAtPoint(scaleChange, focalX, focalY)),
    ),
    Gesture.LongPress()
      .withTestId("map-long-press")
      .runOnJS(true)
      .onStart((point) => onLongPress(convertPointToCoordinate(point, camera, size))),
    Gesture.Tap()
      .withTestId("map-tap")
      .runOnJS(true)
      .onStart((point) => onPress(convertPointToCoordinate(point, camera, size))),
  );

  return { gesture, camera, settledCamera, moveCamera: setCamera, handleWheel };
}
