import { noteConflictDetected, noteConflictResolved } from "../../../redux/noteConflictsSlice";
import { setVisitNote } from "../../../redux/visitActions";
import { selectVisit } from "../../../redux/visitSelectors";
import { isValidNote } from "../../../visits/visitSchema";
import { mergeNoteEdits } from "./mergeNoteEdits";

/**
 * Saves draftNote, an edit of baseNote, without overwriting a note that sync has stored in the meantime.
 * Returns "saved", "merged", or "conflict" if the merge is too long; both notes then wait for resolveNoteConflict.
 */
export function saveNoteDraft({ municipalityCode, baseNote, draftNote }) {
  return (dispatch, getState) => {
    // If sync has just unmarked the visit, the edit revives it.
    const storedNote = selectVisit(getState(), municipalityCode)?.note ?? baseNote;
    const note = mergeNoteEdits({ baseNote, storedNote, draftNote });
    if (!isValidNote(note)) {
      dispatch(noteConflictDetected({ municipalityCode, draftNote }));
      return "conflict";
    }
    dispatch(setVisitNote({ municipalityCode, note }));
    return note === draftNote ? "saved" : "merged";
  };
}

export function resolveNoteConflict({ municipalityCode, note }) {
  return (dispatch) => {
    dispatch(setVisitNote({ municipalityCode, note }));
    dispatch(noteConflictResolved(municipalityCode));
  };
}
