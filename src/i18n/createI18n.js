// i18next needs Intl.PluralRules, which Hermes lacks.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { en } from "./en";
import { es } from "./es";
import { getFormatters } from "./getFormatters";

/** Returns an initialized i18next instance for `language` ("en" or "es"). */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add("integer", (value) => getFormatters(language).formatInteger(value));
  return i18n;
}
