import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { LONG_PRESS_DURATION_MS } from "../longPressDuration";
import {
  applyPan,
  applyPinch,
  clampCamera,
  getCameraDistance,
  translateCamera,
  zoomCameraWithinLimits,
} from "./cameraMath";

const TAP_MAX_DISTANCE = 10;
const DOUBLE_TAP_MAX_DISTANCE = 40;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM_FACTOR = 3;
const MIN_MOMENTUM_SPEED = 120;
const MOMENTUM_DURATION_MS = 660;
const REBOUND_DURATION_MS = 220;
/** A cubic ease-out starts at three times its mean speed, so this distance continues at the finger's velocity. */
const MOMENTUM_POINTS_PER_VELOCITY = MOMENTUM_DURATION_MS / 1000 / 3;

/**
 * Returns the map's composed gesture. `onTap` and `onLongPress` run on the JavaScript thread and receive
 * { x, y, scale }: the pressed world point and the camera's scale. Everything else stays on the UI thread.
 */
export function useMapGestures({ cameraControls, limits, size, onTap, onLongPress }) {
  const isPanning = useSharedValue(false);
  const isPinching = useSharedValue(false);
  const needsRelease = useSharedValue(false);
  const hasStoppedMotion = useSharedValue(false);
  // Null unless the current touches have pinched.
  const pinchAnchor = useSharedValue(null);
  const { width, height } = size;

  return useMemo(() => {
    const { getCamera, getTargetCamera, isAnimating, setCamera, animateCamera, moveCamera } = cameraControls;

    function getAnchor(x, y) {
      "worklet";
      return { x: x - width / 2, y: y - height / 2 };
    }

    /** A finger that stopped a moving map was not aimed at what it landed on, so it neither selects nor marks. */
    function reportPress(onPress, event) {
      "worklet";
      if (!hasStoppedMotion.get()) {
        scheduleOnRN(onPress, translateCamera(getCamera(), { x: width / 2 - event.x, y: height / 2 - event.y }));
      }
    }

    function holdCamera(camera) {
      "worklet";
      needsRelease.set(true);
      setCamera(camera);
    }

    /** Once both gestures have ended, returns the camera to its limits. Only a pan without a pinch has momentum. */
    function releaseCamera(velocityX, velocityY) {
      "worklet";
      if (isPanning.get() || isPinching.get() || !needsRelease.get()) {
        return;
      }
      needsRelease.set(false);
      const anchor = pinchAnchor.get();
      pinchAnchor.set(null);
      const hasMomentum = anchor === null && Math.hypot(velocityX, velocityY) > MIN_MOMENTUM_SPEED;
      const momentum = hasMomentum ? MOMENTUM_POINTS_PER_VELOCITY : 0;
      const camera = anchor ? zoomCameraWithinLimits(getCamera(), 1, anchor, limits) : getCamera();
      const target = translateCamera(camera, { x: velocityX * momentum, y: velocityY * momentum });
      animateCamera(clampCamera(target, limits), {
        duration: hasMomentum ? MOMENTUM_DURATION_MS : REBOUND_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      });
    }

    const pan = Gesture.Pan()
      .withTestId("map-pan")
      .enableTrackpadTwoFingerGesture(true)
      .onBegin(() => {
        hasStoppedMotion.set(getCameraDistance(getCamera(), getTargetCamera()) > TAP_MAX_DISTANCE);
        if (isAnimating()) {
          holdCamera(getCamera());
        }
      })
      .onStart(() => isPanning.set(true))
      .onChange((event) => holdCamera(applyPan(getCamera(), { x: event.changeX, y: event.changeY }, limits)))
      .onFinalize((event, isSuccess) => {
        isPanning.set(false);
        releaseCamera(isSuccess ? event.velocityX : 0, isSuccess ? event.velocityY : 0);
      });

    const pinch = Gesture.Pinch()
      .withTestId("map-pinch")
      .onStart(() => isPinching.set(true))
      .onChange((event) => {
        // iOS continues a pinch after one finger lifts, with the other finger as its focal point. A trackpad reports 0.
        if (event.numberOfPointers === 1) {
          return;
        }
        pinchAnchor.set(getAnchor(event.focalX, event.focalY));
        holdCamera(applyPinch(getCamera(), event.scaleChange, pinchAnchor.get(), limits));
      })
      .onFinalize(() => {
        isPinching.set(false);
        releaseCamera(0, 0);
      });

    const doubleTap = Gesture.Tap()
      .withTestId("map-double-tap")
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart((event) => {
        needsRelease.set(false);
        const anchor = getAnchor(event.x, event.y);
        moveCamera(clampCamera(zoomCameraWithinLimits(getCamera(), DOUBLE_TAP_ZOOM_FACTOR, anchor, limits), limits));
      });

    const tap = Gesture.Tap()
      .withTestId("map-tap")
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart((event) => reportPress(onTap, event));

    const longPress = Gesture.LongPress()
      .withTestId("map-long-press")
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart((event) => reportPress(onLongPress, event));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, Gesture.Exclusive(doubleTap, tap));
  }, [
    cameraControls,
    limits,
    width,
    height,
    onTap,
    onLongPress,
    isPanning,
    isPinching,
    needsRelease,
    hasStoppedMotion,
    pinchAnchor,
  ]);
}
