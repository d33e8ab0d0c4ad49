import { createSelector, createSlice } from "@reduxjs/toolkit";
import { allDataDeleted } from "./allDataDeleted";

export const MAX_RECENT_PLACE_COUNT = 8;

const initialState = { places: [] };

function isSamePlace(first, second) {
  return first.municipalityCode === second.municipalityCode && first.label === second.label;
}

/** The search results that the user chose, most recent first. */
export const recentSearchesSlice = createSlice({
  name: "recentSearches",
  initialState,
  reducers: {
    addRecentPlace(state, { payload: place }) {
      const otherPlaces = state.places.filter((recentPlace) => !isSamePlace(recentPlace, place));
      state.places = [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
    },
    clearRecentPlaces: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
});

export const { addRecentPlace, clearRecentPlaces } = recentSearchesSlice.actions;

/** Takes `(state, dataset)`. Leaves out a place whose municipality a newer dataset no longer has. */
export const selectRecentPlaces = createSelector(
  [(state) => state.recentSearches.places, (_state, dataset) => dataset],
  (places, dataset) => places.filter((place) => dataset.hasMunicipality(place.municipalityCode)),
);
