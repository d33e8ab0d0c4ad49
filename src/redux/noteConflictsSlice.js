import { createSlice } from "@reduxjs/toolkit";
import { allDataDeleted } from "./allDataDeleted";

const initialState = { drafts: {} };

/** Holds, by municipality code, each typed note that is too long to merge with a synced one, until the user chooses. */
export const noteConflictsSlice = createSlice({
  name: "noteConflicts",
  initialState,
  reducers: {
    noteConflictDetected({ drafts }, { payload: { municipalityCode, draftNote } }) {
      drafts[municipalityCode] = draftNote;
    },
    noteConflictResolved({ drafts }, { payload: municipalityCode }) {
      delete drafts[municipalityCode];
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
  selectors: {
    selectConflictingDraft: ({ drafts }, municipalityCode) => drafts[municipalityCode],
  },
});

export const { noteConflictDetected, noteConflictResolved } = noteConflictsSlice.actions;
export const { selectConflictingDraft } = noteConflictsSlice.selectors;
