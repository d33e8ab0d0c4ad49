import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { showErrorToast, showToast } from "../../../../components/toasts";
import { useServices } from "../../../context/ServicesContext";
import { MAX_PHOTO_COUNT } from "../../../visits/limits";
import { attachPhotoCopy } from "./attachPhotoCopy";

/** Attaches picked and suggested photos. A source is pending, and holds a slot, until its copy is saved. */
export function usePhotoAttachment(municipalityCode, photoCount) {
  const { t } = useTranslation();
  const { haptics, photoLibrary, photoPicker } = useServices();
  const dispatch = useDispatch();
  const [pendingSources, setPendingSources] = useState([]);
  const [isPicking, setIsPicking] = useState(false);
  // Copies are made one at a time, because each decodes a full-size image.
  const queueRef = useRef(Promise.resolve());
  const freeSlotCount = Math.max(MAX_PHOTO_COUNT - photoCount - pendingSources.length, 0);

  async function attachSource(source) {
    try {
      if ((await dispatch(attachPhotoCopy(municipalityCode, source))) === "duplicate") {
        showToast(t("detail.photos.alreadyAttached"));
      }
    } catch {
      showErrorToast(t("detail.photos.addFailed"));
    } finally {
      setPendingSources((sources) => sources.filter((pendingSource) => pendingSource !== source));
    }
  }

  function enqueueSource(source) {
    setPendingSources((sources) => [...sources, source]);
    queueRef.current = queueRef.current.then(() => attachSource(source));
    return queueRef.current;
  }

  async function attachFromPicker() {
    setIsPicking(true);
    try {
      const pickedPhotos = await photoPicker.pickPhotos(freeSlotCount).finally(() => setIsPicking(false));
      await Promise.all(pickedPhotos.map(enqueueSource));
      await photoPicker.deleteTemporaryFiles(pickedPhotos);
    } catch {
      showErrorToast(t("detail.photos.addFailed"));
    }
  }

  function attachSuggestion({ assetId, creationTime }) {
    if (freeSlotCount === 0) {
      showToast(t("detail.photos.limit", { limit: MAX_PHOTO_COUNT }));
      return;
    }
    haptics.playSelection();
    enqueueSource({ uri: photoLibrary.getAssetUri(assetId), assetId, creationTime });
  }

  return { pendingSources, isPicking, freeSlotCount, attachFromPicker, attachSuggestion };
}
