import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { showToast } from "../../../../components/toasts";
import { useAppStateChange } from "../../../context/useAppStateChange";
import { saveNoteDraft } from "./noteActions";

export const NOTE_SAVE_DELAY_MS = 1500;

/**
 * Buffers edits of a visit's note. The draft exists only between a keystroke and the next save, which follows a pause,
 * an app state change or an unmount; at any other time the stored note is shown.
 */
export function useNoteDraft({ municipalityCode, note: storedNote }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [draftNote, setDraftNote] = useState(null);
  const pendingEditRef = useRef(null);
  const timeoutRef = useRef(null);

  const saveDraft = useCallback(() => {
    const pendingEdit = pendingEditRef.current;
    if (!pendingEdit) {
      return;
    }
    clearTimeout(timeoutRef.current);
    pendingEditRef.current = null;
    const outcome = dispatch(saveNoteDraft(pendingEdit));
    setDraftNote(null);
    if (outcome === "merged") {
      showToast(t("detail.note.merged"));
    } else if (outcome === "conflict") {
      showToast(t("detail.note.conflict.toast"));
    }
  }, [dispatch, t]);

  function changeDraft(text) {
    const baseNote = pendingEditRef.current?.baseNote ?? storedNote;
    pendingEditRef.current = { municipalityCode, baseNote, draftNote: text };
    setDraftNote(text);
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(saveDraft, NOTE_SAVE_DELAY_MS);
  }

  useAppStateChange(saveDraft);
  useEffect(() => () => saveDraft(), [saveDraft]);

  return { note: draftNote ?? storedNote, changeDraft, saveDraft };
}
