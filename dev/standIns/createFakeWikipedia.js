import { buildSampleSummary } from "../buildSampleSummary";

const RESPONDERS = {
  article: buildSampleSummary,
  articleWithoutImage: (wikiTitle) => ({ ...buildSampleSummary(wikiTitle), thumbnailUrl: null }),
  noArticle: () => null,
  offline: () => Promise.reject(new Error("Network request failed")),
  pending: () => new Promise(() => {}),
};

/** Answers every title in the same way. `response` is a key of RESPONDERS. */
export function createFakeWikipedia({ response = "article" } = {}) {
  const requestedTitles = [];
  let currentResponse = response;

  return {
    requestHeaders: { "User-Agent": "Lindes/dev" },

    async fetchSummary(wikiTitle) {
      requestedTitles.push(wikiTitle);
      return RESPONDERS[currentResponse](wikiTitle);
    },

    // Controls for tests and scenarios.
    requestedTitles,

    setResponse(nextResponse) {
      currentResponse = nextResponse;
    },
  };
}
