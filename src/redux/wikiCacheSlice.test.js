import { allDataDeleted } from "./allDataDeleted";
import { MAX_WIKI_CACHE_ENTRY_COUNT, summaryCached, wikiCacheSlice } from "./wikiCacheSlice";

const FIRST_CODE = 28_000;

function cacheSummary(state, code, fetchTime) {
  const entry = { municipalityCode: String(code), extract: "Texto", fetchedAt: new Date(fetchTime).toISOString() };
  return wikiCacheSlice.reducer(state, summaryCached(entry));
}

/** The entry with the lowest code is the oldest. */
function buildFullCache() {
  const codes = Array.from({ length: MAX_WIKI_CACHE_ENTRY_COUNT }, (_, index) => FIRST_CODE + index);
  return codes.reduce((state, code) => cacheSummary(state, code, code), wikiCacheSlice.getInitialState());
}

const fullCache = buildFullCache();

test("a full cache evicts only its oldest entry for a new one", () => {
  const state = cacheSummary(fullCache, "45168", 1_000_000);

  expect(Object.keys(state.entries)).toEqual([...Object.keys(fullCache.entries).slice(1), "45168"]);
});

test("a full cache evicts nothing when an entry is refreshed", () => {
  expect(Object.keys(cacheSummary(fullCache, FIRST_CODE + 5, 1_000_000).entries)).toEqual(
    Object.keys(fullCache.entries),
  );
});

test("a full cache keeps a new entry after the clock moves back", () => {
  expect(cacheSummary(fullCache, "45168", 0).entries).toHaveProperty("45168");
});

test("allDataDeleted empties the cache", () => {
  expect(wikiCacheSlice.reducer(fullCache, allDataDeleted())).toEqual({ entries: {} });
});
