import { createContext, useContext } from "react";
import { Circle, Path } from "react-native-svg";
import { getLongitudeScale, METRES_PER_DEGREE } from "../../../src/geo/distance";
import { convertCoordinateToPoint } from "../../../src/geo/regions";

/** The `{ camera, size }` that shapes are drawn for. */
export const DrawnViewContext = createContext(null);

export function FakePolygon({ coordinates, holes = [], fillColor = "none", strokeColor, strokeWidth, testID }) {
  const { camera, size } = useContext(DrawnViewContext);
  const ringPaths = [coordinates, ...holes].map((ring) => {
    const points = ring.map((coordinate) => convertCoordinateToPoint(coordinate, camera, size));
    return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}Z`;
  });
  return (
    <Path
      testID={testID}
      d={ringPaths.join("")}
      fill={fillColor}
      fillRule="evenodd"
      stroke={strokeColor}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
}

/** `radius` is in points. */
export function FakeDot({ coordinate, radius, fillColor, strokeColor, strokeWidth, testID }) {
  const { camera, size } = useContext(DrawnViewContext);
  const { x, y } = convertCoordinateToPoint(coordinate, camera, size);
  return (
    <Circle testID={testID} cx={x} cy={y} r={radius} fill={fillColor} stroke={strokeColor} strokeWidth={strokeWidth} />
  );
}

/** `radius` is in metres. */
export function FakeCircle({ center, radius, ...styleProps }) {
  const { camera } = useContext(DrawnViewContext);
  const radiusDegrees = radius / (METRES_PER_DEGREE * getLongitudeScale(center.latitude));
  return <FakeDot coordinate={center} radius={radiusDegrees * camera.scale} {...styleProps} />;
}
