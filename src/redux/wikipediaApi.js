import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";
import { summaryCached, summaryRemoved } from "./wikiCacheSlice";

async function refreshSummary({ municipalityCode, wikiTitle }, { dispatch, extra: { wikipedia, clock } }) {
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
