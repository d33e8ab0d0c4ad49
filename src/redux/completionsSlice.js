import { createSlice } from "@reduxjs/toolkit";
import { allDataDeleted } from "./allDataDeleted";

// One record for each complete province, by code. celebratedAt is null when it was completed without a celebration.
const initialState = { records: {} };

export const completionsSlice = createSlice({
  name: "completions",
  initialState,
  reducers: {
    completionsChanged(state, { payload: { completedCodes, clearedCodes, celebratedAt } }) {
      for (const provinceCode of completedCodes) {
        state.records[provinceCode] = { provinceCode, celebratedAt };
      }
      for (const provinceCode of clearedCodes) {
        delete state.records[provinceCode];
      }
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
  selectors: {
    selectCompletionRecords: (state) => state.records,
  },
});

export const { completionsChanged } = completionsSlice.actions;
export const { selectCompletionRecords } = completionsSlice.selectors;
