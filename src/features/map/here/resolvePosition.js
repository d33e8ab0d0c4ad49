import { getMunicipalityLocator } from "../../../geo/createMunicipalityLocator";
import { findNearestMunicipalities } from "../../../geo/findNearestMunicipalities";

const MAX_CANDIDATE_COUNT = 40;

/**
 * Returns the municipalities that the user may be in: the one at position, then those within position.accuracy,
 * nearest first. isCertain is true when there is one at position and no other in range.
 */
export function resolvePosition(dataset, position) {
  const code = getMunicipalityLocator(dataset).findMunicipalityCodeWithTolerance(position);
  const otherCodes = findNearestMunicipalities(dataset, position, {
    maxCount: MAX_CANDIDATE_COUNT,
    maxDistance: position.accuracy,
    isIncluded: (otherCode) => otherCode !== code,
  }).map((match) => match.code);

  if (code === null) return { candidateCodes: otherCodes, isCertain: false };
  return { candidateCodes: [code, ...otherCodes], isCertain: otherCodes.length === 0 };
}
