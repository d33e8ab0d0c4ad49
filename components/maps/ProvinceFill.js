import { memo } from "react";
import { Path } from "react-native-svg";
import { buildFillPath } from "../../src/geo/frame/framePaths";

/** One path for `codes` of one province. It is rebuilt only when `frame` or the identity of `codes` changes. */
export const ProvinceFill = memo(function ProvinceFill({ dataset, frame, codes, color, testID }) {
  const path = buildFillPath(dataset, frame, codes);
  return path && <Path testID={testID} d={path.d} fill={color} />;
});
