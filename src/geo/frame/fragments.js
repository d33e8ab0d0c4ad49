// A fragment is { x, y, commands, vertexCount }: a start point on a level's grid and relative SVG path data.
// Only its start point depends on the frame, so its text can be cached or made at build time.
// `view` is { level, bboxes }: a level of detail and the boxes, in true coordinates, that a frame shows.

import { getArcIndex, NO_OWNER, roundToGridUnits } from "../arcs";
import { dissolveMunicipalities } from "../dissolveMunicipalities";
import { getTopology } from "../getTopology";
import { createArcPathReader, getGridStep } from "./arcPaths";

export const BORDER_KINDS = ["municipality", "province", "coast"];

/** Tests a box against each of `bboxes`. Its edges are separate arguments, so that the caller allocates no array. */
export function isBoxInView(west, south, east, north, bboxes) {
  for (let index = 0; index < bboxes.length; index += 1) {
    const bbox = bboxes[index];
    if (west <= bbox[2] && east >= bbox[0] && south <= bbox[3] && north >= bbox[1]) {
      return true;
    }
  }
  return false;
}

/** Returns isArcInView(arcIndex), which tests the arc's box against each of `bboxes`. */
function createArcVisibilityTest(dataset, bboxes) {
  const { wests, souths, easts, norths } = dataset.loadPart("arcExtents");
  const gridBboxes = bboxes.map((bbox) => bbox.map(roundToGridUnits));
  return (arcIndex) => isBoxInView(wests[arcIndex], souths[arcIndex], easts[arcIndex], norths[arcIndex], gridBboxes);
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
  const { getRingArea } = getTopology(dataset);
  const isArcInView = createArcVisibilityTest(dataset, view.bboxes);
  const getArcPath = createArcPathReader(dataset, view.level, isArcInView);
  const minArea = getGridStep(view.level) ** 2;

  // A ring ends at its start point, so it needs no "z".
  function buildRingSubpath(ring) {
    let arcPath;
    let commands = "";
    let vertexCount = 1;
    for (let index = 0; index < ring.length; index += 1) {
      arcPath = getArcPath(ring[index]);
      commands += arcPath.commands;
      vertexCount += arcPath.vertexCount - 1;
    }
    const { endX, endY } = arcPath;
    return { x: endX, y: endY, endX, endY, commands, vertexCount };
  }

  const rings = polygons.flat().filter((ring) => Math.abs(getRingArea(ring)) >= minArea);
  return joinSubpaths(rings.map(buildRingSubpath));
}

/** Returns the fragments of the arcs in `arcIndices`, keyed by border kind. */
export function buildBorderFragments(dataset, arcIndices, level) {
  const codes = dataset.getMunicipalityCodes();
  const arcOwners = getTopology(dataset).getArcOwners();
  const getArcPath = createArcPathReader(dataset, level, () => true);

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
    const arcPath = getArcPath(arcIndex);
    if (arcPath.commands !== "") {
      subpathsByKind[getBorderKind(arcIndex)].push(arcPath);
    }
  }
  return Object.fromEntries(BORDER_KINDS.map((kind) => [kind, joinSubpaths(subpathsByKind[kind])]));
}

/** Returns the land and border fragments of the municipalities in `codes`, keyed by kind. Each arc appears once. */
export function buildMunicipalityFragments(dataset, codes, view) {
  const { getMunicipalityPolygons } = getTopology(dataset);
  const isArcInView = createArcVisibilityTest(dataset, view.bboxes);
  const arcIndices = new Set(codes.map(getMunicipalityPolygons).flat(3).map(getArcIndex));
  const visibleArcIndices = [...arcIndices].filter(isArcInView);
  return {
    land: buildPolygonFragments(dataset, dissolveMunicipalities(dataset, codes), view),
    ...buildBorderFragments(dataset, visibleArcIndices, view.level),
  };
}
