import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { AnnotationLayer } from "../../../../components/maps/AnnotationLayer";
import { BorderLayer } from "../../../../components/maps/BorderLayer";
import { FillLayer } from "../../../../components/maps/FillLayer";
import { getLayerTransform } from "./cameraMath";
import { NewFillCover } from "./NewFillCover";

// Magnifications between which a layer fades out, because strokes and text blur sooner than fills.
const BORDER_FADE_RANGE = [5, 14];
const ANNOTATION_FADE_RANGE = [1.6, 2.6];

function MagnificationFade({ camera, frameScale, range, children }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(camera.get().scale / frameScale, range, [1, 0], "clamp"),
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>;
}

/**
 * Draws `frame`, and transforms it from the camera that it was built for to the live `camera`. Give each frame its own
 * key: a mounting view gets its paths and its transform in one commit, whereas an updated style follows a frame later.
 * `annotations` holds the extra props of AnnotationLayer.
 */
export function FrameLayers({ testID, camera, viewSize, annotations, ...layerProps }) {
  const { frame, colors } = layerProps;
  // A worklet copies what it captures to the UI thread, so it must not capture `frame`.
  const frameCamera = frame.camera;
  const transformStyle = useAnimatedStyle(() => ({ transform: getLayerTransform(frameCamera, camera.get()) }));
  const boxStyle = {
    ...frame.size,
    left: (viewSize.width - frame.size.width) / 2,
    top: (viewSize.height - frame.size.height) / 2,
    backgroundColor: colors.mapBackground,
  };
  return (
    <Animated.View testID={testID} style={[styles.frame, boxStyle, transformStyle]}>
      <FillLayer {...layerProps} />
      <NewFillCover {...layerProps} />
      <MagnificationFade camera={camera} frameScale={frameCamera.scale} range={BORDER_FADE_RANGE}>
        <BorderLayer frame={frame} colors={colors} />
      </MagnificationFade>
      <MagnificationFade camera={camera} frameScale={frameCamera.scale} range={ANNOTATION_FADE_RANGE}>
        <AnnotationLayer {...layerProps} {...annotations} />
      </MagnificationFade>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", pointerEvents: "none" },
});
