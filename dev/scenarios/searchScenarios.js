import { searchPlaceIndex } from "../../src/features/search/searchPlaceIndex";
import { buildCollectorVisits } from "../sampleVisits";

const RECENT_QUERIES = ["Patones de Arriba", "Santillana del Mar", "28013"];
const routes = [{ name: "Search" }];

function buildQueryScenario(query) {
  return {
    storedState: ({ dataset }) => ({ visits: buildCollectorVisits(dataset) }),
    routes,
    play: async ({ screen, user }) => user.type(await screen.findByRole("search"), query),
  };
}

export const searchScenarios = {
  "search-examples": { routes },
  "search-recent": {
    storedState: ({ dataset }) => ({
      visits: buildCollectorVisits(dataset),
      recentSearches: { places: RECENT_QUERIES.flatMap((query) => searchPlaceIndex(dataset, query).slice(0, 1)) },
    }),
    routes,
  },
  "search-results": buildQueryScenario("santillan"),
  "search-postcode": buildQueryScenario("28189"),
  "search-no-results": buildQueryScenario("Macondo del Mar"),
};
