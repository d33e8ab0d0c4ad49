import QuickLRU from "quick-lru";
import { doBboxesIntersect } from "../../../geo/bbox";
import { FULL_DETAIL_LEVEL, getDetailLevel } from "../../../geo/detailLevels";
import { getLongitudeScale } from "../../../geo/distance";
import { convertCameraToBbox } from "../../../geo/regions";

/** Shapes are also mounted this many points outside the view, so that a short pan uncovers no gap. */
const VIEWPORT_MARGIN = 80;
const MAX_ERROR_POINTS = 0.75;
const MIN_AREA_SQUARE_POINTS = 1;
const MIN_RING_POINT_COUNT = 3;

// A shape keeps its identity from frame to frame, so React does not send its coordinates to the native view again.
const shapesByPolygon = new QuickLRU({ maxSize: 1500 });

/** Returns the box that shapes must cover for `camera`, with its scale and level of detail. */
export function getViewport(camera, size) {
  const paddedSize = { width: size.width + 2 * VIEWPORT_MARGIN, height: size.height + 2 * VIEWPORT_MARGIN };
  return {
    bbox: convertCameraToBbox(camera, paddedSize),
    scale: camera.scale,
    level: getDetailLevel(MAX_ERROR_POINTS / camera.scale),
  };
}

/**
 * Returns a shape, `{ id, level, coordinates, holes }`, for each of `polygons` (largest first) in the viewport.
 * Polygons under one square point are dropped, except the largest.
 */
export function buildShapes(topology, polygons, { bbox, scale, level }) {
  const shapes = [];
  for (const polygon of polygons) {
    const outerRing = polygon[0];
    const ringBbox = topology.getRingBbox(outerRing);
    const squarePoints = (topology.getRingArea(outerRing) * scale ** 2) / getLongitudeScale(ringBbox[1]);
    if (squarePoints < MIN_AREA_SQUARE_POINTS && polygon !== polygons[0]) break;
    if (doBboxesIntersect(ringBbox, bbox)) shapes.push(getShape(topology, polygon, level));
  }
  return shapes;
}

function getShape(topology, polygon, level) {
  const cachedShape = shapesByPolygon.get(polygon);
  if (cachedShape?.level === level) return cachedShape;

  const rings = polygon.map((ring) => decodeRing(topology, ring, level));
  // Polygons that do not overlap share no directed arc, so the first one identifies a shape within its layer.
  const shape = { id: polygon[0][0], level, coordinates: rings[0], holes: rings.slice(1) };
  shapesByPolygon.set(polygon, shape);
  return shape;
}

/** A ring that collapses at `level` is decoded at the next finer one. */
function decodeRing(topology, ring, level) {
  const flatCoordinates = topology.getRingCoordinates(ring, level);
  if (flatCoordinates.length < 2 * MIN_RING_POINT_COUNT && level !== FULL_DETAIL_LEVEL) {
    return decodeRing(topology, ring, level - 1);
  }

  const coordinates = [];
  for (let offset = 0; offset < flatCoordinates.length; offset += 2) {
    coordinates.push({ latitude: flatCoordinates[offset + 1], longitude: flatCoordinates[offset] });
  }
  return coordinates;
}
