import { getInsetOffset, getMercatorY } from "../../../geo/projection";
import { getFocusCamera, getHomeCamera, getRevealCamera } from "../own/cameraFraming";

// The overlay frames a view as the own map does, but with the Canaries at their true position.

/** From El Hierro to Menorca and to Estaca de Bares. */
const COUNTRY_RECT = { left: -18.2, top: -getMercatorY(43.8), right: 4.35, bottom: -getMercatorY(27.6) };

// MapKit adjusts the region that it is asked for, so a camera within these limits counts as home.
const HOME_SCALE_TOLERANCE = 0.15;
const HOME_DISTANCE_TOLERANCE_POINTS = 80;

function shiftCamera({ x, y, scale }, offset, direction) {
  return { x: x + direction * offset.x, y: y + direction * offset.y, scale };
}

export function getOverlayHomeCamera(size, insets) {
  const { x, y, scale } = getHomeCamera(COUNTRY_RECT, size, insets);
  return { x, y, scale };
}

export function isNearHomeCamera(camera, homeCamera) {
  const distance = Math.hypot(camera.x - homeCamera.x, camera.y - homeCamera.y) * camera.scale;
  return (
    Math.abs(camera.scale / homeCamera.scale - 1) <= HOME_SCALE_TOLERANCE && distance <= HOME_DISTANCE_TOLERANCE_POINTS
  );
}

export function getOverlayFocusCamera(municipality, size, insets, userPosition) {
  const camera = getFocusCamera(municipality, size, insets, userPosition);
  return shiftCamera(camera, getInsetOffset(municipality.labelPoint), -1);
}

/** Returns the camera that moves `coordinate` out from under the card, or null if it is not covered. */
export function getOverlayRevealCamera(coordinate, camera, size, insets) {
  const offset = getInsetOffset(coordinate);
  const revealCamera = getRevealCamera(coordinate, shiftCamera(camera, offset, 1), size, insets);
  return revealCamera && shiftCamera(revealCamera, offset, -1);
}
