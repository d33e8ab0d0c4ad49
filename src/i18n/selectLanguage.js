// Speakers of Spain's other languages get Spanish before English.
const APP_LANGUAGE_BY_DEVICE_LANGUAGE = { en: "en", es: "es", ca: "es", gl: "es", eu: "es", ast: "es" };

/** Returns "en" or "es" for the device's BCP 47 `languageTags`, given in order of preference. */
export function selectLanguage(languageTags) {
  return languageTags.map((tag) => APP_LANGUAGE_BY_DEVICE_LANGUAGE[tag.split("-")[0]]).find(Boolean) ?? "en";
}
