import { cachePerDataset } from "./cachePerDataset";
import { createContainmentTest } from "./createContainmentTest";
import { findNearestMunicipalities } from "./findNearestMunicipalities";
import { getTopology } from "./getTopology";

const COAST_TOLERANCE_METRES = 250;

function isValidCoordinate({ latitude, longitude }) {
  return Number.isFinite(latitude) && Number.isFinite(longitude);
}

/** Both lookups take { latitude, longitude } and return a municipality code or null. */
export function createMunicipalityLocator(dataset) {
  const { findMunicipalityIndices } = getTopology(dataset);
  const containsPoint = createContainmentTest(dataset);
  const codes = dataset.getMunicipalityCodes();
  const landBorderCodes = new Set(dataset.loadPart("landBorderCodes"));

  /** A point on a shared border resolves to the lowest code. */
  function findMunicipalityCode(coordinate) {
    if (!isValidCoordinate(coordinate)) return null;
    const { latitude, longitude } = coordinate;
    for (const index of findMunicipalityIndices([longitude, latitude, longitude, latitude])) {
      if (containsPoint(index, longitude, latitude)) return codes[index];
    }
    return null;
  }

  /** Also accepts a point just offshore. Beside a land border, a point in no municipality may be abroad. */
  function findMunicipalityCodeWithTolerance(coordinate) {
    const containingCode = findMunicipalityCode(coordinate);
    if (containingCode !== null || !isValidCoordinate(coordinate)) return containingCode;
    const [nearest] = findNearestMunicipalities(dataset, coordinate, {
      maxCount: 1,
      maxDistance: COAST_TOLERANCE_METRES,
    });
    return nearest && !landBorderCodes.has(nearest.code) ? nearest.code : null;
  }

  return { findMunicipalityCode, findMunicipalityCodeWithTolerance };
}

export const getMunicipalityLocator = cachePerDataset(createMunicipalityLocator);
