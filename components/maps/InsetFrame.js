import { Rect, Text } from "react-native-svg";
import { doRectsIntersect, getRectSize, getViewPoint } from "../../src/geo/frame/rects";
import { INSET_RECT } from "../../src/geo/projection";
import { MAP_FONT_FAMILY } from "./mapFont";

const MAX_FONT_SIZE = 11;
const FONT_SIZE_PER_WIDTH = 0.058;

/** The outline and caption of the Canaries inset, as children of a FrameSvg. */
export function InsetFrame({ frame, label, colors }) {
  if (!doRectsIntersect(INSET_RECT, frame.rect)) {
    return null;
  }
  const { camera, size } = frame;
  const { x, y } = getViewPoint({ x: INSET_RECT.left, y: INSET_RECT.top }, camera, size);
  const { width, height } = getRectSize(INSET_RECT);
  const fontSize = Math.min(width * camera.scale * FONT_SIZE_PER_WIDTH, MAX_FONT_SIZE);
  return (
    <>
      <Rect
        testID="map-inset"
        x={x}
        y={y}
        width={width * camera.scale}
        height={height * camera.scale}
        rx={fontSize * 1.2}
        fill="transparent"
        stroke={colors.borderStroke}
        strokeOpacity={0.35}
      />
      <Text
        x={x + fontSize}
        y={y + fontSize * 1.8}
        fill={colors.textSecondary}
        fontFamily={MAP_FONT_FAMILY}
        fontSize={fontSize}
        fontWeight="800"
        letterSpacing={fontSize / 10}
      >
        {label.toUpperCase()}
      </Text>
    </>
  );
}
