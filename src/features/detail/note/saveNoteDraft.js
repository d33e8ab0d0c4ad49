import { setVisitNote } from "../../../redux/visitActions";
import { selectVisitRecords } from "../../../redux/visitSelectors";
import { MAX_NOTE_LENGTH } from "../../../visits/limits";
import { mergeNoteEdits } from "./mergeNoteEdits";

/**
 * Saves draftNote, an edit of baseNote, without overwriting a note that sync has stored in the meantime.
 * Returns "saved", "merged", or "mergeTooLong", in which case the stored note is kept.
 */
export function saveNoteDraft({ municipalityCode, baseNote, draftNote }) {
  return (dispatch, getState) => {
    // The record can be a tombstone that sync has just stored; the edit then revives the visit.
    const storedNote = selectVisitRecords(getState())[municipalityCode]?.note ?? baseNote;
    const note = mergeNoteEdits({ baseNote, storedNote, draftNote });
    if (note.length > MAX_NOTE_LENGTH) {
      return "mergeTooLong";
    }
    dispatch(setVisitNote({ municipalityCode, note }));
    return note === draftNote ? "saved" : "merged";
  };
}
