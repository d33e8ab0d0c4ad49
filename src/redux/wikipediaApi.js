import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";
import { selectCachedSummary, summaryCached, summaryRemoved } from "./wikiCacheSlice";

// Wikimedia allows as few as 10 requests a minute.
export const SUMMARY_MAX_AGE_MS = 24 * 60 * 60 * 1000;

function isSummaryFresh({ fetchedAt }, now) {
  const ageMs = now.getTime() - Date.parse(fetchedAt);
  return ageMs >= 0 && ageMs < SUMMARY_MAX_AGE_MS;
}

async function refreshSummary({ municipalityCode, wikiTitle }, { dispatch, getState, extra: { wikipedia, clock } }) {
  const cachedSummary = selectCachedSummary(getState(), municipalityCode);
  if (cachedSummary && isSummaryFresh(cachedSummary, clock.getNow())) {
    return { data: { hasArticle: true } };
  }

  let summary;
  try {
    summary = await wikipedia.fetchSummary(wikiTitle);
  } catch (error) {
    return { error: { message: error.message } };
  }

  if (summary) {
    dispatch(summaryCached({ municipalityCode, ...summary, fetchedAt: clock.getNow().toISOString() }));
  } else {
    dispatch(summaryRemoved(municipalityCode));
  }
  return { data: { hasArticle: summary !== null } };
}

/** Tracks the request of a mounted section only. The summaries themselves are in the persisted wikiCache slice. */
export const wikipediaApi = createApi({
  reducerPath: "wikipediaApi",
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: 0,
  endpoints: (builder) => ({
    refreshSummary: builder.query({ queryFn: refreshSummary }),
  }),
});

export const { useRefreshSummaryQuery } = wikipediaApi;
