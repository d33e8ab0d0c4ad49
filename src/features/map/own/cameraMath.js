// A camera is { x, y, scale }: the world point at the centre of the view, and points per world degree.
// `limits` is { home, worldRect }, where `home` is the camera that shows the whole country. Only it has `isHome`.
// Each function is a worklet. The Babel plugin does not hoist worklets, so each is declared before its callers.

/** Llocnou de la Corona, the smallest municipality, is about 130 pt wide at this scale. */
export const MAX_SCALE = 80_000;

const OVERSHOOT_RESISTANCE = 0.3;
const HOME_SNAP_RATIO = 1.05;

function clamp(value, minimum, maximum) {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

/** Multiplies the scale by `factor`. The world point at `anchor` (points from the view's centre) does not move. */
export function zoomCamera(camera, factor, anchor) {
  "worklet";
  const scale = camera.scale * factor;
  const shift = 1 / camera.scale - 1 / scale;
  return { x: camera.x + anchor.x * shift, y: camera.y + anchor.y * shift, scale };
}

/** Zooms about `anchor` by `factor`, or by less where the scale would leave its range. */
export function zoomCameraWithinLimits(camera, factor, anchor, limits) {
  "worklet";
  return zoomCamera(camera, clamp(camera.scale * factor, limits.home.scale, MAX_SCALE) / camera.scale, anchor);
}

/** Returns the nearest allowed camera. The centre's range grows from a point at home to `worldRect` at twice its scale. */
export function clampCamera(camera, limits) {
  "worklet";
  const { home, worldRect } = limits;
  if (camera.isHome || camera.scale < home.scale * HOME_SNAP_RATIO) {
    return home;
  }
  const scale = Math.min(camera.scale, MAX_SCALE);
  const range = Math.min(1, 2 * (1 - home.scale / scale));
  return {
    x: clamp(camera.x, home.x + (worldRect.left - home.x) * range, home.x + (worldRect.right - home.x) * range),
    y: clamp(camera.y, home.y + (worldRect.top - home.y) * range, home.y + (worldRect.bottom - home.y) * range),
    scale,
  };
}

/** Moves the map by `translation` points. */
export function translateCamera(camera, translation) {
  "worklet";
  const { x, y, scale } = camera;
  return { x: x - translation.x / scale, y: y - translation.y / scale, scale };
}

/** Returns the distance between the centres of two cameras, in points of `camera`. */
export function getCameraDistance(camera, target) {
  "worklet";
  return Math.hypot(target.x - camera.x, target.y - camera.y) * camera.scale;
}

/** Applies one pan event, with resistance on an axis that is out of range. */
export function applyPan(camera, translation, limits) {
  "worklet";
  const allowedCamera = clampCamera(camera, limits);
  return translateCamera(camera, {
    x: translation.x * (allowedCamera.x === camera.x ? 1 : OVERSHOOT_RESISTANCE),
    y: translation.y * (allowedCamera.y === camera.y ? 1 : OVERSHOOT_RESISTANCE),
  });
}

/** Applies one pinch event, with resistance where it takes the scale further out of range. */
export function applyPinch(camera, factor, anchor, limits) {
  "worklet";
  const isOvershooting = factor > 1 ? camera.scale >= MAX_SCALE : camera.scale <= limits.home.scale;
  return zoomCamera(camera, isOvershooting ? factor ** OVERSHOOT_RESISTANCE : factor, anchor);
}

/** The scale changes geometrically, and the centre so that each world point follows a straight line on the screen. */
export function interpolateCamera(from, to, progress) {
  "worklet";
  if (progress >= 1) {
    return to;
  }
  const ratio = from.scale / to.scale;
  const distanceFraction = Math.abs(ratio - 1) < 1e-6 ? progress : (1 - ratio ** progress) / (1 - ratio);
  return {
    x: from.x + (to.x - from.x) * distanceFraction,
    y: from.y + (to.y - from.y) * distanceFraction,
    scale: from.scale / ratio ** progress,
  };
}

/** Returns the transform that shows, under `camera`, a layer drawn for `layerCamera` and centred in the view. */
export function getLayerTransform(layerCamera, camera) {
  "worklet";
  return [
    { translateX: (layerCamera.x - camera.x) * camera.scale },
    { translateY: (layerCamera.y - camera.y) * camera.scale },
    { scale: camera.scale / layerCamera.scale },
  ];
}
