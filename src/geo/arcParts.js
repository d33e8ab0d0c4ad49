import { getPackedString } from "./packedStrings";

/** Hermes copies a part's text when it loads. Arcs are numbered in code order, so one area reads few parts. */
export const ARCS_PER_PART = 4096;

export function getArcPartName(level, partIndex) {
  return `arcsLevel${level}Part${partIndex}`;
}

/** Returns readEncodedArc(arcIndex) for level. */
export function createEncodedArcReader(dataset, level) {
  const parts = [];
  return function readEncodedArc(arcIndex) {
    const partIndex = Math.floor(arcIndex / ARCS_PER_PART);
    parts[partIndex] ??= dataset.loadPart(getArcPartName(level, partIndex));
    return getPackedString(parts[partIndex], arcIndex % ARCS_PER_PART);
  };
}
