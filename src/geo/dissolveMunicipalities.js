import { getTopology } from "./getTopology";

/** Returns, for each group of polygons connected through shared arcs, the directed arcs that are not shared. */
function collectGroupBoundaries(polygons) {
  const polygonsByArc = new Map();
  for (const polygon of polygons) {
    for (const ring of polygon) {
      for (const directedArc of ring) polygonsByArc.set(directedArc, polygon);
    }
  }

  const ungroupedPolygons = new Set(polygons);
  const boundaries = [];
  for (const firstPolygon of polygons) {
    if (!ungroupedPolygons.delete(firstPolygon)) continue;
    const boundaryArcs = [];
    const ringStack = [...firstPolygon];
    while (ringStack.length > 0) {
      for (const directedArc of ringStack.pop()) {
        const neighbor = polygonsByArc.get(~directedArc);
        if (neighbor === undefined) boundaryArcs.push(directedArc);
        else if (ungroupedPolygons.delete(neighbor)) ringStack.push(...neighbor);
      }
    }
    boundaries.push(boundaryArcs);
  }
  return boundaries;
}

/** Chains directedArcs into rings. arcNodes holds the start and end node of each arc. */
function stitchRings(directedArcs, arcNodes) {
  const getStartNode = (directedArc) => arcNodes[directedArc < 0 ? ~directedArc * 2 + 1 : directedArc * 2];

  const outgoingArcsByNode = new Map();
  for (const directedArc of directedArcs) {
    const node = getStartNode(directedArc);
    if (outgoingArcsByNode.has(node)) outgoingArcsByNode.get(node).push(directedArc);
    else outgoingArcsByNode.set(node, [directedArc]);
  }

  // Every node has as many incoming as outgoing arcs, so a chain can only end at the node where it started.
  const rings = [];
  outgoingArcsByNode.forEach((outgoingArcs) => {
    if (outgoingArcs.length === 0) return;
    const ring = [];
    let directedArc = outgoingArcs.pop();
    while (directedArc !== undefined) {
      ring.push(directedArc);
      directedArc = outgoingArcsByNode.get(getStartNode(~directedArc)).pop();
    }
    rings.push(ring);
  });
  return rings;
}

function sortByDescendingArea(items, getArea) {
  return items
    .map((item) => ({ item, area: getArea(item) }))
    .sort((first, second) => second.area - first.area)
    .map(({ item }) => item);
}

/** Returns the union of the municipalities in codes as polygons with holes, largest first. No arc is decoded. */
export function dissolveMunicipalities(dataset, codes) {
  const { getMunicipalityPolygons, getRingArea } = getTopology(dataset);
  const arcNodes = dataset.loadPart("arcNodes");

  const polygons = collectGroupBoundaries(codes.flatMap(getMunicipalityPolygons)).map((boundaryArcs) => {
    const [outerRing, ...innerRings] = sortByDescendingArea(stitchRings(boundaryArcs, arcNodes), getRingArea);
    // An inner ring with a positive area is a sliver where two neighbours overlap, not a hole.
    return [outerRing, ...innerRings.filter((ring) => getRingArea(ring) < 0)];
  });
  return sortByDescendingArea(polygons, (polygon) => getRingArea(polygon[0]));
}
