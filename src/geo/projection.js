// World space is Mercator in degrees, with x growing east and y growing south, as on a screen.

import { doRectsIntersect, isPointInRect } from "./frame/rects";

const RADIANS_PER_DEGREE = Math.PI / 180;
const CANARIES_BOX = { west: -18.5, south: 27.35, east: -13.05, north: 29.62 };
const CANARIES_OFFSET = { x: 9.2, y: -6.2 };
const NO_OFFSET = { x: 0, y: 0 };

/** Returns the Mercator ordinate of `latitude` in degrees, positive to the north. */
export function getMercatorY(latitude) {
  return Math.log(Math.tan((45 + latitude / 2) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The inverse of `getMercatorY`. */
export function getMercatorLatitude(mercatorY) {
  return Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The frame of the Canaries inset, in world space. */
export const INSET_RECT = {
  left: CANARIES_BOX.west + CANARIES_OFFSET.x,
  top: CANARIES_OFFSET.y - getMercatorY(CANARIES_BOX.north),
  right: CANARIES_BOX.east + CANARIES_OFFSET.x,
  bottom: CANARIES_OFFSET.y - getMercatorY(CANARIES_BOX.south),
};

/** Returns the translation that the projection adds at a coordinate: non-zero only in the Canaries. */
export function getInsetOffset({ latitude, longitude }) {
  const { west, south, east, north } = CANARIES_BOX;
  const isInCanaries = longitude >= west && longitude <= east && latitude >= south && latitude <= north;
  return isInCanaries ? CANARIES_OFFSET : NO_OFFSET;
}

export function projectCoordinate(coordinate) {
  const offset = getInsetOffset(coordinate);
  return { x: offset.x + coordinate.longitude, y: offset.y - getMercatorY(coordinate.latitude) };
}

export function unprojectPoint({ x, y }) {
  const offset = isPointInRect({ x, y }, INSET_RECT) ? CANARIES_OFFSET : NO_OFFSET;
  return { latitude: getMercatorLatitude(offset.y - y), longitude: x - offset.x };
}

/** The inset covers part of Morocco, whose coordinates would appear to be in the Canaries. */
export function isHiddenByInset(coordinate) {
  return getInsetOffset(coordinate) === NO_OFFSET && isPointInRect(projectCoordinate(coordinate), INSET_RECT);
}

/** Returns whether a world point is in the empty sea from which the inset moved the Canaries. */
export function isVacatedByInset(point) {
  return !isPointInRect(point, INSET_RECT) && getInsetOffset(unprojectPoint(point)) === CANARIES_OFFSET;
}

/** Returns the world rectangle of a box that lies wholly inside or wholly outside the Canaries. */
export function projectBox([west, south, east, north]) {
  const northWest = projectCoordinate({ latitude: north, longitude: west });
  const southEast = projectCoordinate({ latitude: south, longitude: east });
  return { left: northWest.x, top: northWest.y, right: southEast.x, bottom: southEast.y };
}

/** Returns the disjoint [west, south, east, north] boxes that a world rectangle shows: the mainland's and the inset's. */
export function unprojectRect(rect) {
  const getBox = (offset, minLongitude, maxLongitude) => [
    Math.max(rect.left - offset.x, minLongitude),
    getMercatorLatitude(offset.y - rect.bottom),
    Math.min(rect.right - offset.x, maxLongitude),
    getMercatorLatitude(offset.y - rect.top),
  ];
  const mainlandBox = getBox(NO_OFFSET, CANARIES_BOX.east, Infinity);
  const insetBox = getBox(CANARIES_OFFSET, CANARIES_BOX.west, CANARIES_BOX.east);
  return doRectsIntersect(rect, INSET_RECT) ? [mainlandBox, insetBox] : [mainlandBox];
}
