import { File } from "expo-file-system";
import { PixelRatio } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

export function createViewCaptureAdapter() {
  return {
    /** Resolves to the PNG bytes of the mounted view in `viewRef`, at the given size in pixels. */
    async capturePng(viewRef, { pixelWidth, pixelHeight }) {
      // view-shot takes a size in points and multiplies it by the device scale.
      const pixelRatio = PixelRatio.get();
      const temporaryPath = await captureRef(viewRef, {
        format: "png",
        result: "tmpfile",
        width: pixelWidth / pixelRatio,
        height: pixelHeight / pixelRatio,
      });
      try {
        // On iOS the result is a path without a scheme.
        return await new File(`file://${temporaryPath}`).bytes();
      } finally {
        releaseCapture(temporaryPath);
      }
    },
  };
}
