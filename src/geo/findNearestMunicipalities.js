import { getArcIndex } from "./arcs";
import { FULL_DETAIL_LEVEL } from "./detailLevels";
import { calculateDistance, getLongitudeScale, METRES_PER_DEGREE } from "./distance";
import { getTopology } from "./getTopology";

const INITIAL_RADIUS_METRES = 10_000;
const RADIUS_GROWTH_FACTOR = 4;
const ANTIPODE_DISTANCE_METRES = 180 * METRES_PER_DEGREE;

function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns a bbox that contains every point within radius metres of the coordinate. */
function getCircleBbox({ latitude, longitude }, radius) {
  const latitudeDelta = radius / METRES_PER_DEGREE;
  const longitudeDelta = latitudeDelta / getLongitudeScale(Math.min(Math.abs(latitude) + latitudeDelta, 90));
  return [longitude - longitudeDelta, latitude - latitudeDelta, longitude + longitudeDelta, latitude + latitudeDelta];
}

/** Pairs each of indices with the distance from origin to getBbox(index), nearest first. */
function sortByBoxDistance(indices, getBbox, origin) {
  return indices
    .map((index) => {
      const bbox = getBbox(index);
      const latitude = clampValue(origin.latitude, bbox[1], bbox[3]);
      const longitude = clampValue(origin.longitude, bbox[0], bbox[2]);
      return { index, boxDistance: calculateDistance(origin, { latitude, longitude }) };
    })
    .sort((first, second) => first.boxDistance - second.boxDistance);
}

/** Finds the line's nearest point on a plane centred on origin, and returns its distance in metres. */
function calculateLineDistance(coordinates, origin) {
  const longitudeScale = getLongitudeScale(origin.latitude);
  let nearest = { x: Infinity, y: Infinity };
  for (let offset = 2; offset < coordinates.length; offset += 2) {
    const startX = (coordinates[offset - 2] - origin.longitude) * longitudeScale;
    const startY = coordinates[offset - 1] - origin.latitude;
    const deltaX = (coordinates[offset] - coordinates[offset - 2]) * longitudeScale;
    const deltaY = coordinates[offset + 1] - coordinates[offset - 1];
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const fraction = squaredLength === 0 ? 0 : clampValue(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1);
    const x = startX + fraction * deltaX;
    const y = startY + fraction * deltaY;
    if (x * x + y * y < nearest.x * nearest.x + nearest.y * nearest.y) nearest = { x, y };
  }
  return calculateDistance(origin, {
    latitude: origin.latitude + nearest.y,
    longitude: origin.longitude + nearest.x / longitudeScale,
  });
}

function calculateBorderDistance(topology, code, origin) {
  const arcIndices = topology.getMunicipalityPolygons(code).flat(2).map(getArcIndex);
  let distance = Infinity;
  for (const { index, boxDistance } of sortByBoxDistance(arcIndices, topology.getArcBbox, origin)) {
    if (boxDistance > distance) break;
    distance = Math.min(distance, calculateLineDistance(topology.getArcCoordinates(index, FULL_DETAIL_LEVEL), origin));
  }
  return distance;
}

function findNearestWithinRadius(dataset, origin, { radius, maxCount, isIncluded }) {
  const topology = getTopology(dataset);
  const codes = dataset.getMunicipalityCodes();
  const boxes = dataset.loadPart("municipalityBoxes");
  const getBbox = (index) => boxes.slice(index * 4, index * 4 + 4);
  const indices = topology
    .findMunicipalityIndices(getCircleBbox(origin, radius))
    .filter((index) => isIncluded(codes[index]));

  let matches = [];
  for (const { index, boxDistance } of sortByBoxDistance(indices, getBbox, origin)) {
    const distanceLimit = matches.length === maxCount ? matches[maxCount - 1].distance : radius;
    if (boxDistance > distanceLimit) break;
    const distance = calculateBorderDistance(topology, codes[index], origin);
    if (distance > distanceLimit) continue;
    matches = [...matches, { code: codes[index], distance }]
      .sort((first, second) => first.distance - second.distance)
      .slice(0, maxCount);
  }
  return matches;
}

/**
 * Returns up to maxCount { code, distance } pairs, nearest first. distance is in metres from origin to the
 * municipality's border, also for the municipality that contains origin.
 */
export function findNearestMunicipalities(dataset, origin, options) {
  const { maxCount, maxDistance = ANTIPODE_DISTANCE_METRES, isIncluded = () => true } = options;
  for (let searchRadius = INITIAL_RADIUS_METRES; ; searchRadius *= RADIUS_GROWTH_FACTOR) {
    const radius = Math.min(searchRadius, maxDistance);
    const matches = findNearestWithinRadius(dataset, origin, { radius, maxCount, isIncluded });
    if (matches.length === maxCount || radius === maxDistance) return matches;
  }
}
