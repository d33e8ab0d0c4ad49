import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { G } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { FrameSvg } from "../../../../components/maps/FrameSvg";
import { ProvinceFill } from "../../../../components/maps/ProvinceFill";
import { getPathTransform } from "../../../geo/frame/framePaths";

// A fade is what Reduce Motion asks for, so it always plays.
const FADE_TIMING = { duration: 400, reduceMotion: ReduceMotion.Never };

/** Returns the codes added to the one province that changed, or [] after an import or a sync that changed several. */
function findAddedCodes(previous, current) {
  const provinceCodes = Object.keys(current).filter((provinceCode) => current[provinceCode] !== previous[provinceCode]);
  if (provinceCodes.length !== 1) {
    return [];
  }
  const previousCodes = new Set(previous[provinceCodes[0]]);
  return current[provinceCodes[0]].filter((code) => !previousCodes.has(code));
}

function FadingCover({ dataset, frame, codes, color }) {
  const [isFinished, setIsFinished] = useState(false);
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(0, FADE_TIMING, () => scheduleOnRN(setIsFinished, true)));
  }, [opacity]);

  return isFinished ? null : (
    <Animated.View testID="map-new-fill-cover" style={[StyleSheet.absoluteFill, fadeStyle]}>
      <FrameSvg frame={frame}>
        <G transform={getPathTransform(frame)}>
          <ProvinceFill dataset={dataset} frame={frame} codes={codes} color={color} />
        </G>
      </FrameSvg>
    </Animated.View>
  );
}

/** Fades a new fill in by fading out a land-coloured copy of it. Animating a view's opacity repaints no Svg. */
export function NewFillCover({ dataset, frame, visitedCodesByProvince, colors }) {
  const [change, setChange] = useState({ visitedCodesByProvince, addedCodes: [] });
  if (change.visitedCodesByProvince !== visitedCodesByProvince) {
    const addedCodes = findAddedCodes(change.visitedCodesByProvince, visitedCodesByProvince);
    setChange({ visitedCodesByProvince, addedCodes });
  }
  const { addedCodes } = change;
  if (addedCodes.length === 0) {
    return null;
  }
  return <FadingCover key={addedCodes[0]} dataset={dataset} frame={frame} codes={addedCodes} color={colors.landFill} />;
}
