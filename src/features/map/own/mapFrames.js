import { buildFrame, getWorldRect } from "../../../geo/frame/buildFrame";
import { getRectCenter, getRectSize } from "../../../geo/frame/rects";

/** Room for a selection or a position marker on the edge of the country. */
const OVERVIEW_MARGIN = 16;
/** A pan of up to this many points uncovers nothing of the overview. */
const SETTLED_MARGIN = 80;

function addMargin({ width, height }, margin) {
  return { width: Math.ceil(width) + 2 * margin, height: Math.ceil(height) + 2 * margin };
}

/** Returns the frame of the whole country at `scale`. */
export function buildOverviewFrame(dataset, scale) {
  const worldRect = getWorldRect(dataset);
  const { width, height } = getRectSize(worldRect);
  return buildFrame(dataset, {
    camera: { ...getRectCenter(worldRect), scale },
    size: addMargin({ width: width * scale, height: height * scale }, OVERVIEW_MARGIN),
  });
}

/** Returns the frame of what `camera` shows in a view of `size`, plus a margin. */
export function buildSettledFrame(dataset, camera, size) {
  return buildFrame(dataset, { camera, size: addMargin(size, SETTLED_MARGIN) });
}
