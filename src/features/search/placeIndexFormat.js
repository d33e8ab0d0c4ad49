/*
 * The place index is a set of strings, so loading it builds nothing. `records` has one line per place:
 *
 *   A Coru%C3%B1a|municipality|15030
 *
 * Labels are percent-encoded, because Hermes stores an ASCII string at one byte a character and any other at two.
 *
 * Every other string is a key table. It has one line per place, in ranking order, with the place's search keys and
 * the offset of its record:
 *
 *   |ACoruna|Coruna|482
 *
 * `regions` lists the provinces, autonomous communities and islands:
 *
 *   { keys: "|Girona|Gerona\n", municipalityCodes: "17001|17002" }
 */
export const PLACE_INDEX_PART = "placeIndex";
export const FIELD_SEPARATOR = "|";
export const LINE_SEPARATOR = "\n";

const NUMBER_MARKER = "#";

/**
 * Joins normalized words into a search key: ["poligono", "3"] gives "Poligono#3". A capital or NUMBER_MARKER occurs
 * only at the start of a word, so a substring match between two keys is always a match of a word prefix.
 */
export function encodeSearchKey(words) {
  return words
    .map((word) => (/^\d/.test(word) ? NUMBER_MARKER + word : word[0].toUpperCase() + word.slice(1)))
    .join("");
}

/** Returns the place whose line starts at recordOffset in records. */
export function decodePlace(records, recordOffset) {
  const line = records.slice(recordOffset, records.indexOf(LINE_SEPARATOR, recordOffset));
  const [label, placeType, municipalityCode] = line.split(FIELD_SEPARATOR);
  return { label: decodeURIComponent(label), kind: getPlaceKind(placeType), placeType, municipalityCode };
}

function getPlaceKind(placeType) {
  if (placeType === "postcode") return "postcode";
  return placeType === "municipality" || placeType === "territory" ? "municipality" : "entity";
}

/**
 * Returns the distinct record offsets that match `tiers` and pass `isIncluded`, by tier and then in table order. A
 * tier stops once there are `maxCount` offsets in all. Only the lines of its `keyTable` that contain `substring` are
 * tested against `linePattern`, so a rarer substring makes a faster scan.
 */
export function collectRecordOffsets(tiers, isIncluded) {
  const recordOffsets = new Set();
  for (const { keyTable, substring, linePattern, maxCount } of tiers) {
    let lineEnd = 0;
    while (recordOffsets.size < maxCount) {
      const matchIndex = keyTable.indexOf(substring, lineEnd);
      if (matchIndex === -1) break;

      lineEnd = keyTable.indexOf(LINE_SEPARATOR, matchIndex);
      const line = keyTable.slice(keyTable.lastIndexOf(LINE_SEPARATOR, matchIndex) + 1, lineEnd);
      if (!linePattern.test(line)) continue;

      const recordOffset = Number(line.slice(line.lastIndexOf(FIELD_SEPARATOR) + 1));
      if (isIncluded(recordOffset)) recordOffsets.add(recordOffset);
    }
  }
  return [...recordOffsets];
}
