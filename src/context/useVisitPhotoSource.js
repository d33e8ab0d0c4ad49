import { useCallback, useMemo } from "react";
import { useDispatch } from "react-redux";
import { getCopySource, resolvePhotoSource } from "../photos/copies/resolvePhotoSource";
import { setLocalPhotoFields } from "../redux/photoActions";
import { useServices } from "./ServicesContext";
import { useFocusedQuery } from "./useFocusedQuery";

/** Returns the { uri, status } of an attached photo; resolvePhotoSource.js lists the statuses. */
export function useVisitPhotoSource(municipalityCode, photo) {
  const services = useServices();
  const dispatch = useDispatch();
  const copySource = useMemo(() => getCopySource(services.photoFiles, photo, "loading"), [services, photo]);

  const loadResolution = useCallback(async () => {
    // A visit that sync or a backup brings back after damage to the stored data has no thumbPath, but its copy remains.
    const thumbPath = photo.thumbPath ?? services.photoFiles.findCopyPath(photo.id);
    const { localAssetId, ...source } = await resolvePhotoSource(services, { ...photo, thumbPath });
    if (thumbPath !== photo.thumbPath) {
      dispatch(setLocalPhotoFields({ municipalityCode, photoId: photo.id, thumbPath }));
    }
    if (localAssetId && localAssetId !== (photo.localAssetId ?? photo.assetId)) {
      dispatch(setLocalPhotoFields({ municipalityCode, photoId: photo.id, localAssetId }));
    }
    return { photoId: photo.id, source };
  }, [services, dispatch, municipalityCode, photo]);
  const resolution = useFocusedQuery(loadResolution);

  // A recycled list row receives another photo while it still holds the previous resolution.
  return resolution?.photoId === photo.id ? resolution.source : copySource;
}
