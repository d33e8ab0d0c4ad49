import { getFormatters } from "../../i18n/getFormatters";
import { formatFacts } from "./formatFacts";

function formatFactTexts(facts) {
  const municipality = { population: null, areaKm2: 0, altitude: null, ...facts };
  return formatFacts(municipality, getFormatters("en")).map(({ text }) => text.replace("\u00a0", " "));
}

test("omits the facts that the dataset lacks", () => {
  expect(formatFactTexts({})).toEqual([]);
});

test("keeps an altitude of zero", () => {
  expect(formatFactTexts({ altitude: 0 })).toEqual(["0 m"]);
});

test.each([
  [0.013, "1.3 ha"],
  [34.47, "34.5 km²"],
  [1750.2, "1,750 km²"],
])("formats an area of %p km² as %p", (areaKm2, expectedText) => {
  expect(formatFactTexts({ areaKm2 })).toEqual([expectedText]);
});
