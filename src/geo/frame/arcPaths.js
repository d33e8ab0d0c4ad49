import QuickLRU from "quick-lru";
import { getArcIndex } from "../arcs";
import { cachePerDataset } from "../cachePerDataset";
import { DETAIL_LEVELS } from "../detailLevels";
import { getTopology } from "../getTopology";
import { getInsetOffset, getMercatorY } from "../projection";

export const COARSEST_LEVEL = DETAIL_LEVELS.length - 1;

const MIN_GRID_STEP = 1e-5;
const GRID_STEPS_PER_TOLERANCE = 3;
const ARC_PATH_CACHE_SIZE = 20_000;

const getArcPathCache = cachePerDataset(() => new QuickLRU({ maxSize: ARC_PATH_CACHE_SIZE }));

/** Returns the world degrees per path unit at `level`. Paths hold integers, so relative commands add no error. */
export function getGridStep(level) {
  return Math.max(DETAIL_LEVELS[level].tolerance / GRID_STEPS_PER_TOLERANCE, MIN_GRID_STEP);
}

function buildArcPath(coordinates, isReversed, gridStep) {
  const { x: offsetX, y: offsetY } = getInsetOffset({ longitude: coordinates[0], latitude: coordinates[1] });
  const lastOffset = coordinates.length - 2;
  const values = [];
  let x = 0;
  let y = 0;
  for (let position = 0; position <= lastOffset; position += 2) {
    const offset = isReversed ? lastOffset - position : position;
    const nextX = Math.round((offsetX + coordinates[offset]) / gridStep);
    const nextY = Math.round((offsetY - getMercatorY(coordinates[offset + 1])) / gridStep);
    if (nextX !== x || nextY !== y) {
      values.push(nextX - x, nextY - y);
      x = nextX;
      y = nextY;
    }
  }
  const commands = values.length > 2 ? `l${values.slice(2).join(" ")}` : "";
  return { x: values[0], y: values[1], endX: x, endY: y, commands, vertexCount: values.length / 2 };
}

/**
 * Returns a function from a directed arc to { x, y, endX, endY, commands, vertexCount } on the grid of `level`, where
 * `commands` is relative SVG path data. An arc outside the frame only closes a fill, so it takes its coarsest shape.
 */
export function createArcPathReader(dataset, level) {
  const cache = getArcPathCache(dataset);
  const { getArcCoordinates } = getTopology(dataset);
  const gridStep = getGridStep(level);

  return function getArcPath(directedArc, isInFrame) {
    const key = (directedArc * DETAIL_LEVELS.length + level) * 2 + (isInFrame ? 1 : 0);
    let arcPath = cache.get(key);
    if (arcPath === undefined) {
      const coordinates = getArcCoordinates(getArcIndex(directedArc), isInFrame ? level : COARSEST_LEVEL);
      arcPath = buildArcPath(coordinates, directedArc < 0, gridStep);
      cache.set(key, arcPath);
    }
    return arcPath;
  };
}
