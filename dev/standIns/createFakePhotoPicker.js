import { createSampleImageUri } from "../samplePhotos/createSampleImageUri";

/**
 * A picker with no interface. By default each call returns one new drawn photo with a null asset id.
 *
 * - `photos`: `[{ assetId?, creationTime?, uri? }]` that the user selects; an empty array cancels.
 * - `isFailing`: pickPhotos rejects, as when an original cannot be downloaded from iCloud.
 */
export function createFakePhotoPicker({ photos = [{}], isFailing = false } = {}) {
  const selectionLimits = [];
  const temporaryUris = new Set();

  return {
    async pickPhotos(selectionLimit) {
      selectionLimits.push(selectionLimit);
      if (isFailing) {
        throw new Error("Failed to read picked image");
      }
      const pickedPhotos = photos.slice(0, selectionLimit).map((photo, index) => ({
        uri: createSampleImageUri(photo.assetId ?? `picked-${selectionLimits.length}-${index}`),
        assetId: null,
        creationTime: null,
        ...photo,
      }));
      pickedPhotos.forEach(({ uri }) => temporaryUris.add(uri));
      return pickedPhotos;
    },

    async deleteTemporaryFiles(pickedPhotos) {
      pickedPhotos.forEach(({ uri }) => temporaryUris.delete(uri));
    },

    // State for tests.
    selectionLimits,
    temporaryUris,
  };
}
