import { createSelector, createSlice } from "@reduxjs/toolkit";
import { allDataDeleted } from "./allDataDeleted";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: { mapMode: "own", syncEnabled: true, lastScanAt: null },
  reducers: {
    setMapMode(state, action) {
      state.mapMode = action.payload;
    },
    setSyncEnabled(state, action) {
      state.syncEnabled = action.payload;
    },
    setLastScanAt(state, action) {
      state.lastScanAt = action.payload;
    },
  },
  extraReducers: (builder) => {
    // syncEnabled keeps its value, because it decides whether the deletion reaches other devices.
    builder.addCase(allDataDeleted, (state) => {
      state.lastScanAt = null;
    });
  },
});

export const { setMapMode, setSyncEnabled, setLastScanAt } = settingsSlice.actions;

export const selectIsSyncEnabled = (state) => state.settings.syncEnabled;

export const selectSettings = createSelector(
  [(state) => state.settings.mapMode, selectIsSyncEnabled, (state) => state.settings.lastScanAt],
  (mapMode, syncEnabled, lastScanAt) => ({ mapMode, syncEnabled, lastScanAt }),
);
