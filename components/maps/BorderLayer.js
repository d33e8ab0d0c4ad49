import { memo } from "react";
import { G, Path } from "react-native-svg";
import { BORDER_KINDS } from "../../src/geo/frame/fragments";
import { buildPaths, getPathScale, getPathTransform } from "../../src/geo/frame/framePaths";
import { FrameSvg } from "./FrameSvg";

const COUNTRY_SCALE = 28;
const ZOOMED_SCALE = 700;

// Widths are in points, at COUNTRY_SCALE and from ZOOMED_SCALE on.
const STROKES = {
  municipality: { countryWidth: 0.2, zoomedWidth: 0.6, color: "municipalityStroke", opacity: 1 },
  province: { countryWidth: 0.5, zoomedWidth: 1.6, color: "borderStroke", opacity: 0.7 },
  coast: { countryWidth: 0.6, zoomedWidth: 1, color: "borderStroke", opacity: 0.8 },
};

function getStrokeWidth({ countryWidth, zoomedWidth }, scale) {
  const zoomFraction = Math.log(scale / COUNTRY_SCALE) / Math.log(ZOOMED_SCALE / COUNTRY_SCALE);
  return countryWidth + (zoomedWidth - countryWidth) * Math.min(Math.max(zoomFraction, 0), 1);
}

/** Strokes each border once. The fill is "transparent" because, with "none", iOS clips to the stroke on each paint. */
export const BorderLayer = memo(function BorderLayer({ frame, colors }) {
  return (
    <FrameSvg frame={frame}>
      <G transform={getPathTransform(frame)}>
        {BORDER_KINDS.map((kind) =>
          buildPaths(frame, frame.fragmentsByKind[kind]).map(({ d }, index) => (
            <Path
              key={`${kind}-${index}`}
              testID={`map-border-${kind}`}
              d={d}
              fill="transparent"
              stroke={colors[STROKES[kind].color]}
              strokeOpacity={STROKES[kind].opacity}
              strokeWidth={getStrokeWidth(STROKES[kind], frame.camera.scale) / getPathScale(frame)}
              strokeLinejoin="bevel"
            />
          )),
        )}
      </G>
    </FrameSvg>
  );
});
