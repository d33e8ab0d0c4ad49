import { LABEL_FONT_SIZE, LABEL_LINE_HEIGHT } from "../../../src/geo/frame/labels";

const MAX_LINE_COUNT = 3;
const LINE_BREAK_POSITIONS = /(?<=[ /-])/;

// Upper estimates, in ems, of the advance widths of a semibold system font.
const CHARACTER_WIDTHS = [
  [/[iíïjlIÍ.,'’· ]/, 0.29],
  [/[frt()/-]/, 0.41],
  [/[mwMW]/, 0.92],
  [/\p{Lu}/u, 0.71],
  [/./, 0.61],
];

function estimateLineWidth(line) {
  const widths = [...line].map((character) => CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))[1]);
  return widths.reduce((sum, width) => sum + width, 0) * LABEL_FONT_SIZE;
}

/** Returns the size of a label in points. */
export function estimateLabelSize(lines) {
  return { width: Math.max(...lines.map(estimateLineWidth)), height: lines.length * LABEL_LINE_HEIGHT };
}

/** Returns the narrowest way to set `words` in `lineCount` lines. */
function wrapWords(words, lineCount) {
  if (lineCount === 1) {
    return [words.join("").trim()];
  }
  const candidates = Array.from({ length: words.length - lineCount + 1 }, (_, index) => [
    ...wrapWords(words.slice(0, index + 1), 1),
    ...wrapWords(words.slice(index + 1), lineCount - 1),
  ]);
  return candidates.reduce((best, lines) =>
    estimateLabelSize(lines).width < estimateLabelSize(best).width ? lines : best,
  );
}

/** Returns `name` set in one, two and three lines, leaving out the layouts that isolate a word such as "de" or "El". */
export function getLabelLayouts(name) {
  const words = name.split(LINE_BREAK_POSITIONS);
  return Array.from({ length: Math.min(words.length, MAX_LINE_COUNT) }, (_, index) =>
    wrapWords(words, index + 1),
  ).filter((lines) => lines.length === 1 || lines.every((line) => line.length > 3));
}
