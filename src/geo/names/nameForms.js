import { normalizeName } from "../normalizeName";
import { removeArticle, restoreArticle } from "./articles";

const PARENTHESIZED_QUALIFIER = / \([^()]*\)/g;

/** Returns a key under which spellings of one name are equal: "Orxa, l'", "L’Orxa" and "lorxa" give "lorxa". */
export function getNameKey(name) {
  return normalizeName(restoreArticle(name)).replace(/ /g, "");
}

/** Returns name and, if it is bilingual, each of its halves, all with the article in front. */
export function getFullNameForms(name) {
  const fullName = restoreArticle(name);
  return [...new Set([fullName, ...fullName.split("/")])];
}

/** Returns the full forms of name, followed by those forms without a qualifier in parentheses or the article. */
export function getNameForms(name) {
  const fullForms = getFullNameForms(name);
  const formsWithArticle = [...fullForms, ...fullForms.map((form) => form.replace(PARENTHESIZED_QUALIFIER, ""))];
  return [...new Set([...formsWithArticle, ...formsWithArticle.map(removeArticle)])];
}
