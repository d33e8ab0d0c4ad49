import { FULL_DETAIL_LEVEL, getDetailLevel } from "../detailLevels";
import { getTopology } from "../getTopology";
import { unprojectRect } from "../projection";
import { COARSEST_LEVEL, getGridStep } from "./arcPaths";
import { BORDER_KINDS, buildMunicipalityFragments } from "./fragments";
import { doRectsIntersect } from "./rects";

export const MAX_VERTEX_COUNT = 120_000;

const MAX_ERROR_POINTS = 0.6;

export function getTilePartName(level) {
  return `mapTilesLevel${level}`;
}

/** Returns the world rectangle of the country and its inset. */
export function getWorldRect(dataset) {
  return dataset.loadPart("mapRects").country;
}

export function countVertices(fragments) {
  return fragments.reduce((count, fragment) => count + fragment.vertexCount, 0);
}

/** Simplified levels come from tiles made at build time. Full detail, and a given set of `codes`, are decoded. */
function getFragmentsByKind(dataset, view, codes) {
  if (codes || view.level === FULL_DETAIL_LEVEL) {
    const drawnCodes = codes ?? view.bboxes.flatMap(getTopology(dataset).findMunicipalityCodes);
    return buildMunicipalityFragments(dataset, drawnCodes, view);
  }
  const entries = Object.entries(dataset.loadPart(getTilePartName(view.level)));
  return Object.fromEntries(
    entries.map(([kind, tiles]) => [kind, tiles.filter((tile) => doRectsIntersect(tile, view.rect))]),
  );
}

/**
 * Returns the frame that `camera` ({ x, y, scale }) shows in `size` points: its geometry, its level of detail and the
 * fragments of its land and borders. The level is the coarsest within MAX_ERROR_POINTS, or a coarser one where the
 * borders would exceed MAX_VERTEX_COUNT. `codes` restricts the frame to those municipalities.
 */
export function buildFrame(dataset, { camera, size, codes }) {
  const halfWidth = size.width / camera.scale / 2;
  const halfHeight = size.height / camera.scale / 2;
  const rect = {
    left: camera.x - halfWidth,
    top: camera.y - halfHeight,
    right: camera.x + halfWidth,
    bottom: camera.y + halfHeight,
  };
  const bboxes = unprojectRect(rect);

  function buildFrameAtLevel(level) {
    const fragmentsByKind = getFragmentsByKind(dataset, { level, rect, bboxes }, codes);
    const borderVertexCount = countVertices(BORDER_KINDS.flatMap((kind) => fragmentsByKind[kind]));
    if (borderVertexCount > MAX_VERTEX_COUNT && level < COARSEST_LEVEL) {
      return buildFrameAtLevel(level + 1);
    }
    const gridStep = getGridStep(level);
    const origin = { x: Math.floor(rect.left / gridStep), y: Math.floor(rect.top / gridStep) };
    return { camera, size, rect, bboxes, level, gridStep, origin, fragmentsByKind };
  }

  return buildFrameAtLevel(getDetailLevel(MAX_ERROR_POINTS / camera.scale));
}
