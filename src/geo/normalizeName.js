const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^a-z0-9]+/g;

/** Returns text in lower case and without diacritics. Spaces and punctuation are unchanged. */
export function foldCaseAndAccents(text) {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase();
}

/** Returns the words of name in lower-case ASCII, joined by single spaces: "L’Alcúdia" gives "l alcudia". */
export function normalizeName(name) {
  return foldCaseAndAccents(name).replace(SEPARATORS, " ").trim();
}
