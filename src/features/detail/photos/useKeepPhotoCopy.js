import { useDispatch } from "react-redux";
import { useServices } from "../../../context/ServicesContext";
import { useVisitPhotoSource } from "../../../context/useVisitPhotoSource";
import { getCopySource } from "../../../photos/copies/resolvePhotoSource";
import { updateVisit } from "../../../redux/writeVisits";
import { getEditTimestamp, upsertPhotos } from "../../../visits/stampRecord";
import { findPhoto } from "../../../visits/visitRecord";

/** A photo with no asset id shows its copy, whatever the library holds. */
function unlinkPhotoAsset({ municipalityCode, photoId }) {
  return updateVisit(municipalityCode, (record, now) => {
    const updatedAt = getEditTimestamp(record, now);
    return upsertPhotos(record, [{ ...findPhoto(record, photoId), assetId: null, localAssetId: null, updatedAt }]);
  });
}

/** `canKeepCopy` is true for a photo whose asset is deleted and whose copy still exists. */
export function useKeepPhotoCopy(municipalityCode, photo) {
  const { photoFiles } = useServices();
  const dispatch = useDispatch();
  const { status } = useVisitPhotoSource(municipalityCode, photo);
  return {
    canKeepCopy: status === "deleted" && getCopySource(photoFiles, photo, status).uri !== null,
    keepCopy: () => dispatch(unlinkPhotoAsset({ municipalityCode, photoId: photo.id })),
  };
}
