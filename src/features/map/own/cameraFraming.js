import {
  getFitScale,
  getRectCenter,
  getRectSize,
  getViewPoint,
  isPointInRect,
  mergeRects,
} from "../../../geo/frame/rects";
import { getMercatorY, projectBox, projectCoordinate, unprojectPoint } from "../../../geo/projection";
import { convertCameraToRegion } from "../../../geo/regions";
import { MAX_SCALE, translateCamera } from "./cameraMath";

const HOME_PADDING = 14;
const MIN_VISIBLE_SIZE = 120;
const REVEAL_MARGIN = 48;
/** A focused municipality takes this fraction of the uncovered area, so that its neighbours show too. */
const FOCUS_FRACTION = 0.36;

/** Returns the part of the view that `insets` leave uncovered, less `padding` on each side. */
function getUncoveredRect(size, insets, padding) {
  const left = insets.left + padding;
  const top = insets.top + padding;
  return {
    left,
    top,
    right: Math.max(size.width - insets.right - padding, left + MIN_VISIBLE_SIZE),
    bottom: Math.max(size.height - insets.bottom - padding, top + MIN_VISIBLE_SIZE),
  };
}

/** Returns the camera of `scale` that shows the centre of `worldRect` at the centre of `screenRect`. */
function alignCenters(worldRect, screenRect, scale, size) {
  const screenCenter = getRectCenter(screenRect);
  return translateCamera(
    { ...getRectCenter(worldRect), scale },
    { x: screenCenter.x - size.width / 2, y: screenCenter.y - size.height / 2 },
  );
}

export function getHomeCamera(worldRect, size, insets) {
  const screenRect = getUncoveredRect(size, insets, HOME_PADDING);
  const scale = getFitScale(worldRect, getRectSize(screenRect));
  return { ...alignCenters(worldRect, screenRect, scale, size), isHome: true };
}

function extendRect(rect, { x, y }) {
  return mergeRects(rect, { left: x, top: y, right: x, bottom: y });
}

/** Frames the municipality's main polygon and, if given, `userPosition`, which can be on an exclave or an islet. */
export function getFocusCamera(municipality, size, insets, userPosition) {
  const mainRect = projectBox(municipality.mainBbox);
  const worldRect = userPosition ? extendRect(mainRect, projectCoordinate(userPosition)) : mainRect;
  const screenRect = getUncoveredRect(size, insets, 0);
  const fitScale = getFitScale(worldRect, getRectSize(screenRect)) * FOCUS_FRACTION;
  return alignCenters(worldRect, screenRect, Math.min(fitScale, MAX_SCALE), size);
}

/** Returns the camera that moves `coordinate` out from under the right or bottom inset, or null if it is under neither. */
export function getRevealCamera(coordinate, camera, size, insets) {
  const { x, y } = getViewPoint(projectCoordinate(coordinate), camera, size);
  const { right, bottom } = getUncoveredRect(size, insets, 0);
  const isInView = isPointInRect({ x, y }, { left: 0, top: 0, right: size.width, bottom: size.height });
  const isCovered = y > bottom || (x > right && y > (insets.sidePanelTop ?? 0));
  if (!isInView || !isCovered) {
    return null;
  }
  return translateCamera(camera, {
    x: x > right ? right - REVEAL_MARGIN - x : 0,
    y: y > bottom ? bottom - REVEAL_MARGIN - y : 0,
  });
}

/** Returns the region, in true coordinates, that `camera` shows in a view of `size`. */
export function getCameraRegion(camera, size) {
  const { latitude, longitude } = unprojectPoint(camera);
  return convertCameraToRegion({ x: longitude, y: -getMercatorY(latitude), scale: camera.scale }, size);
}

export function getRegionCamera(region, size) {
  return { ...projectCoordinate(region), scale: size.width / region.longitudeDelta };
}
