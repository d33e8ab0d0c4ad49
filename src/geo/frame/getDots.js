import { projectBox } from "../projection";
import { getRectSize } from "./rects";

export const DOT_RADIUS = 2.5;
const SELECTED_DOT_RADIUS = 6;

/** A municipality narrower and shorter than this, in points, is too small to see or press. */
const MIN_SHAPE_SIZE = 12;

/** Returns a municipality's dot. `worldSize` is the longer side of its main polygon, in world degrees. */
export function createDot({ code, provinceCode, labelPoint, mainBbox }) {
  const { width, height } = getRectSize(projectBox(mainBbox));
  return { code, provinceCode, coordinate: labelPoint, worldSize: Math.max(width, height) };
}

/**
 * Returns [{ code, provinceCode, coordinate, radius }] for the units that are drawn as a dot at `pointsPerDegree`:
 * Ceuta, Melilla and the other territories, and last the unit of `selectedCode`, while each is too small.
 */
export function getDots(dataset, { pointsPerDegree, selectedCode }) {
  const dots = dataset
    .loadPart("mapDots")
    .filter((dot) => dot.code !== selectedCode)
    .map((dot) => ({ ...dot, radius: DOT_RADIUS }));
  if (selectedCode) {
    dots.push({ ...createDot(dataset.getMunicipality(selectedCode)), radius: SELECTED_DOT_RADIUS });
  }
  return dots.filter((dot) => dot.worldSize * pointsPerDegree < MIN_SHAPE_SIZE);
}
