// An arc path is { x, y, endX, endY, commands, vertexCount }: a directed arc as relative SVG path data on a level's grid.

import QuickLRU from "quick-lru";
import { decodeArcToGridUnits, getArcIndex, GRID_UNITS_PER_DEGREE } from "../arcs";
import { cachePerDataset } from "../cachePerDataset";
import { DETAIL_LEVELS, getArcPartName } from "../detailLevels";
import { getPackedString } from "../packedStrings";
import { getInsetOffset, getMercatorY } from "../projection";

export const COARSEST_LEVEL = DETAIL_LEVELS.length - 1;

const GRID_STEPS_PER_TOLERANCE = 3;
const ARC_PATH_CACHE_SIZE = 20_000;

const getArcPathCache = cachePerDataset(() => new QuickLRU({ maxSize: ARC_PATH_CACHE_SIZE }));

/** Returns the world degrees per path unit at `level`. Paths hold integers, so relative commands add no error. */
export function getGridStep(level) {
  return Math.max(DETAIL_LEVELS[level].tolerance / GRID_STEPS_PER_TOLERANCE, 1 / GRID_UNITS_PER_DEGREE);
}

/** Decodes and projects the shape that `directedArc` has at `level`, and rounds it to multiples of `gridStep`. */
export function buildArcPath(dataset, directedArc, level, gridStep) {
  const encodedArc = getPackedString(dataset.loadPart(getArcPartName(level)), getArcIndex(directedArc));
  const units = decodeArcToGridUnits(encodedArc);
  const { x: offsetX, y: offsetY } = getInsetOffset({
    longitude: units[0] / GRID_UNITS_PER_DEGREE,
    latitude: units[1] / GRID_UNITS_PER_DEGREE,
  });
  const lastOffset = units.length - 2;
  const deltas = [];
  let x = 0;
  let y = 0;
  for (let position = 0; position <= lastOffset; position += 2) {
    const offset = directedArc < 0 ? lastOffset - position : position;
    const nextX = Math.round((offsetX + units[offset] / GRID_UNITS_PER_DEGREE) / gridStep);
    const nextY = Math.round((offsetY - getMercatorY(units[offset + 1] / GRID_UNITS_PER_DEGREE)) / gridStep);
    if (nextX !== x || nextY !== y) {
      deltas.push(nextX - x, nextY - y);
      x = nextX;
      y = nextY;
    }
  }
  const commands = deltas.length > 2 ? `l${deltas.slice(2).join(" ")}` : "";
  return { x: deltas[0], y: deltas[1], endX: x, endY: y, commands, vertexCount: deltas.length / 2 };
}

/** Entry 2i of `table` is arc i, and entry 2i + 1 is its reverse. */
function readStoredArcPath(table, directedArc) {
  const entry = directedArc < 0 ? ~directedArc * 2 + 1 : directedArc * 2;
  const reverseEntry = directedArc < 0 ? entry - 1 : entry + 1;
  return {
    x: table.xs[entry],
    y: table.ys[entry],
    endX: table.xs[reverseEntry],
    endY: table.ys[reverseEntry],
    commands: getPackedString(table.commands, entry),
    vertexCount: table.vertexCounts[entry],
  };
}

/**
 * Returns getArcPath(directedArc, isInFrame) for `level`. The dataset stores the paths of the coarsest level, which
 * the first frame draws. An arc outside the frame only closes a fill, so it takes its coarsest shape.
 */
export function createArcPathReader(dataset, level) {
  if (level === COARSEST_LEVEL) {
    const table = dataset.loadPart("mapArcPaths");
    return (directedArc) => readStoredArcPath(table, directedArc);
  }
  const cache = getArcPathCache(dataset);
  const gridStep = getGridStep(level);

  return function getArcPath(directedArc, isInFrame) {
    const key = (directedArc * DETAIL_LEVELS.length + level) * 2 + (isInFrame ? 1 : 0);
    let arcPath = cache.get(key);
    if (arcPath === undefined) {
      arcPath = buildArcPath(dataset, directedArc, isInFrame ? level : COARSEST_LEVEL, gridStep);
      cache.set(key, arcPath);
    }
    return arcPath;
  };
}
