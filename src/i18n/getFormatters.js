import { createFormatters } from "./createFormatters";

const formattersByLanguage = {};

/** Caches the formatters, because constructing an Intl.NumberFormat is slow on Hermes. */
export function getFormatters(language) {
  formattersByLanguage[language] ??= createFormatters(language);
  return formattersByLanguage[language];
}
