import { createSlice } from "@reduxjs/toolkit";
import { allDataDeleted } from "./allDataDeleted";

// The slice is rewritten whole on each change. An entry takes about 1 kB.
export const MAX_WIKI_CACHE_ENTRY_COUNT = 300;

// entries maps a municipality code to { municipalityCode, extract, thumbnailUrl, pageUrl, fetchedAt }.
const initialState = { entries: {} };

export const wikiCacheSlice = createSlice({
  name: "wikiCache",
  initialState,
  reducers: {
    /** Stores the entry and evicts the least recently fetched ones above the limit. */
    summaryCached({ entries }, { payload: entry }) {
      delete entries[entry.municipalityCode];
      const evictedEntries = Object.values(entries)
        .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt))
        .slice(MAX_WIKI_CACHE_ENTRY_COUNT - 1);
      for (const { municipalityCode } of evictedEntries) {
        delete entries[municipalityCode];
      }
      entries[entry.municipalityCode] = entry;
    },
    summaryRemoved({ entries }, { payload: municipalityCode }) {
      delete entries[municipalityCode];
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
  selectors: {
    selectCachedSummary: ({ entries }, municipalityCode) => entries[municipalityCode],
  },
});

export const { summaryCached, summaryRemoved } = wikiCacheSlice.actions;
export const { selectCachedSummary } = wikiCacheSlice.selectors;
