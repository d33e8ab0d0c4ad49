import { dissolveWithinProvince } from "../dissolveMunicipalities";
import { buildPolygonFragments, isBoxInView } from "./fragments";
import { doRectsIntersect, getViewPoint } from "./rects";

/** Core Graphics outlines and rasterizes a stroked path as a whole, so the borders are split into short paths. */
const PATH_VERTEX_COUNT = 3_000;

/** Groups `fragments` into paths, [{ d, vertexCount }], in grid steps from the corner of `frame`. */
export function buildPaths(frame, fragments) {
  const groups = [];
  for (const { x, y, commands, vertexCount } of fragments) {
    if (groups.length === 0 || groups[groups.length - 1].vertexCount >= PATH_VERTEX_COUNT) {
      groups.push({ parts: [], vertexCount: 0 });
    }
    const group = groups[groups.length - 1];
    group.parts.push(`M${x - frame.origin.x} ${y - frame.origin.y}`, commands);
    group.vertexCount += vertexCount;
  }
  return groups.map(({ parts, vertexCount }) => ({ d: parts.join(""), vertexCount }));
}

/** Returns the size of one path unit in points. */
export function getPathScale(frame) {
  return frame.gridStep * frame.camera.scale;
}

/** Returns the SVG transform from path units to the points of `frame`. */
export function getPathTransform(frame) {
  const { origin, gridStep, camera, size } = frame;
  const { x, y } = getViewPoint({ x: origin.x * gridStep, y: origin.y * gridStep }, camera, size);
  return `translate(${x} ${y}) scale(${getPathScale(frame)})`;
}

/** Returns one path for the union of `codes`, which belong to one province, or null if `frame` shows none of them. */
export function buildFillPath(dataset, frame, codes) {
  if (codes.length === 0) {
    return null;
  }
  const provinceRect = dataset.loadPart("mapRects").provinceExtents[dataset.getProvinceCode(codes[0])];
  if (!doRectsIntersect(provinceRect, frame.rect)) {
    return null;
  }
  const boxes = dataset.loadPart("municipalityBoxes");
  const visibleCodes = codes.filter((code) => {
    const offset = dataset.getMunicipalityIndex(code) * 4;
    return isBoxInView(boxes[offset], boxes[offset + 1], boxes[offset + 2], boxes[offset + 3], frame.bboxes);
  });
  if (visibleCodes.length === 0) {
    return null;
  }
  const polygons = dissolveWithinProvince(dataset, visibleCodes);
  return buildPaths(frame, buildPolygonFragments(dataset, polygons, frame))[0] ?? null;
}
