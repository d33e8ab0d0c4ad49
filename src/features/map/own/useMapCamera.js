import { useMemo } from "react";
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampCamera, interpolateCamera } from "./cameraMath";

const MOVE_DURATION_MS = 400;

/**
 * Holds the camera on the UI thread. `onSettle(camera)` must be stable, and runs on the JavaScript thread when an
 * animation completes. Returns the `camera` shared value, the worklets that read and change it, and the map's
 * `opacity`, which fades in place of a move when Reduce Motion is on.
 */
export function useMapCamera(initialCamera, onSettle) {
  const transition = useSharedValue({ from: initialCamera, to: initialCamera });
  const progress = useSharedValue(1);
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  const camera = useDerivedValue(() => interpolateCamera(transition.get().from, transition.get().to, progress.get()));

  return useMemo(() => {
    // `camera` is derived once per frame, so it is stale for the second of two gesture events in one frame.
    function getCamera() {
      "worklet";
      return interpolateCamera(transition.get().from, transition.get().to, progress.get());
    }

    /** Returns the camera at which the current animation ends. */
    function getTargetCamera() {
      "worklet";
      return transition.get().to;
    }

    function isAnimating() {
      "worklet";
      return progress.get() < 1;
    }

    /** Cancels any animation and does not call `onSettle`. */
    function setCamera(nextCamera) {
      "worklet";
      transition.set({ from: nextCamera, to: nextCamera });
      progress.set(1);
    }

    /** With Reduce Motion on, `withTiming` completes at once. */
    function animateCamera(target, timing) {
      "worklet";
      transition.set({ from: getCamera(), to: target });
      progress.set(0);
      progress.set(
        withTiming(1, timing, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(onSettle, target);
          }
        }),
      );
    }

    function moveCamera(target) {
      "worklet";
      if (isMotionReduced) {
        opacity.set(0);
        opacity.set(withTiming(1, { duration: MOVE_DURATION_MS, reduceMotion: ReduceMotion.Never }));
      }
      animateCamera(target, { duration: MOVE_DURATION_MS, easing: Easing.inOut(Easing.quad) });
    }

    /** Follows a change of the window or the controls. A camera at home, or now below its scale, goes to the new home. */
    function applyLimits(limits) {
      "worklet";
      const target = getTargetCamera();
      const { home } = limits;
      const isAtHome = target.x === home.x && target.y === home.y && target.scale === home.scale;
      if (!isAtHome && clampCamera(target, limits).isHome) {
        moveCamera(home);
      }
    }

    return {
      camera,
      opacity,
      getCamera,
      getTargetCamera,
      isAnimating,
      setCamera,
      animateCamera,
      moveCamera,
      applyLimits,
    };
  }, [camera, transition, progress, opacity, isMotionReduced, onSettle]);
}
