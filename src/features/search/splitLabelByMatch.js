import { foldCaseAndAccents } from "../../geo/normalizeName";
import { listLocationSplits, parseQuery, PUNCTUATION } from "./parseQuery";

/**
 * Splits label into `[{ text, isMatch }]` segments, where the matches are the word prefixes that query names.
 * label must be in Unicode form NFC, so that folding keeps its character indices.
 */
export function splitLabelByMatch(label, query) {
  const segments = [];
  let segmentStart = 0;
  for (const { start, end } of findQueryRanges(foldCaseAndAccents(label), query)) {
    segments.push({ text: label.slice(segmentStart, start), isMatch: false });
    segments.push({ text: label.slice(start, end), isMatch: true });
    segmentStart = end;
  }
  segments.push({ text: label.slice(segmentStart), isMatch: false });
  return segments.filter((segment) => segment.text !== "");
}

/** Returns the ranges for the first reading of query that matches foldedLabel. */
function findQueryRanges(foldedLabel, query) {
  const names = [query, ...listLocationSplits(query).map(({ name }) => name)];
  for (const name of names) {
    for (const words of parseQuery(name)) {
      const ranges = findWordRanges(foldedLabel, words);
      if (ranges) return ranges;
    }
  }
  return [];
}

/** Returns the character range of each word in foldedLabel, or null unless all of them occur in order. */
function findWordRanges(foldedLabel, words) {
  const ranges = [];
  let searchStart = 0;
  for (const word of words) {
    const wordPattern = new RegExp(`\\b${word.split("").join(`${PUNCTUATION.source}?`)}`, "g");
    wordPattern.lastIndex = searchStart;
    const match = wordPattern.exec(foldedLabel);
    if (!match) return null;

    searchStart = wordPattern.lastIndex;
    ranges.push({ start: match.index, end: searchStart });
  }
  return ranges;
}
