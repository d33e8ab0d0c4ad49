import { Circle } from "react-native-svg";
import { getLongitudeScale, METRES_PER_DEGREE } from "../../src/geo/distance";
import { getViewPoint } from "../../src/geo/frame/rects";
import { isHiddenByInset, projectCoordinate } from "../../src/geo/projection";

/** The user's `position` and its accuracy in metres, as children of a FrameSvg. */
export function PositionMarker({ frame, position, colors }) {
  if (isHiddenByInset(position)) {
    return null;
  }
  const { x, y } = getViewPoint(projectCoordinate(position), frame.camera, frame.size);
  const pointsPerMetre = frame.camera.scale / (METRES_PER_DEGREE * getLongitudeScale(position.latitude));
  const accuracyRadius = Math.max((position.accuracy ?? 0) * pointsPerMetre, 16);
  return (
    <>
      <Circle cx={x} cy={y} r={accuracyRadius} fill={colors.primary} fillOpacity={0.2} />
      <Circle
        testID="map-position"
        cx={x}
        cy={y}
        r={7.5}
        fill={colors.primaryFill}
        stroke={colors.onFill}
        strokeWidth={3}
      />
    </>
  );
}
