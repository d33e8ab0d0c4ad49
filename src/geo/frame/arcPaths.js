// An arc path is { x, y, endX, endY, commands, vertexCount }: a directed arc as relative SVG path data on a level's grid.

import QuickLRU from "quick-lru";
import { createEncodedArcReader } from "../arcParts";
import { decodeArcPoints, getArcIndex, GRID_UNITS_PER_DEGREE } from "../arcs";
import { cachePerDataset } from "../cachePerDataset";
import { DETAIL_LEVELS } from "../detailLevels";
import { getPackedString } from "../packedStrings";
import { getInsetOffset, getMercatorY } from "../projection";

export const COARSEST_LEVEL = DETAIL_LEVELS.length - 1;

/** The dataset stores the arc paths of the levels that show the whole country: on an iPhone, and on an iPad. */
export const STORED_PATH_LEVELS = [COARSEST_LEVEL, COARSEST_LEVEL - 1];

const GRID_STEPS_PER_TOLERANCE = 3;
const ARC_PATH_CACHE_SIZE = 20_000;

const getArcPathCache = cachePerDataset(() => new QuickLRU({ maxSize: ARC_PATH_CACHE_SIZE }));

/** Returns the world degrees per path unit at `level`. Paths hold integers, so relative commands add no error. */
export function getGridStep(level) {
  return Math.max(DETAIL_LEVELS[level].tolerance / GRID_STEPS_PER_TOLERANCE, 1 / GRID_UNITS_PER_DEGREE);
}

export function getArcPathPartName(level) {
  return `mapArcPathsLevel${level}`;
}

/** Returns buildArcPath(directedArc), which projects the arc's shape at `level` onto multiples of `gridStep`. */
export function createArcPathBuilder(dataset, level, gridStep) {
  const readEncodedArc = createEncodedArcReader(dataset, level);
  const { round } = Math;

  return function buildArcPath(directedArc) {
    const points = decodeArcPoints(readEncodedArc(getArcIndex(directedArc)));
    const lastIndex = points.length - 1;
    const firstPoint = points[directedArc < 0 ? lastIndex : 0];
    const { x: offsetX, y: offsetY } = getInsetOffset({ longitude: firstPoint[0], latitude: firstPoint[1] });
    const deltas = new Array(lastIndex * 2);
    let deltaCount = 0;
    let x, y, endX, endY;
    for (let index = 0; index <= lastIndex; index += 1) {
      const point = points[directedArc < 0 ? lastIndex - index : index];
      const nextX = round((offsetX + point[0]) / gridStep);
      const nextY = round((offsetY - getMercatorY(point[1])) / gridStep);
      if (index === 0) {
        x = nextX;
        y = nextY;
      } else if (nextX !== endX || nextY !== endY) {
        deltas[deltaCount] = nextX - endX;
        deltas[deltaCount + 1] = nextY - endY;
        deltaCount += 2;
      }
      endX = nextX;
      endY = nextY;
    }
    if (deltaCount < deltas.length) deltas.length = deltaCount;
    const commands = deltaCount > 0 ? `l${deltas.join(" ")}` : "";
    return { x, y, endX, endY, commands, vertexCount: deltaCount / 2 + 1 };
  };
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
    vertexCount: table.vertexCounts[getArcIndex(directedArc)],
  };
}

/**
 * Returns getArcPath(directedArc) for `level`. An arc for which isArcInView(arcIndex) is false only closes a fill, so
 * it may take its coarsest shape.
 */
export function createArcPathReader(dataset, level, isArcInView) {
  if (STORED_PATH_LEVELS.includes(level)) {
    const table = dataset.loadPart(getArcPathPartName(level));
    return (directedArc) => readStoredArcPath(table, directedArc);
  }
  const cache = getArcPathCache(dataset);
  const buildArcPath = createArcPathBuilder(dataset, level, getGridStep(level));
  const buildCoarsestArcPath = createArcPathBuilder(dataset, COARSEST_LEVEL, getGridStep(level));

  return function getArcPath(directedArc) {
    const isInView = isArcInView(getArcIndex(directedArc));
    const key = (directedArc * DETAIL_LEVELS.length + level) * 2 + (isInView ? 1 : 0);
    let arcPath = cache.get(key);
    if (arcPath === undefined) {
      arcPath = isInView ? buildArcPath(directedArc) : buildCoarsestArcPath(directedArc);
      cache.set(key, arcPath);
    }
    return arcPath;
  };
}
