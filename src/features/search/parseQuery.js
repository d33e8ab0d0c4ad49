import { restoreArticle } from "../../geo/names/articles";
import { foldCaseAndAccents, normalizeName } from "../../geo/normalizeName";

/** Matches a hyphen, an apostrophe or other punctuation in text that foldCaseAndAccents returned. */
export const PUNCTUATION = /[^a-z0-9\s]/g;

// An abbreviation that is the start of its word, such as "S." or "Urb.", matches without an entry.
const WORDS_BY_ABBREVIATION = new Map([
  ["fte", "fuente"],
  ["ftra", "frontera"],
  ["ntra", "nuestra"],
  ["pto", "puerto"],
  ["sn", "san"],
  ["sra", "senora"],
  ["st", "sant"],
  ["sta", "santa"],
  ["sto", "santo"],
  ["vva", "villanueva"],
]);

// Enough for "provincia de Santa Cruz de Tenerife".
const MAX_LOCATION_WORD_COUNT = 6;

/** Returns the distinct word lists to search for, in order of preference. A query without letters or digits has none. */
export function parseQuery(query) {
  const spellings = listPostcodeSpellings(query) ?? listNameSpellings(query);
  return [...new Set(spellings)].filter(Boolean).map((spelling) => spelling.split(" "));
}

/** Returns each way to read query as a name followed by its location, `{ name, location }`, longest name first. */
export function listLocationSplits(query) {
  const words = query.split(/[\s,()]+/).filter((word) => normalizeName(word) !== "");
  const splitCount = Math.min(words.length - 1, MAX_LOCATION_WORD_COUNT);
  return Array.from({ length: splitCount }, (_, index) => {
    const nameWordCount = words.length - 1 - index;
    return { name: words.slice(0, nameWordCount).join(" "), location: words.slice(nameWordCount).join(" ") };
  });
}

/** Returns null unless query is a postal code, which may lack its leading zero: "28 013", "C.P. 28013", "8001". */
function listPostcodeSpellings(query) {
  const digits = normalizeName(query).replace(/ /g, "").replace(/^cp/, "");
  if (!/^\d+$/.test(digits)) return null;
  return digits.length === 4 ? [digits, `0${digits}`] : [digits];
}

/**
 * A final article is an inverted one ("Coruña, A", "rozas las") or the start of a word ("Covas (Sa"). Punctuation
 * separates words ("San-Roque") or is dropped ("Mont-blanc").
 */
function listNameSpellings(query) {
  const queryWithComma = query.trim().replace(/\s+(\S+)$/, ", $1");
  return [restoreArticle(query), query, restoreArticle(queryWithComma)]
    .map(foldCaseAndAccents)
    .flatMap((text) => [text, text.replace(PUNCTUATION, "")])
    .map(normalizeName)
    .flatMap((spelling) => [expandAbbreviations(spelling), spelling]);
}

function expandAbbreviations(spelling) {
  return spelling.replace(/\w+/g, (word) => WORDS_BY_ABBREVIATION.get(word) ?? word);
}
