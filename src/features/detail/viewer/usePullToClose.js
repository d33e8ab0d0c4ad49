import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MIN_CLOSE_DISTANCE = 100;
const MIN_CLOSE_VELOCITY = 500;

/** Returns the gallery's onVerticalPull worklet. Its onSwipe cannot serve: that ignores a drag longer than 175 ms. */
export function usePullToClose(onClose) {
  // The gallery repeats `released` on each frame of its return animation, and a second onClose would also pop Detail.
  const isClosing = useSharedValue(false);

  return ({ translateY, velocityY, released }) => {
    "worklet";
    const isPastThreshold = translateY > MIN_CLOSE_DISTANCE || (translateY > 0 && velocityY > MIN_CLOSE_VELOCITY);
    if (released && isPastThreshold && !isClosing.get()) {
      isClosing.set(true);
      scheduleOnRN(onClose);
    }
  };
}
