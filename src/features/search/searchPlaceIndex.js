import { removeArticle } from "../../geo/names/articles";
import { listLocationSplits, parseQuery } from "./parseQuery";
import {
  collectRecordOffsets,
  decodePlace,
  encodeSearchKey,
  FIELD_SEPARATOR,
  PLACE_INDEX_PART,
} from "./placeIndexFormat";

/** Exact matches can exceed this limit, because no longer name would reach the ones left out. */
export const RESULT_LIMIT = 50;

/**
 * Returns the ranked places, `[{ label, kind, placeType, municipalityCode }]`, with a name in which every word of
 * query starts a word, in the same order. If there is none, the last words of query are read as a location.
 */
export function searchPlaceIndex(dataset, query) {
  const placeIndex = dataset.loadPart(PLACE_INDEX_PART);
  const places = findPlaces(placeIndex, query, () => true);
  return places.length > 0 ? places : findPlacesInLocation(placeIndex, query);
}

/** Finds a name in a region ("Mieres, Asturias") or in a municipality ("Bulnes, Cabrales"). */
function findPlacesInLocation(placeIndex, query) {
  for (const { name, location } of listLocationSplits(query)) {
    const [locationWords] = parseQuery(location);
    const regionMemberCodes = findRegionMemberCodes(placeIndex, locationWords);
    const parentCodes = findMunicipalityCodes(placeIndex, locationWords);
    if (regionMemberCodes.size === 0 && parentCodes.size === 0) continue;

    const places = findPlaces(placeIndex, name, (recordOffset) => {
      const { kind, municipalityCode } = decodePlace(placeIndex.records, recordOffset);
      return regionMemberCodes.has(municipalityCode) || (kind !== "municipality" && parentCodes.has(municipalityCode));
    });
    if (places.length > 0) return places;
  }
  return [];
}

function findRegionMemberCodes({ regions }, words) {
  const { linePattern } = buildNamePrefixMatch(words);
  const matchingRegions = regions.filter(({ keys }) => linePattern.test(keys));
  return new Set(matchingRegions.flatMap(({ municipalityCodes }) => municipalityCodes.split(FIELD_SEPARATOR)));
}

function findMunicipalityCodes({ records, municipalityKeys }, words) {
  const tier = { keyTable: municipalityKeys, ...buildNamePrefixMatch(words), maxCount: Infinity };
  const recordOffsets = collectRecordOffsets([tier], () => true);
  return new Set(recordOffsets.map((recordOffset) => decodePlace(records, recordOffset).municipalityCode));
}

function findPlaces(placeIndex, name, isIncluded) {
  for (const words of parseQuery(name)) {
    const recordOffsets = collectRecordOffsets(buildRankingTiers(placeIndex, words), isIncluded);
    if (recordOffsets.length > 0) return recordOffsets.map((offset) => decodePlace(placeIndex.records, offset));
  }
  return [];
}

function buildRankingTiers({ postcodeKeys, municipalityKeys, currentNameKeys, entityKeys }, words) {
  const exactMatch = buildExactMatch(words);
  const namePrefixMatch = buildNamePrefixMatch(words);
  const wordPrefixMatch = buildWordPrefixMatch(words);
  return [
    { keyTable: postcodeKeys, ...namePrefixMatch, maxCount: RESULT_LIMIT },
    { keyTable: municipalityKeys, ...exactMatch, maxCount: Infinity },
    { keyTable: currentNameKeys, ...namePrefixMatch, maxCount: RESULT_LIMIT },
    { keyTable: entityKeys, ...exactMatch, maxCount: Infinity },
    { keyTable: municipalityKeys, ...wordPrefixMatch, maxCount: RESULT_LIMIT },
    ...buildAddedArticleTiers(currentNameKeys, words),
    { keyTable: entityKeys, ...wordPrefixMatch, maxCount: RESULT_LIMIT },
  ];
}

/** Returns the tier for a query that adds an article to a name ("El Ferrol"), or none if words starts without one. */
function buildAddedArticleTiers(keyTable, words) {
  const nameWords = removeArticle(words.join(" ")).split(" ");
  if (nameWords.length === words.length) return [];
  return [{ keyTable, ...buildExactMatch(nameWords), maxCount: RESULT_LIMIT }];
}

function buildExactMatch(words) {
  const key = encodeSearchKey(words);
  return {
    substring: key + FIELD_SEPARATOR,
    linePattern: new RegExp(`[${FIELD_SEPARATOR}]${key}[${FIELD_SEPARATOR}]`),
  };
}

function buildNamePrefixMatch(words) {
  const key = encodeSearchKey(words);
  return { substring: key, linePattern: new RegExp(`[${FIELD_SEPARATOR}]${key}`) };
}

function buildWordPrefixMatch(words) {
  const wordKeys = words.map((word) => encodeSearchKey([word]));
  return {
    substring: wordKeys.reduce((longest, wordKey) => (wordKey.length >= longest.length ? wordKey : longest)),
    linePattern: new RegExp(wordKeys.join(`[^${FIELD_SEPARATOR}]*`)),
  };
}
