import { useMemo } from "react";
import { View } from "react-native";
import { buildFittedFrame } from "../../src/geo/frame/buildFittedFrame";
import { getDots } from "../../src/geo/frame/getDots";
import { BorderLayer } from "./BorderLayer";
import { FillLayer } from "./FillLayer";
import { FrameSvg } from "./FrameSvg";
import { InsetFrame } from "./InsetFrame";
import { MapDots } from "./MapDots";

/** The country with its inset, or the province of `provinceCode`, fitted to the box. It paints no background. */
export function StaticMap({ dataset, provinceCode, visitedCodesByProvince, width, height, colors, insetLabel }) {
  // The other territories are specks far apart, so they are shown on the whole country.
  const framedProvinceCode = provinceCode && dataset.getProvince(provinceCode).communityCode ? provinceCode : null;
  const frame = useMemo(
    () => buildFittedFrame(dataset, framedProvinceCode, { width, height }),
    [dataset, framedProvinceCode, width, height],
  );
  const layerProps = {
    dataset,
    frame,
    colors,
    visitedCodesByProvince: provinceCode
      ? { [provinceCode]: visitedCodesByProvince[provinceCode] ?? [] }
      : visitedCodesByProvince,
  };
  const dots = getDots(dataset, { pointsPerDegree: frame.camera.scale });
  return (
    <View aria-hidden style={{ width, height }}>
      <FillLayer {...layerProps} />
      <BorderLayer frame={frame} colors={colors} />
      <FrameSvg frame={frame}>
        {!framedProvinceCode && <InsetFrame frame={frame} label={insetLabel} colors={colors} />}
        <MapDots {...layerProps} dots={dots.filter((dot) => !provinceCode || dot.provinceCode === provinceCode)} />
      </FrameSvg>
    </View>
  );
}
