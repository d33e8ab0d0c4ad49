import { canReadLibrary } from "../../../photos/copies/canReadLibrary";
import { attachPhoto } from "../../../redux/photoActions";
import { selectVisitPhotos } from "../../../redux/visitSelectors";

export function isAssetAttached(photos, assetId) {
  return assetId !== null && photos.some((photo) => photo.assetId === assetId || photo.localAssetId === assetId);
}

/** Other devices search their library by this time, so the library's value takes precedence over the EXIF one. */
async function readCreationTime(photoLibrary, { assetId, creationTime }) {
  if (assetId === null || !canReadLibrary(await photoLibrary.getPermission())) {
    return creationTime;
  }
  return (await photoLibrary.getAssetCreationTime(assetId)) ?? creationTime;
}

/**
 * Saves a reduced copy of source, { uri, assetId, creationTime }, and then attaches it.
 * Resolves to "attached", "duplicate", or "rejected" if the visit is full or unmarked. Rejects if the copy fails.
 */
export function attachPhotoCopy(municipalityCode, source) {
  return async (dispatch, getState, { idGenerator, photoFiles, photoLibrary }) => {
    if (isAssetAttached(selectVisitPhotos(getState(), municipalityCode), source.assetId)) {
      return "duplicate";
    }
    const id = idGenerator.createId();
    const creationTime = await readCreationTime(photoLibrary, source).catch(() => source.creationTime);
    const thumbPath = await photoFiles.saveCopy(source.uri, id);

    if (dispatch(attachPhoto({ municipalityCode, photo: { id, assetId: source.assetId, thumbPath, creationTime } }))) {
      return "attached";
    }
    await photoFiles.deleteCopy(thumbPath);
    return "rejected";
  };
}
