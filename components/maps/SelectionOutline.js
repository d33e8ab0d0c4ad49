import { memo } from "react";
import { G, Path } from "react-native-svg";
import { buildFillPath, getPathScale, getPathTransform } from "../../src/geo/frame/framePaths";

const OUTLINE_WIDTH = 3;
const HALO_WIDTH = 6;

/** The outline of the selected municipality, as a child of a FrameSvg. A visited one keeps its province's colour. */
export const SelectionOutline = memo(function SelectionOutline({ dataset, frame, code, isVisited, colors }) {
  const path = buildFillPath(dataset, frame, [code]);
  if (!path) {
    return null;
  }
  const pathScale = getPathScale(frame);
  return (
    <G transform={getPathTransform(frame)} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={path.d}
        fill={colors.primary}
        fillOpacity={isVisited ? 0 : 0.15}
        stroke={colors.landFill}
        strokeWidth={HALO_WIDTH / pathScale}
      />
      <Path
        testID={`map-selection-${code}`}
        d={path.d}
        fill="transparent"
        stroke={colors.primary}
        strokeWidth={OUTLINE_WIDTH / pathScale}
      />
    </G>
  );
});
