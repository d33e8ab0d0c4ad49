// Definite articles of Spanish, Catalan (with its Balearic forms), Galician and Aranese.
const ARTICLES = "el|la|lo|los|las|els|les|es|sa|ses|o|a|os|as";
const ELIDED_ARTICLES = "[ls]['’‘ʼ´`]";

const LEADING_ARTICLE = new RegExp(`^(?:(?:${ARTICLES})\\s+|${ELIDED_ARTICLES}\\s*)(?=\\S)`, "i");
const INVERTED_ARTICLE = new RegExp(`[,(]\\s*(?:(${ARTICLES})|(${ELIDED_ARTICLES}))\\)?$`, "i");

/** Returns name without its leading article: "A Coruña" gives "Coruña". */
export function removeArticle(name) {
  return name.replace(LEADING_ARTICLE, "");
}

/** Moves an inverted article to the front of each bilingual half: "Coruña, A" and "Coruña (A)" give "A Coruña". */
export function restoreArticle(name) {
  return name
    .split("/")
    .map((half) => moveArticleToFront(half.trim()))
    .join("/");
}

function moveArticleToFront(name) {
  const match = INVERTED_ARTICLE.exec(name);
  if (!match) return name;

  const [, article, elidedArticle] = match;
  const baseName = name.slice(0, match.index).trim();
  return article ? `${article} ${baseName}` : `${elidedArticle}${baseName}`;
}
