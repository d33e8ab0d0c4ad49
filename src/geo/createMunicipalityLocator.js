import { cachePerDataset } from "./cachePerDataset";
import { createCandidateGrid } from "./createCandidateGrid";
import { createContainmentTest } from "./createContainmentTest";
import { findNearestMunicipalities } from "./findNearestMunicipalities";

const COAST_TOLERANCE_METRES = 250;

function isValidCoordinate({ latitude, longitude }) {
  return (
    Number.isFinite(latitude) && Number.isFinite(longitude) && Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
  );
}

/** Both lookups take { latitude, longitude } and return a municipality code or null. */
export function createMunicipalityLocator(dataset) {
  const getCandidateIndices = createCandidateGrid(dataset);
  const containsPoint = createContainmentTest(dataset);
  const codes = dataset.getMunicipalityCodes();
  const boxes = dataset.loadPart("municipalityBoxes");
  const landBorderCodes = new Set(dataset.loadPart("landBorderCodes"));

  /** A point on a shared border resolves to the lowest code. */
  function findMunicipalityCode(coordinate) {
    if (!isValidCoordinate(coordinate)) return null;
    const { latitude, longitude } = coordinate;
    for (const index of getCandidateIndices(longitude, latitude)) {
      const offset = index * 4;
      if (longitude < boxes[offset] || longitude > boxes[offset + 2]) continue;
      if (latitude < boxes[offset + 1] || latitude > boxes[offset + 3]) continue;
      if (containsPoint(codes[index], longitude, latitude)) return codes[index];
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
