import { memo } from "react";
import { G, Path } from "react-native-svg";
import { buildPaths, getPathTransform } from "../../src/geo/frame/framePaths";
import { FrameSvg } from "./FrameSvg";
import { ProvinceFill } from "./ProvinceFill";

const Land = memo(function Land({ frame, color }) {
  return buildPaths(frame, frame.fragmentsByKind.land).map(({ d }, index) => <Path key={index} d={d} fill={color} />);
});

/** The land, and over it the visited municipalities in their province's colour. */
export const FillLayer = memo(function FillLayer({ dataset, frame, visitedCodesByProvince, colors }) {
  return (
    <FrameSvg frame={frame}>
      <G transform={getPathTransform(frame)}>
        <Land frame={frame} color={colors.landFill} />
        {Object.entries(visitedCodesByProvince).map(([provinceCode, codes]) => (
          <ProvinceFill
            key={provinceCode}
            testID={`map-fill-${provinceCode}`}
            dataset={dataset}
            frame={frame}
            codes={codes}
            color={dataset.getProvince(provinceCode).colorHex}
          />
        ))}
      </G>
    </FrameSvg>
  );
});
