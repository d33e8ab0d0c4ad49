// A fragment is { x, y, commands, vertexCount }: a start point on a level's grid and relative SVG path data.
// Only its start point depends on the frame, so its text can be cached or made at build time.
// `view` is { level, bboxes }: a level of detail and the boxes, in true coordinates, that a frame shows.

import { getArcIndex, NO_OWNER } from "../arcs";
import { dissolveMunicipalities } from "../dissolveMunicipalities";
import { getTopology } from "../getTopology";
import { createArcPathReader, getGridStep } from "./arcPaths";

export const BORDER_KINDS = ["municipality", "province", "coast"];

/** Tests the box at `index` of a flat [west, south, east, north, ...] array against each of `bboxes`. */
export function isBoxInView(flatBoxes, index, bboxes) {
  const offset = index * 4;
  for (let bboxIndex = 0; bboxIndex < bboxes.length; bboxIndex += 1) {
    const bbox = bboxes[bboxIndex];
    const overlapsLongitudes = flatBoxes[offset] <= bbox[2] && flatBoxes[offset + 2] >= bbox[0];
    if (overlapsLongitudes && flatBoxes[offset + 1] <= bbox[3] && flatBoxes[offset + 3] >= bbox[1]) {
      return true;
    }
  }
  return false;
}

/** Joins subpaths into one fragment with relative moves. Returns [] when there is nothing to draw. */
function joinSubpaths(subpaths) {
  if (subpaths.length === 0) {
    return [];
  }
  let vertexCount = 0;
  const commands = subpaths.map((subpath, index) => {
    const previous = subpaths[index - 1];
    vertexCount += subpath.vertexCount;
    return previous
      ? `m${subpath.x - previous.endX} ${subpath.y - previous.endY}${subpath.commands}`
      : subpath.commands;
  });
  return [{ x: subpaths[0].x, y: subpaths[0].y, commands: commands.join(""), vertexCount }];
}

/** Returns the fragments of `polygons`, without the rings that are smaller than one grid cell. */
export function buildPolygonFragments(dataset, polygons, view) {
  const { getArcBoxes, getRingArea } = getTopology(dataset);
  const arcBoxes = getArcBoxes();
  const getArcPath = createArcPathReader(dataset, view.level);
  const minArea = getGridStep(view.level) ** 2;

  // A ring ends at its start point, so it needs no "z".
  function buildRingSubpath(ring) {
    const arcPaths = ring.map((arc) => getArcPath(arc, isBoxInView(arcBoxes, getArcIndex(arc), view.bboxes)));
    const { x, y } = arcPaths[0];
    const commands = arcPaths.map((arcPath) => arcPath.commands).join("");
    const vertexCount = arcPaths.reduce((count, arcPath) => count + arcPath.vertexCount - 1, 1);
    return { x, y, endX: x, endY: y, commands, vertexCount };
  }

  const rings = polygons.flat().filter((ring) => Math.abs(getRingArea(ring)) >= minArea);
  return joinSubpaths(rings.map(buildRingSubpath));
}

/** Returns the fragments of the arcs in `arcIndices`, keyed by border kind. */
export function buildBorderFragments(dataset, arcIndices, level) {
  const codes = dataset.getMunicipalityCodes();
  const arcOwners = getTopology(dataset).getArcOwners();
  const getArcPath = createArcPathReader(dataset, level);

  function getBorderKind(arcIndex) {
    const leftOwner = arcOwners[arcIndex * 2];
    const rightOwner = arcOwners[arcIndex * 2 + 1];
    if (leftOwner === NO_OWNER || rightOwner === NO_OWNER) {
      return "coast";
    }
    const isWithinProvince = dataset.getProvinceCode(codes[leftOwner]) === dataset.getProvinceCode(codes[rightOwner]);
    return isWithinProvince ? "municipality" : "province";
  }

  const subpathsByKind = { municipality: [], province: [], coast: [] };
  for (const arcIndex of arcIndices) {
    const arcPath = getArcPath(arcIndex, true);
    if (arcPath.commands !== "") {
      subpathsByKind[getBorderKind(arcIndex)].push(arcPath);
    }
  }
  return Object.fromEntries(BORDER_KINDS.map((kind) => [kind, joinSubpaths(subpathsByKind[kind])]));
}

/** Returns the land and border fragments of the municipalities in `codes`, keyed by kind. Each arc appears once. */
export function buildMunicipalityFragments(dataset, codes, view) {
  const { getArcBoxes, getMunicipalityPolygons } = getTopology(dataset);
  const arcBoxes = getArcBoxes();
  const arcIndices = new Set(codes.map(getMunicipalityPolygons).flat(3).map(getArcIndex));
  const visibleArcIndices = [...arcIndices].filter((arcIndex) => isBoxInView(arcBoxes, arcIndex, view.bboxes));
  return {
    land: buildPolygonFragments(dataset, dissolveMunicipalities(dataset, codes), view),
    ...buildBorderFragments(dataset, visibleArcIndices, view.level),
  };
}
