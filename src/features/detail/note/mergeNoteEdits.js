import { diff3Merge } from "node-diff3";

/** Splits text into words and single symbols, each with its leading whitespace. */
function tokenizeText(text) {
  return text.match(/\s*(?:[\wÀ-ÿ]+|\S)|\s+/gu) ?? [];
}

function joinRegion({ ok, conflict }) {
  if (ok) {
    return ok.join("");
  }
  const [storedText, draftText] = [conflict.a.join(""), conflict.b.join("")];
  return storedText && draftText ? `${storedText}\n${draftText.trimStart()}` : storedText + draftText;
}

/** Merges two concurrent edits of baseNote. Where both changed the same words, it keeps both versions. */
export function mergeNoteEdits({ baseNote, storedNote, draftNote }) {
  if (storedNote === baseNote) {
    return draftNote;
  }
  return diff3Merge(tokenizeText(storedNote), tokenizeText(baseNote), tokenizeText(draftNote)).map(joinRegion).join("");
}
