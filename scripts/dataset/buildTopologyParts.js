import Flatbush from "flatbush";
import simplify from "simplify-js";
import { ARCS_PER_PART, getArcPartName } from "../../src/geo/arcParts";
import { encodeArc, getArcIndex, NO_OWNER, roundToGridUnits } from "../../src/geo/arcs";
import { calculateBbox, mergeBboxes } from "../../src/geo/bbox";
import { DETAIL_LEVELS } from "../../src/geo/detailLevels";
import { getLongitudeScale } from "../../src/geo/distance";
import { packStrings } from "../../src/geo/packedStrings";
import { normalizeGeometry } from "./normalizeGeometry";

const TREE_NODE_SIZE = 8;

/** Douglas-Peucker keeps both end points, so simplified arcs still meet. Latitude is stretched as on a Mercator map. */
function simplifyArc(points, tolerance) {
  if (tolerance === 0) return points;
  const longitudeScale = getLongitudeScale(points[0][1]);
  const projectedPoints = points.map((point) => ({ x: point[0], y: point[1] / longitudeScale, point }));
  return simplify(projectedPoints, tolerance, true).map(({ point }) => point);
}

function buildArcParts(arcs) {
  const parts = {};
  DETAIL_LEVELS.forEach(({ tolerance }, level) => {
    const encodedArcs = arcs.map((points) => encodeArc(simplifyArc(points, tolerance)));
    for (let start = 0; start < arcs.length; start += ARCS_PER_PART) {
      const partName = getArcPartName(level, start / ARCS_PER_PART);
      parts[partName] = packStrings(encodedArcs.slice(start, start + ARCS_PER_PART));
    }
  });
  return parts;
}

/** Returns each arc's box and the latitudes of its end points, as columns in grid units. */
function buildArcExtents(arcs, arcBoxes) {
  return {
    wests: arcBoxes.map((bbox) => roundToGridUnits(bbox[0])),
    souths: arcBoxes.map((bbox) => roundToGridUnits(bbox[1])),
    easts: arcBoxes.map((bbox) => roundToGridUnits(bbox[2])),
    norths: arcBoxes.map((bbox) => roundToGridUnits(bbox[3])),
    startLatitudes: arcs.map((points) => roundToGridUnits(points[0][1])),
    endLatitudes: arcs.map((points) => roundToGridUnits(points.at(-1)[1])),
  };
}

/** Returns the municipality index to the left and to the right of each arc. */
function buildArcOwners(arcCount, polygonsByMunicipality) {
  const arcOwners = new Array(arcCount * 2).fill(NO_OWNER);
  polygonsByMunicipality.forEach((polygons, municipalityIndex) => {
    for (const directedArc of polygons.flat(2)) {
      arcOwners[getArcIndex(directedArc) * 2 + (directedArc < 0 ? 1 : 0)] = municipalityIndex;
    }
  });
  return arcOwners;
}

/** Returns a node index for each of endPoints; equal points share one. */
function buildArcNodes(endPoints) {
  const nodesByPoint = new Map();
  return endPoints.map((point) => {
    const key = point.join();
    if (!nodesByPoint.has(key)) nodesByPoint.set(key, nodesByPoint.size);
    return nodesByPoint.get(key);
  });
}

/** Returns the buffer of a Flatbush R-tree in grid units as 32-bit integers, padded to a whole number of them. */
function buildMunicipalityTree(bboxes) {
  const tree = new Flatbush(bboxes.length, TREE_NODE_SIZE, Int32Array);
  for (const bbox of bboxes) tree.add(...bbox.map(roundToGridUnits));
  tree.finish();
  const words = new Int32Array(Math.ceil(tree.data.byteLength / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(new Uint8Array(tree.data));
  return Array.from(words);
}

export function buildTopologyParts(sourceData) {
  const { arcs, arcAreas, polygonsByMunicipality } = normalizeGeometry(sourceData);
  const arcBoxes = arcs.map((points) => calculateBbox(points.flat()));
  const endPoints = arcs.flatMap((points) => [points[0], points.at(-1)]);
  const municipalityBoxes = polygonsByMunicipality.map((polygons) =>
    mergeBboxes(polygons.flat(2).map((directedArc) => arcBoxes[getArcIndex(directedArc)])),
  );

  return {
    ...buildArcParts(arcs),
    arcAreas,
    arcExtents: buildArcExtents(arcs, arcBoxes),
    arcNodes: buildArcNodes(endPoints),
    arcOwners: buildArcOwners(arcs.length, polygonsByMunicipality),
    municipalityBoxes: municipalityBoxes.flat(),
    municipalityPolygons: packStrings(polygonsByMunicipality.map((polygons) => JSON.stringify(polygons))),
    municipalityTree: buildMunicipalityTree(municipalityBoxes),
  };
}
