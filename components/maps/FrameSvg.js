import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

/** One bitmap of a map frame. On iOS any change to a child repaints all of it, and no other FrameSvg. */
export function FrameSvg({ frame, ...svgProps }) {
  return <Svg width={frame.size.width} height={frame.size.height} style={styles.svg} {...svgProps} />;
}

const styles = StyleSheet.create({
  svg: { position: "absolute", pointerEvents: "none" },
});
