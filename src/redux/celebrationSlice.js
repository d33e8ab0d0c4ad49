import { createSlice } from "@reduxjs/toolkit";
import { allDataDeleted } from "./allDataDeleted";
import { completionsChanged } from "./completionsSlice";

// The provinces of the celebration on screen. It is not persisted, so a relaunch does not repeat it.
const initialState = { provinceCodes: [], sequenceNumber: 0 };

export const celebrationSlice = createSlice({
  name: "celebration",
  initialState,
  reducers: {
    celebrationDismissed(state) {
      state.provinceCodes = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(completionsChanged, (state, { payload: { completedCodes, clearedCodes, celebratedAt } }) => {
        if (celebratedAt !== null) {
          state.provinceCodes = completedCodes;
          state.sequenceNumber += 1;
        } else if (state.provinceCodes.some((code) => clearedCodes.includes(code))) {
          state.provinceCodes = [];
        }
      })
      .addCase(allDataDeleted, () => initialState),
  selectors: {
    selectCelebration: (state) => state,
  },
});

export const { celebrationDismissed } = celebrationSlice.actions;
export const { selectCelebration } = celebrationSlice.selectors;
