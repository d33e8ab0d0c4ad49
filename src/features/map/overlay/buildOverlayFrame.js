import { cachePerDataset } from "../../../geo/cachePerDataset";
import { dissolveWithinProvince } from "../../../geo/dissolveMunicipalities";
import { getTopology } from "../../../geo/getTopology";
import { buildShapes } from "./buildShapes";

/** Each shape is a native view and a MapKit overlay, and every tap tests all of them. */
export const MAX_POLYGON_COUNT = 1000;

/** Leaves part of MAX_POLYGON_COUNT to the selection. */
const MAX_FRAME_SHAPE_COUNT = 950;

/** Below this many points per degree, a typical municipality is too small for its outline to help. */
const MIN_MUNICIPALITY_OUTLINE_SCALE = 120;

const dissolvedPolygonsByCodes = new WeakMap();

const getProvincePolygonLists = cachePerDataset((dataset) =>
  dataset.getProvinces().map((province) => getTopology(dataset).getProvincePolygons(province.code)),
);

/**
 * Returns the shapes to mount: `{ outlines, fills: [{ provinceCode, shapes }] }`. They are single municipalities
 * where few enough are in view, and otherwise province outlines and visited neighbours dissolved by province.
 * The limit on shapes removes outlines, never fills.
 */
export function buildOverlayFrame(dataset, viewport, visitedCodesByProvince) {
  return (
    buildMunicipalityFrame(dataset, viewport, visitedCodesByProvince) ??
    buildProvinceFrame(dataset, viewport, visitedCodesByProvince)
  );
}

export function listFrameShapes({ outlines, fills }) {
  return [...outlines, ...fills.flatMap((fill) => fill.shapes)];
}

export function buildProvinceOutlines(dataset, viewport) {
  return getProvincePolygonLists(dataset).flatMap((polygons) => buildShapes(getTopology(dataset), polygons, viewport));
}

function buildMunicipalityFrame(dataset, viewport, visitedCodesByProvince) {
  if (viewport.scale < MIN_MUNICIPALITY_OUTLINE_SCALE) return null;

  const topology = getTopology(dataset);
  const visibleCodes = new Set(topology.findMunicipalityCodes(viewport.bbox));
  if (visibleCodes.size > MAX_FRAME_SHAPE_COUNT) return null;

  function buildVisibleShapes(codes) {
    return codes
      .filter((code) => visibleCodes.has(code))
      .flatMap((code) => buildShapes(topology, topology.getMunicipalityPolygons(code), viewport));
  }

  const visitedCodes = new Set(Object.values(visitedCodesByProvince).flat());
  const frame = {
    outlines: buildVisibleShapes([...visibleCodes].filter((code) => !visitedCodes.has(code))),
    fills: buildFills(visitedCodesByProvince, buildVisibleShapes),
  };
  return isWithinLimit(frame) ? frame : null;
}

function buildProvinceFrame(dataset, viewport, visitedCodesByProvince) {
  const topology = getTopology(dataset);
  const fills = buildFills(visitedCodesByProvince, (codes) =>
    buildShapes(topology, getDissolvedPolygons(dataset, codes), viewport),
  );
  const frame = { outlines: buildProvinceOutlines(dataset, viewport), fills };
  return isWithinLimit(frame) ? frame : { outlines: [], fills };
}

function isWithinLimit(frame) {
  return listFrameShapes(frame).length <= MAX_FRAME_SHAPE_COUNT;
}

function buildFills(visitedCodesByProvince, buildProvinceShapes) {
  return Object.entries(visitedCodesByProvince)
    .map(([provinceCode, codes]) => ({ provinceCode, shapes: buildProvinceShapes(codes) }))
    .filter((fill) => fill.shapes.length > 0);
}

/** A province's `codes` array keeps its identity until one of its visits changes, so a mark dissolves one province. */
function getDissolvedPolygons(dataset, codes) {
  if (!dissolvedPolygonsByCodes.has(codes)) dissolvedPolygonsByCodes.set(codes, dissolveWithinProvince(dataset, codes));
  return dissolvedPolygonsByCodes.get(codes);
}
