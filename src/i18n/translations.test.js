import { createI18n } from "./createI18n";
import { en } from "./en";
import { es } from "./es";

/** Returns `[key, sorted interpolation names]` for each string in `resources`. */
function listInterpolations(resources, prefix = "") {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, [...new Set(value.match(/(?<={{)\w+/g))].filter((name) => name !== "count").sort()]]
      : listInterpolations(value, `${prefix}${key}.`),
  );
}

test("Spanish has the same keys and interpolations as English", () => {
  expect(Object.fromEntries(listInterpolations(es))).toEqual(Object.fromEntries(listInterpolations(en)));
});

test.each([
  ["en", 1, "1 person"],
  ["en", 21_238, "21,238 people"],
  ["es", 21_238, "21.238 habitantes"],
])("language %s formats a count of %i as %s", (language, count, expectedText) => {
  expect(createI18n(language).t("common.people", { count })).toBe(expectedText);
});
