import { getMunicipalityLocator } from "../../geo/createMunicipalityLocator";
import { DOT_RADIUS, getDots } from "../../geo/frame/getDots";
import { getMercatorY } from "../../geo/projection";

const DOT_TOUCH_RADIUS = 22;

/** A later dot is drawn on top, so it wins unless an earlier one is nearer by more than DOT_RADIUS. */
function findNearestDot(dots, coordinate, pointsPerDegree) {
  let nearestDot = null;
  for (const dot of dots) {
    const deltaX = dot.coordinate.longitude - coordinate.longitude;
    const deltaY = getMercatorY(dot.coordinate.latitude) - getMercatorY(coordinate.latitude);
    const distance = Math.hypot(deltaX, deltaY) * pointsPerDegree;
    if (distance <= DOT_TOUCH_RADIUS && (nearestDot === null || distance <= nearestDot.distance + DOT_RADIUS)) {
      nearestDot = { ...dot, distance };
    }
  }
  return nearestDot;
}

/**
 * Returns the code that a press at `coordinate` selects, or null: the dot under it, else the municipality that
 * contains it, else the nearest dot within DOT_TOUCH_RADIUS points.
 */
export function findPressedCode(dataset, { coordinate, pointsPerDegree, selectedCode }) {
  const dot = findNearestDot(getDots(dataset, { pointsPerDegree, selectedCode }), coordinate, pointsPerDegree);
  if (dot && dot.distance <= dot.radius) {
    return dot.code;
  }
  return getMunicipalityLocator(dataset).findMunicipalityCode(coordinate) ?? dot?.code ?? null;
}
