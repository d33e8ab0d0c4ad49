// A rect is { left, top, right, bottom }, with top <= bottom.

export function doRectsIntersect(first, second) {
  return (
    first.left <= second.right && first.right >= second.left && first.top <= second.bottom && first.bottom >= second.top
  );
}

export function isPointInRect({ x, y }, rect) {
  return x >= rect.left && x <= rect.right && y >= rect.top && y <= rect.bottom;
}

export function mergeRects(first, second) {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function getRectCenter({ left, top, right, bottom }) {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function getRectSize({ left, top, right, bottom }) {
  return { width: right - left, height: bottom - top };
}

/** Returns the largest scale at which `rect` fits in `size`; Infinity for a rect that is a point. */
export function getFitScale(rect, size) {
  const { width, height } = getRectSize(rect);
  return Math.min(size.width / width, size.height / height);
}

/** Returns where `camera` ({ x, y, scale }) shows `worldPoint`, in points from the corner of a view of `size`. */
export function getViewPoint(worldPoint, camera, size) {
  return {
    x: (worldPoint.x - camera.x) * camera.scale + size.width / 2,
    y: (worldPoint.y - camera.y) * camera.scale + size.height / 2,
  };
}
