import { createSampleImageUri } from "../samplePhotos/createSampleImageUri";

const getCopyPath = (photoId) => `photos/${photoId}.jpg`;

/**
 * In-memory photo copies. A thumbPath from stored state has a drawn image until it is deleted.
 *
 * - `missingPaths`: thumbPaths that have no file.
 * - `unreadableUris`: source URIs for which saveCopy rejects.
 * - `urisByPath`: the Map that holds the copies.
 */
export function createFakePhotoFiles({ missingPaths = [], unreadableUris = [], urisByPath = new Map() } = {}) {
  missingPaths.forEach((thumbPath) => urisByPath.set(thumbPath, null));
  let hasStoredCopies = true;

  const photoFiles = {
    async saveCopy(sourceUri, photoId) {
      if (unreadableUris.includes(sourceUri)) {
        throw new Error(`Cannot read the source image of photoId ${photoId}`);
      }
      const thumbPath = getCopyPath(photoId);
      urisByPath.set(thumbPath, sourceUri);
      return thumbPath;
    },

    findCopyPath: (photoId) => (urisByPath.get(getCopyPath(photoId)) ? getCopyPath(photoId) : null),

    findCopyUri(thumbPath) {
      if (urisByPath.has(thumbPath)) {
        return urisByPath.get(thumbPath);
      }
      return hasStoredCopies ? createSampleImageUri(thumbPath) : null;
    },

    async deleteCopy(thumbPath) {
      urisByPath.set(thumbPath, null);
    },

    async deleteAllCopies() {
      urisByPath.clear();
      hasStoredCopies = false;
    },

    async clearImageCache() {
      photoFiles.isImageCacheCleared = true;
    },

    // State for tests.
    isImageCacheCleared: false,
    getSavedPaths: () => [...urisByPath.keys()].filter((thumbPath) => urisByPath.get(thumbPath)),
  };
  return photoFiles;
}
