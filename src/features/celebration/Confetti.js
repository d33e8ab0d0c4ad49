import { useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import ConfettiCannon from "react-native-confetti-cannon";

const WIDTH_PER_PIECE = 3;
const MAX_PIECE_COUNT = 220;
const ALPHA_HEX_VALUES = ["ff", "ff", "b3"];

/** Plays once on mount. Later changes of `colorHexes` are ignored. */
export function Confetti({ colorHexes }) {
  const { width } = useWindowDimensions();
  // The cannon recolours every piece when the identity of `colors` changes.
  const [colors] = useState(() => colorHexes.flatMap((color) => ALPHA_HEX_VALUES.map((alpha) => `${color}${alpha}`)));
  const [hasEnded, setHasEnded] = useState(false);
  const cannonRef = useRef(null);

  // The cannon's `autoStart` sets a timer that it does not clear on unmount.
  useEffect(() => {
    const cannon = cannonRef.current;
    cannon?.start();
    return () => cannon?.stop();
  }, []);

  if (hasEnded) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <ConfettiCannon
        ref={cannonRef}
        fadeOut
        autoStart={false}
        count={Math.min(Math.round(width / WIDTH_PER_PIECE), MAX_PIECE_COUNT)}
        colors={colors}
        origin={{ x: width / 2, y: -20 }}
        explosionSpeed={450}
        onAnimationEnd={() => setHasEnded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: "hidden", pointerEvents: "none" },
});
