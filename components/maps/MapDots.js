import { Circle } from "react-native-svg";
import { getViewPoint, isPointInRect } from "../../src/geo/frame/rects";
import { projectCoordinate } from "../../src/geo/projection";

/** The `dots` of getDots, as children of a FrameSvg. */
export function MapDots({ dataset, frame, dots, visitedCodesByProvince, selectedCode, colors }) {
  return dots.map(({ code, provinceCode, coordinate, radius }) => {
    const worldPoint = projectCoordinate(coordinate);
    if (!isPointInRect(worldPoint, frame.rect)) {
      return null;
    }
    const { x, y } = getViewPoint(worldPoint, frame.camera, frame.size);
    const isVisited = visitedCodesByProvince[provinceCode]?.includes(code);
    const isSelected = code === selectedCode;
    return (
      <Circle
        key={code}
        testID={`map-dot-${code}`}
        cx={x}
        cy={y}
        r={radius}
        fill={isVisited ? dataset.getProvince(provinceCode).colorHex : colors.landFill}
        stroke={isSelected ? colors.primary : colors.borderStroke}
        strokeWidth={isSelected ? 3 : 0.6}
      />
    );
  });
}
