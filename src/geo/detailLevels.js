export const FULL_DETAIL_LEVEL = 0;

/**
 * tolerance is the simplification error in degrees of longitude, equal in every direction on a Mercator map.
 * cacheSize is a count of decoded arcs; finer levels have longer arcs and show fewer at a time.
 */
export const DETAIL_LEVELS = [
  { tolerance: 0, cacheSize: 8_000 },
  { tolerance: 0.0006, cacheSize: 16_000 },
  { tolerance: 0.0025, cacheSize: 32_000 },
  { tolerance: 0.007, cacheSize: 32_000 },
  { tolerance: 0.019, cacheSize: 32_000 },
];

/** Returns the coarsest level whose tolerance does not exceed maxErrorDegrees. */
export function getDetailLevel(maxErrorDegrees) {
  let level = DETAIL_LEVELS.length - 1;
  while (level > FULL_DETAIL_LEVEL && DETAIL_LEVELS[level].tolerance > maxErrorDegrees) level -= 1;
  return level;
}
