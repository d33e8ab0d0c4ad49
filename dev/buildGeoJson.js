import { FULL_DETAIL_LEVEL } from "../src/geo/detailLevels";
import { getTopology } from "../src/geo/getTopology";

/** Converts topology polygons to GeoJSON MultiPolygon coordinates. */
export function buildGeoJsonPolygons(dataset, polygons, level = FULL_DETAIL_LEVEL) {
  function buildRing(ring) {
    const coordinates = getTopology(dataset).getRingCoordinates(ring, level);
    const points = [];
    for (let offset = 0; offset < coordinates.length; offset += 2) {
      points.push([coordinates[offset], coordinates[offset + 1]]);
    }
    return [...points, points[0]];
  }
  return polygons.map((polygon) => polygon.map(buildRing));
}

/** Returns every municipality as GeoJSON, the input of the libraries that benchmarks and tests compare against. */
export function buildGeoJson(dataset, level = FULL_DETAIL_LEVEL) {
  const features = dataset.getMunicipalityCodes().map((code) => ({
    type: "Feature",
    properties: { code },
    geometry: {
      type: "MultiPolygon",
      coordinates: buildGeoJsonPolygons(dataset, getTopology(dataset).getMunicipalityPolygons(code), level),
    },
  }));
  return { type: "FeatureCollection", features };
}
