import { restoreArticle } from "../../geo/names/articles";
import { foldCaseAndAccents, normalizeName } from "../../geo/normalizeName";

/** Matches a hyphen, an apostrophe or other punctuation in text that foldCaseAndAccents returned. */
export const PUNCTUATION = /[^a-z0-9\s]/g;

/**
 * Returns the distinct word lists to search for, in order of preference. A query without letters or digits has none.
 * A final article is an inverted one ("Coruña, A"), or else the start of a word ("Covas (Sa"). Punctuation separates
 * words ("San-Roque"), or else it is dropped ("Mont-blanc").
 */
export function parseQuery(query) {
  const spellings = [restoreArticle(query), query]
    .map(foldCaseAndAccents)
    .flatMap((text) => [text, text.replace(PUNCTUATION, "")]);
  return [...new Set(spellings.map(normalizeName))].filter(Boolean).map((spelling) => spelling.split(" "));
}
