import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeIn, ReduceMotion, useReducedMotion } from "react-native-reanimated";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { celebrationDismissed, selectCelebration } from "../../redux/celebrationSlice";
import { CelebrationCard } from "./CelebrationCard";
import { ColorFade } from "./ColorFade";
import { Confetti } from "./Confetti";

const ENTERING_ANIMATION = FadeIn.duration(250).reduceMotion(ReduceMotion.Never);

function Celebration({ provinceCodes, onShare }) {
  const { dataset, haptics } = useServices();
  const dispatch = useDispatch();
  const isMotionReduced = useReducedMotion();
  const provinces = provinceCodes.map((code) => dataset.getProvince(code));
  const colorHexes = provinces.map(({ colorHex }) => colorHex);

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  function dismissCelebration() {
    dispatch(celebrationDismissed());
  }

  function shareProvinces() {
    dismissCelebration();
    onShare(provinceCodes.length === 1 ? provinceCodes[0] : undefined);
  }

  return (
    <Animated.View entering={ENTERING_ANIMATION} style={StyleSheet.absoluteFill}>
      <CelebrationCard provinces={provinces} onShare={shareProvinces} onDismiss={dismissCelebration} />
      {isMotionReduced ? <ColorFade colorHex={colorHexes[0]} /> : <Confetti colorHexes={colorHexes} />}
    </Animated.View>
  );
}

/** Mounted above the navigator. `onShare` receives the province's code, or undefined when there are several. */
export function CelebrationOverlay({ onShare }) {
  const { provinceCodes, sequenceNumber } = useSelector(selectCelebration);
  if (provinceCodes.length === 0) {
    return null;
  }
  return (
    <Portal>
      <Celebration key={sequenceNumber} provinceCodes={provinceCodes} onShare={onShare} />
    </Portal>
  );
}
