import { createFormatters } from "./createFormatters";

test.each([
  ["en", "2024-03-01", "1 Mar 2024"],
  ["es", "2024-03-01", "1 mar 2024"],
  ["en", "2024-03", "Mar 2024"],
  ["en", "1998", "1998"],
  ["es", null, "Sin fecha"],
])("formatVisitDate in %s shows %s as %s", (language, visitDate, expectedText) => {
  expect(createFormatters(language).formatVisitDate(visitDate)).toBe(expectedText);
});

test.each([
  ["en", "19.0%"],
  ["es", "19,0\u00a0%"],
])("formatPercentage in %s keeps one decimal", (language, expectedText) => {
  expect(createFormatters(language).formatPercentage(19)).toBe(expectedText);
});

test.each([
  [3, "50\u00a0m"],
  [430, "450\u00a0m"],
  [990, "1.0\u00a0km"],
  [3_440, "3.4\u00a0km"],
  [128_400, "128\u00a0km"],
])("formatDistance shows %i metres as %s", (meters, expectedText) => {
  expect(createFormatters("en").formatDistance(meters)).toBe(expectedText);
});

test("formatProvinceName translates the group of territories without a province", () => {
  expect(createFormatters("es").formatProvinceName({ code: "54", name: "Other territories" })).toBe(
    "Otros territorios",
  );
});
