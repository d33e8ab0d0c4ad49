import { canReadLibrary } from "../canReadLibrary";

/**
 * A photo source is { uri, status }. uri is null unless status is "ready". The other statuses are:
 * - "loading": the library check is pending.
 * - "deleted": the asset was in this device's library, and no longer is.
 * - "notOnDevice": the photo comes from another device or a backup, and this library has no match.
 * - "noAccess": there is no copy, and the permission does not allow finding the asset.
 */

/** Returns the source that is known without the library: the reduced copy if it exists, else fallbackStatus. */
export function getCopySource(photoFiles, { thumbPath }, fallbackStatus) {
  const uri = thumbPath ? photoFiles.findCopyUri(thumbPath) : null;
  return { uri, status: uri ? "ready" : fallbackStatus };
}

/** Asset ids differ between devices and change when a device is restored, so the capture time is the fallback. */
async function findLocalAssetId(photoLibrary, { assetId, localAssetId, creationTime }) {
  for (const candidateId of [localAssetId, assetId]) {
    if (candidateId && (await photoLibrary.hasAsset(candidateId))) {
      return candidateId;
    }
  }
  return creationTime ? photoLibrary.findAssetIdByCreationTime(creationTime) : null;
}

async function resolveWithLibrary({ photoFiles, photoLibrary }, photo) {
  const permission = await photoLibrary.getPermission();
  const localAssetId = canReadLibrary(permission) ? await findLocalAssetId(photoLibrary, photo) : null;
  const copySource = getCopySource(photoFiles, photo, "noAccess");

  if (localAssetId) {
    return { uri: copySource.uri ?? photoLibrary.getAssetUri(localAssetId), status: "ready", localAssetId };
  }
  // Without full access a deleted asset is indistinguishable from one that the app may not read.
  if (permission !== "granted" || (copySource.uri && !photo.assetId)) {
    return copySource;
  }
  // With no asset id, another device still shows its copy, which Remove on this device would delete.
  const isDeleted = Boolean(photo.thumbPath || (photo.assetId && photo.localAssetId));
  return { uri: null, status: isDeleted ? "deleted" : "notOnDevice" };
}

/** Resolves to the photo's source, with localAssetId if this device's library holds it. Never prompts or rejects. */
export async function resolvePhotoSource(services, photo) {
  try {
    return await resolveWithLibrary(services, photo);
  } catch {
    // A library failure is no evidence of deletion.
    return getCopySource(services.photoFiles, photo, "noAccess");
  }
}
