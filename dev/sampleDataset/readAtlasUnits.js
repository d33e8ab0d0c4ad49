import atlas from "es-atlas/es/municipalities.json";
import polylabel from "polylabel";
import { feature, transform } from "topojson-client";
import whichPolygon from "which-polygon";
import { calculateArcArea } from "../../scripts/dataset/normalizeGeometry";
import { getArcIndex } from "../../src/geo/arcs";
import { getLongitudeScale, METRES_PER_DEGREE } from "../../src/geo/distance";
import { createMarkerPlacer } from "./createMarkerPlacer";
import { MISSING_UNITS } from "./samplePlaces";

const LABEL_PRECISION_DEGREES = 0.0001;
const SQUARE_KM_PER_SQUARE_DEGREE = (METRES_PER_DEGREE / 1000) ** 2;

// The smallest ring with a surface covers half a cell of the atlas's quantization grid.
const MIN_RING_AREA = (atlas.transform.scale[0] * atlas.transform.scale[1]) / 4;

function getRingArea(points) {
  return Math.abs(calculateArcArea(points));
}

function getRingPoints(ring) {
  return feature(atlas, { type: "LineString", arcs: ring }).geometry.coordinates;
}

/** The atlas winds outer rings clockwise. Quantization flattens some small rings and inverts a few others. */
function hasSurface(ring, ringIndex) {
  const area = ring.length > 0 ? calculateArcArea(getRingPoints(ring)) : 0;
  return (ringIndex === 0 ? -area : area) > MIN_RING_AREA;
}

/** Returns a mutable copy of the geometry's polygons, without arcs of zero length. */
function copyPolygons(geometry, arcs) {
  const hasLength = (directedArc) => new Set(arcs[getArcIndex(directedArc)].map(String)).size > 1;
  const polygons = geometry.type === "Polygon" ? [geometry.arcs] : geometry.arcs;
  return polygons.map((polygon) => polygon.map((ring) => ring.filter(hasLength)));
}

/**
 * Splices each polygon without a surface into a neighbour's ring, and returns the set of those polygons.
 * Dropping them outright would leave arcs with one owner, which the map draws as coast.
 */
function mergeCollapsedPolygons(polygons) {
  const collapsedPolygons = new Set(polygons.filter(([outerRing]) => !hasSurface(outerRing, 0)));
  const ringsByArc = new Map(polygons.flat().flatMap((ring) => ring.map((directedArc) => [directedArc, ring])));
  for (const [ring] of collapsedPolygons) {
    ring.forEach((directedArc) => ringsByArc.delete(directedArc));
    const sharedIndex = ring.findIndex((directedArc) => ringsByArc.has(~directedArc));
    if (sharedIndex === -1) continue;
    const neighborRing = ringsByArc.get(~ring[sharedIndex]);
    const otherArcs = [...ring.slice(sharedIndex + 1), ...ring.slice(0, sharedIndex)];
    neighborRing.splice(neighborRing.indexOf(~ring[sharedIndex]), 1, ...otherArcs);
    otherArcs.forEach((directedArc) => ringsByArc.set(directedArc, neighborRing));
  }
  return collapsedPolygons;
}

function readUnits(arcs) {
  const { geometries } = atlas.objects.municipalities;
  const polygonsByUnit = geometries.map((geometry) => copyPolygons(geometry, arcs));
  const collapsedPolygons = mergeCollapsedPolygons(polygonsByUnit.flat());
  return geometries.map((geometry, index) => ({
    code: geometry.id,
    name: geometry.properties.name,
    point: arcs[getArcIndex(geometry.arcs.flat(2)[0])][0],
    polygons: polygonsByUnit[index]
      .filter((polygon) => !collapsedPolygons.has(polygon))
      .map((polygon) => polygon.filter(hasSurface))
      .map((rings) => ({ rings, coordinates: rings.map(getRingPoints) })),
  }));
}

function measureUnit({ code, name, polygons }) {
  const areas = polygons.map(({ coordinates }) => coordinates.map(getRingArea).reduce((area, hole) => area - hole));
  const largestPolygon = polygons[areas.indexOf(Math.max(...areas))];
  const [longitude, latitude] = polylabel(largestPolygon.coordinates, LABEL_PRECISION_DEGREES);
  const areaKm2 = areas.reduce((sum, area) => sum + area) * getLongitudeScale(latitude) * SQUARE_KM_PER_SQUARE_DEGREE;
  return {
    code,
    name,
    areaKm2: Number(areaKm2.toFixed(4)),
    labelPoint: [Number(longitude.toFixed(6)), Number(latitude.toFixed(6))],
    polygons: polygons.map(({ rings }) => rings),
  };
}

/** Returns the atlas's arcs and all 8,220 units. A unit that is absent or has no surface becomes a small disc. */
export function readAtlasUnits() {
  const arcs = atlas.arcs.map((arc) => arc.map(transform(atlas.transform)));
  const units = [...MISSING_UNITS.map((unit) => ({ ...unit, polygons: [] })), ...readUnits(arcs)];

  const placeMarker = createMarkerPlacer(units, arcs);
  for (const unit of units) {
    if (unit.polygons.length === 0) unit.polygons.push(placeMarker(unit.point));
  }
  return { arcs, units: units.map(measureUnit) };
}

/** Returns the regions of the atlas layer layerName, and a lookup from [longitude, latitude] to a region's code. */
export function readAtlasRegions(layerName) {
  const features = feature(atlas, atlas.objects[layerName]).features.map(({ id, geometry, properties }) => ({
    geometry,
    properties: { code: id, name: properties.name },
  }));
  const findRegion = whichPolygon({ features });
  return { regions: features.map(({ properties }) => properties), findCode: (point) => findRegion(point).code };
}
