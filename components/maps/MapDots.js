import { Circle } from "react-native-svg";
import { getViewPoint, isPointInRect } from "../../src/geo/frame/rects";
import { projectCoordinate } from "../../src/geo/projection";
import { getDotStyle } from "./getDotStyle";

/** The `dots` of getDots, as children of a FrameSvg. */
export function MapDots({ dataset, frame, dots, visitedCodesByProvince, selectedCode, colors }) {
  return dots.map((dot) => {
    const worldPoint = projectCoordinate(dot.coordinate);
    if (!isPointInRect(worldPoint, frame.rect)) {
      return null;
    }
    const { x, y } = getViewPoint(worldPoint, frame.camera, frame.size);
    const dotStyle = getDotStyle(dot, { dataset, visitedCodesByProvince, selectedCode, colors });
    return <Circle key={dot.code} testID={`map-dot-${dot.code}`} cx={x} cy={y} r={dot.radius} {...dotStyle} />;
  });
}
