import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { AnnotationLayer } from "../../../../components/maps/AnnotationLayer";
import { BorderLayer } from "../../../../components/maps/BorderLayer";
import { FillLayer } from "../../../../components/maps/FillLayer";
import { getLayerTransform, translateCamera } from "./cameraMath";
import { REFERENCE_CAMERA } from "./CameraTransform";
import { NewFillCover } from "./NewFillCover";

// Strokes and text become illegible sooner than fills when their bitmap is scaled.
const BORDER_FADE = { magnifications: [5, 14], opacities: [1, 0] };
const ANNOTATION_FADE = { magnifications: [0.4, 0.6, 1.6, 2.6], opacities: [0, 1, 1, 0] };

function MagnificationFade({ testID, camera, frameScale, fade, children }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(camera.get().scale / frameScale, fade.magnifications, fade.opacities, "clamp"),
  }));
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

/** Centres by transform, because layout rounds `left` and `top` to pixels, and zooming would magnify that error. */
function getFrameTransform({ camera, size }, viewSize) {
  const centerOffset = { x: (viewSize.width - size.width) / 2, y: (viewSize.height - size.height) / 2 };
  return getLayerTransform(camera, translateCamera(REFERENCE_CAMERA, centerOffset));
}

/**
 * Draws `frame` as a child of CameraTransform. Its own transform is static, so a frame that mounts while the camera
 * moves is aligned from its first paint. `annotations` holds the extra props of AnnotationLayer.
 */
export function FrameLayers({ testID, camera, viewSize, annotations, ...layerProps }) {
  const { frame, colors } = layerProps;
  const transform = getFrameTransform(frame, viewSize);
  return (
    <View testID={testID} style={[styles.frame, frame.size, { transform, backgroundColor: colors.mapBackground }]}>
      <FillLayer {...layerProps} />
      <NewFillCover {...layerProps} />
      <MagnificationFade camera={camera} frameScale={frame.camera.scale} fade={BORDER_FADE}>
        <BorderLayer frame={frame} colors={colors} />
      </MagnificationFade>
      <MagnificationFade
        testID="map-annotations"
        camera={camera}
        frameScale={frame.camera.scale}
        fade={ANNOTATION_FADE}
      >
        <AnnotationLayer {...layerProps} {...annotations} />
      </MagnificationFade>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute" },
});
