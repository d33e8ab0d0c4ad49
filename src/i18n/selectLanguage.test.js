import { selectLanguage } from "./selectLanguage";

test.each([
  [["es-MX", "en-US"], "es"],
  [["en-ES", "es-ES"], "en"],
  [["ca-ES", "en-GB"], "es"],
  [["de-DE", "es-ES"], "es"],
  [["de-DE"], "en"],
])("device languages %j select %s", (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});
