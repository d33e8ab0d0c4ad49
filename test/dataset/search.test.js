import path from "node:path";
import { createSeededRandom } from "../../dev/createSeededRandom";
import { readCsvFile } from "../../scripts/dataset/readCsvFile";
import { searchPlaceIndex } from "../../src/features/search/searchPlaceIndex";
import { splitLabelByMatch } from "../../src/features/search/splitLabelByMatch";
import { normalizeName } from "../../src/geo/normalizeName";
import { createNaiveSearch } from "../helpers/createNaiveSearch";
import { loadFullSourceData } from "../helpers/loadFullSourceData";
import { describeWithFullDataset, testDataset } from "../helpers/testDataset";

const SEARCH_CASES = readCsvFile(path.join(__dirname, "cases/search.csv"));

function searchCodes(query, kind) {
  return searchPlaceIndex(testDataset, query)
    .filter((place) => kind === undefined || place.kind === kind)
    .map((place) => place.municipalityCode);
}

function isFoundBy(code, query) {
  return searchCodes(query, "municipality").includes(code);
}

function sampleItems(items, count, getRandom) {
  return Array.from({ length: count }, () => items[Math.floor(getRandom() * items.length)]);
}

/** Returns the last word of name and some of its other words, each cut to a random length. */
function buildPartialQuery(name, getRandom) {
  return normalizeName(name)
    .split(" ")
    .filter((_word, index, words) => index === words.length - 1 || getRandom() < 0.5)
    .map((word) => word.slice(0, 1 + Math.floor(getRandom() * 9)))
    .join(" ");
}

describeWithFullDataset("search", () => {
  let sourceData;

  beforeAll(() => {
    sourceData = loadFullSourceData();
  });

  test.each(SEARCH_CASES)("$query ranks $expected_code in the top $maximum_rank: $description", (searchCase) => {
    expect(searchCodes(searchCase.query).slice(0, Number(searchCase.maximum_rank))).toContain(searchCase.expected_code);
  });

  test("every municipality is found by its own name", () => {
    const missedMunicipalities = sourceData.municipalities.filter(({ code, name }) => !isFoundBy(code, name));

    expect(sourceData.municipalities).toHaveLength(8220);
    expect(missedMunicipalities.map(({ name }) => name)).toEqual([]);
  });

  test.each([
    ["with an inverted article", ({ officialName }) => officialName],
    ["without hyphens and apostrophes", ({ name }) => name.replace(/[-']/g, "")],
  ])("every municipality is found by its name %s", (_description, getQuery) => {
    const missedMunicipalities = sourceData.municipalities
      .filter((municipality) => getQuery(municipality) !== municipality.name)
      .filter((municipality) => !isFoundBy(municipality.code, getQuery(municipality)));

    expect(missedMunicipalities.map(getQuery)).toEqual([]);
  });

  test("every postal code returns all of its municipalities, once each", () => {
    const postcodes = [...new Set(sourceData.postcodes.map((row) => row.postcode))];
    const expectedPairs = sourceData.postcodes.map((row) => `${row.postcode} ${row.municipalityCode}`);

    const actualPairs = postcodes.flatMap((postcode) =>
      searchCodes(postcode, "postcode").map((code) => `${postcode} ${code}`),
    );

    expect(postcodes).toHaveLength(10_794);
    expect(actualPairs.sort()).toEqual(expectedPairs.sort());
  });

  test("the name of a sampled entity leads to its municipality", () => {
    const missedEntities = sampleItems(sourceData.entities, 2000, createSeededRandom(1)).filter(
      (entity) => !searchCodes(entity.name).includes(entity.municipalityCode),
    );

    expect(missedEntities).toEqual([]);
  });

  test("the results are never empty while a sampled name with punctuation is typed", () => {
    const names = [...sourceData.municipalities, ...sourceData.entities].map(({ name }) => name);
    const getRandom = createSeededRandom(3);
    const queries = [..."(,/-'."]
      .map((mark) => names.filter((name) => name.includes(mark)))
      .flatMap((namesWithMark) => sampleItems(namesWithMark, 15, getRandom))
      .flatMap((name) => Array.from(name, (_character, index) => name.slice(0, index + 1)));

    expect(queries.filter((query) => searchCodes(query).length === 0)).toEqual([]);
  });

  describe("on seeded partial queries", () => {
    let queries;

    beforeAll(() => {
      const getRandom = createSeededRandom(2);
      queries = [sourceData.municipalities, sourceData.entities]
        .flatMap((places) => sampleItems(places, 100, getRandom))
        .map((place) => buildPartialQuery(place.name, getRandom));
    });

    test("the results equal those of a naive search", () => {
      const searchNaively = createNaiveSearch(sourceData);

      for (const query of queries) {
        const results = searchPlaceIndex(testDataset, query).map((place) => [place.label, place.municipalityCode]);
        expect({ query, results }).toEqual({ query, results: searchNaively(query) });
      }
    });

    test("every entity in the results has a highlighted match", () => {
      const labelsWithoutHighlight = queries.flatMap((query) =>
        searchPlaceIndex(testDataset, query)
          .filter((place) => place.kind === "entity")
          .filter((place) => !splitLabelByMatch(place.label, query).some((segment) => segment.isMatch))
          .map((place) => `${query}: ${place.label}`),
      );

      expect(labelsWithoutHighlight).toEqual([]);
    });
  });
});
