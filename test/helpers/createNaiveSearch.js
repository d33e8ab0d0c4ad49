import { isFormOfName } from "../../scripts/dataset/buildSearchParts";
import { RESULT_LIMIT } from "../../src/features/search/searchPlaceIndex";
import { removeArticle } from "../../src/geo/names/articles";
import { getNameForms } from "../../src/geo/names/nameForms";
import { normalizeName } from "../../src/geo/normalizeName";

const OPTIONAL_PUNCTUATION = /[-'’·.]/;

function expandPunctuation(name) {
  if (!OPTIONAL_PUNCTUATION.test(name)) return [normalizeName(name)];
  return [" ", ""].flatMap((replacement) => expandPunctuation(name.replace(OPTIONAL_PUNCTUATION, replacement)));
}

function listPlaces(sourcePlaces) {
  return [...sourcePlaces]
    .sort((first, second) => second.population - first.population)
    .map(({ name, code, municipalityCode = code, alternativeNames = [] }) => ({
      result: [name, municipalityCode],
      currentNames: getNameForms(name).flatMap(expandPunctuation),
      allNames: [name, ...alternativeNames].flatMap(getNameForms).flatMap(expandPunctuation),
    }));
}

/**
 * Returns a reference for searchPlaceIndex that tests every name in sourceData. It takes a normalized query that is
 * not a postal code and returns `[label, municipalityCode]` pairs.
 */
export function createNaiveSearch(sourceData) {
  const namesByCode = new Map(sourceData.municipalities.map(({ code, name }) => [code, name]));
  const municipalities = listPlaces(sourceData.municipalities);
  const entities = listPlaces(
    sourceData.entities.filter((entity) => !isFormOfName(entity.name, namesByCode.get(entity.municipalityCode))),
  );

  return function searchNaively(query) {
    const queryWithoutArticle = removeArticle(query);
    const wordPattern = new RegExp(`\\b${query.replaceAll(" ", ".* ")}`);
    const isExact = (place) => place.allNames.includes(query);
    const hasNamePrefix = (place) => place.currentNames.some((name) => name.startsWith(query));
    const hasWordPrefixes = (place) => place.allNames.some((name) => wordPattern.test(name));

    const rankedPlaces = new Set([
      ...municipalities.filter(isExact),
      ...municipalities.filter(hasNamePrefix),
      ...entities.filter(isExact),
      ...municipalities.filter(hasWordPrefixes),
      ...municipalities.filter((place) => place.currentNames.includes(queryWithoutArticle)),
      ...entities.filter(hasWordPrefixes),
    ]);
    return [...rankedPlaces].filter((place, rank) => rank < RESULT_LIMIT || isExact(place)).map(({ result }) => result);
  };
}
