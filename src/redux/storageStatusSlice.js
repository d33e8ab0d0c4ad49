import { createSlice } from "@reduxjs/toolkit";

export const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState: { hasWriteFailed: false },
  reducers: {
    setWriteFailed(state, action) {
      state.hasWriteFailed = action.payload;
    },
  },
});

export const { setWriteFailed } = storageStatusSlice.actions;

/** True from a failed write until a retry has saved everything. */
export const selectHasWriteFailed = (state) => state.storageStatus.hasWriteFailed;
