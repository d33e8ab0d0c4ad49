import { getTopology } from "./getTopology";

function forEachArc(polygon, callback) {
  for (let ringIndex = 0; ringIndex < polygon.length; ringIndex += 1) {
    const ring = polygon[ringIndex];
    for (let index = 0; index < ring.length; index += 1) callback(ring[index]);
  }
}

/**
 * Returns a { members, boundaryArcs } for each group of polygons connected through shared arcs. boundaryArcs are the
 * directed arcs that are not shared.
 */
function groupPolygons(polygons) {
  const polygonsByArc = new Map();
  polygons.forEach((polygon) => forEachArc(polygon, (directedArc) => polygonsByArc.set(directedArc, polygon)));

  const ungroupedPolygons = new Set(polygons);
  const groups = [];
  polygons.forEach((firstPolygon) => {
    if (!ungroupedPolygons.delete(firstPolygon)) return;
    const members = [firstPolygon];
    const boundaryArcs = [];
    function addArc(directedArc) {
      const neighbor = polygonsByArc.get(~directedArc);
      if (neighbor === undefined) boundaryArcs.push(directedArc);
      else if (ungroupedPolygons.delete(neighbor)) members.push(neighbor);
    }
    // addArc appends to members during this loop.
    for (let index = 0; index < members.length; index += 1) forEachArc(members[index], addArc);
    groups.push({ members, boundaryArcs });
  });
  return groups;
}

/** Chains directedArcs into rings. arcNodes holds the start and end node of each arc. */
function stitchRings(directedArcs, arcNodes) {
  const getStartNode = (directedArc) => arcNodes[directedArc < 0 ? ~directedArc * 2 + 1 : directedArc * 2];

  const outgoingArcsByNode = new Map();
  directedArcs.forEach((directedArc) => {
    const node = getStartNode(directedArc);
    if (outgoingArcsByNode.has(node)) outgoingArcsByNode.get(node).push(directedArc);
    else outgoingArcsByNode.set(node, [directedArc]);
  });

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

  const polygons = groupPolygons(codes.flatMap(getMunicipalityPolygons)).map(({ members, boundaryArcs }) => {
    if (members.length === 1) return members[0];
    const [outerRing, ...innerRings] = sortByDescendingArea(stitchRings(boundaryArcs, arcNodes), getRingArea);
    // An inner ring with a positive area is a sliver where two neighbours overlap, not a hole.
    return [outerRing, ...innerRings.filter((ring) => getRingArea(ring) < 0)];
  });
  return sortByDescendingArea(polygons, (polygon) => getRingArea(polygon[0]));
}

/** The same for distinct codes of one province. The dataset stores the union of a whole province. */
export function dissolveWithinProvince(dataset, codes) {
  const province = dataset.getProvince(dataset.getProvinceCode(codes[0]));
  return codes.length === province?.municipalityCount
    ? getTopology(dataset).getProvincePolygons(province.code)
    : dissolveMunicipalities(dataset, codes);
}
