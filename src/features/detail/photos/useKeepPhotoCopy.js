import { useDispatch } from "react-redux";
import { useServices } from "../../../context/ServicesContext";
import { useVisitPhotoSource } from "../../../context/useVisitPhotoSource";
import { getCopySource } from "../../../photos/copies/resolvePhotoSource";
import { unlinkPhotoAsset } from "../../../redux/photoActions";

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
