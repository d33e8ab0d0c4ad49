import { parseQuery } from "./parseQuery";
import {
  collectRecordOffsets,
  decodePlace,
  encodeSearchKey,
  FIELD_SEPARATOR,
  PLACE_INDEX_PART,
} from "./placeIndexFormat";

/** Exact matches can exceed this limit, because no longer query would reach the ones left out. */
export const RESULT_LIMIT = 50;

/**
 * Returns the ranked places, `[{ label, kind, placeType, municipalityCode }]`, with a name in which every word of
 * query starts a word, in the same order.
 */
export function searchPlaceIndex(dataset, query) {
  for (const words of parseQuery(query)) {
    const places = findPlaces(dataset.loadPart(PLACE_INDEX_PART), words);
    if (places.length > 0) return places;
  }
  return [];
}

function findPlaces(placeIndex, words) {
  const recordOffsets = new Set();
  for (const tier of buildRankingTiers(placeIndex, words)) {
    collectRecordOffsets(tier, recordOffsets);
  }
  return Array.from(recordOffsets, (recordOffset) => decodePlace(placeIndex.records, recordOffset));
}

function buildRankingTiers(placeIndex, words) {
  const queryKey = encodeSearchKey(words);
  const wordKeys = words.map((word) => encodeSearchKey([word]));

  // Only the lines that contain `substring` are tested against `linePattern`, so the rarer it is, the faster the scan.
  const exactMatch = {
    substring: queryKey + FIELD_SEPARATOR,
    linePattern: new RegExp(`[${FIELD_SEPARATOR}]${queryKey}[${FIELD_SEPARATOR}]`),
    maximumCount: Infinity,
  };
  const namePrefixMatch = {
    substring: queryKey,
    linePattern: new RegExp(`[${FIELD_SEPARATOR}]${queryKey}`),
    maximumCount: RESULT_LIMIT,
  };
  const wordPrefixMatch = {
    substring: wordKeys.reduce((longest, wordKey) => (wordKey.length >= longest.length ? wordKey : longest)),
    linePattern: new RegExp(wordKeys.join(`[^${FIELD_SEPARATOR}]*`)),
    maximumCount: RESULT_LIMIT,
  };

  return [
    { keyTable: placeIndex.postcodeKeys, ...namePrefixMatch },
    { keyTable: placeIndex.municipalityKeys, ...exactMatch },
    { keyTable: placeIndex.currentNameKeys, ...namePrefixMatch },
    { keyTable: placeIndex.entityKeys, ...exactMatch },
    { keyTable: placeIndex.municipalityKeys, ...wordPrefixMatch },
    { keyTable: placeIndex.entityKeys, ...wordPrefixMatch },
  ];
}
