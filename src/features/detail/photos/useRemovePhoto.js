import { useTranslation } from "react-i18next";
import { removePhoto } from "../../../redux/photoActions";
import { useUndoableDispatch } from "../useUndoableDispatch";

/** Returns a function that removes a photo by id and offers Undo. */
export function useRemovePhoto(municipalityCode) {
  const { t } = useTranslation();
  const dispatchWithUndo = useUndoableDispatch();
  return (photoId) => dispatchWithUndo(removePhoto({ municipalityCode, photoId }), t("detail.photos.removed"));
}
