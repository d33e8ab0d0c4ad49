import { restoreArticle } from "../../geo/names/articles";
import { foldCaseAndAccents } from "../../geo/normalizeName";
import { splitWords } from "./placeIndexFormat";

/** Matches a hyphen, an apostrophe or other punctuation in text that foldCaseAndAccents returned. */
export const PUNCTUATION = /[^a-z0-9\s]/g;

/**
 * Returns the word lists to search for, in order of preference. Punctuation separates words ("San-Roque"), or else
 * it is dropped ("Mont-blanc"). A query without letters or digits has no word list.
 */
export function parseQuery(query) {
  const text = foldCaseAndAccents(restoreArticle(query));
  const words = splitWords(text);
  if (words.length === 0) return [];

  const joinedWords = splitWords(text.replace(PUNCTUATION, ""));
  return joinedWords.length < words.length ? [words, joinedWords] : [words];
}
