import { memo } from "react";
import { G, Text } from "react-native-svg";
import { getFrameLabels, LABEL_FONT_SIZE, LABEL_LINE_HEIGHT } from "../../src/geo/frame/labels";
import { MAP_FONT_FAMILY } from "./mapFont";

const BASELINE_OFFSET = LABEL_FONT_SIZE * 0.35;

/** Municipality names, as children of a FrameSvg. Each is drawn twice: its halo, then its letters. */
export const MapLabels = memo(function MapLabels({ dataset, frame, colors }) {
  const texts = getFrameLabels(dataset, frame).flatMap(({ index, lines, x, y }) =>
    lines.map((line, lineIndex) => (
      <Text
        key={`${index}-${lineIndex}`}
        x={x}
        y={y + (lineIndex - (lines.length - 1) / 2) * LABEL_LINE_HEIGHT + BASELINE_OFFSET}
      >
        {line}
      </Text>
    )),
  );
  return (
    <G fontFamily={MAP_FONT_FAMILY} fontSize={LABEL_FONT_SIZE} fontWeight="600" textAnchor="middle">
      <G fill={colors.landFill} stroke={colors.landFill} strokeWidth={3} strokeLinejoin="round">
        {texts}
      </G>
      <G testID="map-labels" fill={colors.text}>
        {texts}
      </G>
    </G>
  );
});
