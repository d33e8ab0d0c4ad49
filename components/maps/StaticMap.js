import { useMemo } from "react";
import { View } from "react-native";
import { buildFrame, getProvinceRect, getWorldRect } from "../../src/geo/frame/buildFrame";
import { getDots } from "../../src/geo/frame/getDots";
import { getFitScale, getRectCenter } from "../../src/geo/frame/rects";
import { BorderLayer } from "./BorderLayer";
import { FillLayer } from "./FillLayer";
import { FrameSvg } from "./FrameSvg";
import { InsetFrame } from "./InsetFrame";
import { MapDots } from "./MapDots";

/** Room for the strokes and dots on the edge of the map. */
const PADDING = 4;

function buildFittedFrame(dataset, provinceCode, size) {
  const rect = provinceCode ? getProvinceRect(dataset, provinceCode) : getWorldRect(dataset);
  const scale = getFitScale(rect, { width: size.width - 2 * PADDING, height: size.height - 2 * PADDING });
  const codes = provinceCode ? dataset.getProvinceMunicipalities(provinceCode).map(({ code }) => code) : undefined;
  return buildFrame(dataset, { camera: { ...getRectCenter(rect), scale }, size, codes });
}

/** The country with its inset, or the province of `provinceCode`, fitted to the box. It paints no background. */
export function StaticMap({ dataset, provinceCode, visitedCodesByProvince, width, height, colors, insetLabel }) {
  const frame = useMemo(
    () => buildFittedFrame(dataset, provinceCode, { width, height }),
    [dataset, provinceCode, width, height],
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
        {!provinceCode && <InsetFrame frame={frame} label={insetLabel} colors={colors} />}
        <MapDots {...layerProps} dots={dots.filter((dot) => !provinceCode || dot.provinceCode === provinceCode)} />
      </FrameSvg>
    </View>
  );
}
