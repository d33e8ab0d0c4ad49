import { canReadLibrary } from "../../../photos/canReadLibrary";
import { attachPhoto } from "../../../redux/photoActions";
import { selectVisitPhotos } from "../../../redux/visitSelectors";

export function isAssetAttached(photos, assetId) {
  return assetId !== null && photos.some((photo) => photo.assetId === assetId || photo.localAssetId === assetId);
}

/** Returns the { assetId, creationTime } to store, corrected from the library where the permission allows it. */
async function verifyReference(photoLibrary, { assetId, creationTime }) {
  const permission = await photoLibrary.getPermission();
  if (assetId === null || !canReadLibrary(permission)) {
    return { assetId, creationTime };
  }
  // The picker also offers assets that full access does not cover, such as hidden ones. Their id would read as deleted.
  if (permission === "granted" && !(await photoLibrary.hasAsset(assetId))) {
    return { assetId: null, creationTime };
  }
  // Other devices search their library by this time, so the library's value takes precedence over the EXIF one.
  return { assetId, creationTime: (await photoLibrary.getAssetCreationTime(assetId)) ?? creationTime };
}

/**
 * Saves a reduced copy of the image at `uri`, and then attaches it. `reference` is { assetId, creationTime }.
 * Resolves to "attached", "duplicate", or "rejected" if the visit is full or unmarked. Rejects if the copy fails.
 */
export function attachPhotoCopy(municipalityCode, { uri, ...reference }) {
  return async (dispatch, getState, { idGenerator, photoFiles, photoLibrary }) => {
    if (isAssetAttached(selectVisitPhotos(getState(), municipalityCode), reference.assetId)) {
      return "duplicate";
    }
    const id = idGenerator.createId();
    const verifiedReference = await verifyReference(photoLibrary, reference).catch(() => reference);
    const thumbPath = await photoFiles.saveCopy(uri, id);

    if (dispatch(attachPhoto({ municipalityCode, photo: { id, thumbPath, ...verifiedReference } }))) {
      return "attached";
    }
    await photoFiles.deleteCopy(thumbPath);
    return "rejected";
  };
}
