/**
 * Matches a note that a spreadsheet would evaluate as a formula or convert to a number or date, or whose leading
 * whitespace the import would trim. Leading apostrophes are part of the pattern, which makes the escape reversible.
 */
const UNSAFE_NOTE_PATTERN = /^'*(?:[\s=+\-@]|[\d\s.,:/%-]+$)/;

export function escapeNote(note) {
  return UNSAFE_NOTE_PATTERN.test(note) ? `'${note}` : note;
}

export function unescapeNote(cell) {
  return cell.startsWith("'") && UNSAFE_NOTE_PATTERN.test(cell) ? cell.slice(1) : cell;
}
