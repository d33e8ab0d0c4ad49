import { mergeBboxes } from "./bbox";
import { getDetailLevel } from "./detailLevels";
import { getLongitudeScale } from "./distance";

const MAX_ERROR_POINTS = 0.35;

// An islet below this fraction of the largest polygon's area is omitted.
const MIN_AREA_RATIO = 0.01;

// A distant exclave is omitted if the shape would then fill less than this fraction of its square.
const MIN_COVERAGE_RATIO = 0.04;

/** Returns the longer side of bbox, in degrees of longitude. */
function getExtent([west, south, east, north], longitudeScale) {
  return Math.max(east - west, (north - south) / longitudeScale);
}

function selectPolygons({ getRingArea, getRingBbox }, [largestPolygon, ...otherPolygons], longitudeScale) {
  const largestArea = getRingArea(largestPolygon[0]);
  const polygons = [largestPolygon];
  let totalArea = largestArea;
  let bbox = getRingBbox(largestPolygon[0]);

  for (const polygon of otherPolygons) {
    const area = getRingArea(polygon[0]);
    if (area < largestArea * MIN_AREA_RATIO) break;
    const mergedBbox = mergeBboxes([bbox, getRingBbox(polygon[0])]);
    const coverageRatio = (totalArea + area) / longitudeScale / getExtent(mergedBbox, longitudeScale) ** 2;
    if (coverageRatio < MIN_COVERAGE_RATIO) continue;
    polygons.push(polygon);
    totalArea += area;
    bbox = mergedBbox;
  }
  return { polygons, bbox };
}

/** Returns an SVG path of allPolygons (largest first) that fits a square of size points centred on the origin. */
export function buildSilhouettePath(topology, allPolygons, size) {
  const longitudeScale = getLongitudeScale(topology.getRingBbox(allPolygons[0][0])[1]);
  const { polygons, bbox } = selectPolygons(topology, allPolygons, longitudeScale);
  const pointsPerDegree = size / getExtent(bbox, longitudeScale);
  const level = getDetailLevel(MAX_ERROR_POINTS / pointsPerDegree);
  const centerLongitude = (bbox[0] + bbox[2]) / 2;
  const centerLatitude = (bbox[1] + bbox[3]) / 2;

  function formatRing(ring) {
    const coordinates = topology.getRingCoordinates(ring, level);
    const points = [];
    let previous = { x: Infinity, y: Infinity };
    for (let offset = 0; offset < coordinates.length; offset += 2) {
      const x = (coordinates[offset] - centerLongitude) * pointsPerDegree;
      const y = ((centerLatitude - coordinates[offset + 1]) * pointsPerDegree) / longitudeScale;
      if (Math.hypot(x - previous.x, y - previous.y) < MAX_ERROR_POINTS) continue;
      points.push(`${x.toFixed(1)} ${y.toFixed(1)}`);
      previous = { x, y };
    }
    return `M${points.join("L")}Z`;
  }

  return polygons.flat().map(formatRing).join("");
}
