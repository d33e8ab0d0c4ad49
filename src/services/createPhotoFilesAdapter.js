import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const COPY_DIRECTORY_NAME = "photos";
// expo-image-picker and expo-image-manipulator write to these cache subdirectories. An interrupted attachment leaves
// its full-size image there.
const TEMPORARY_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];
// A backup file can hold any text as a photo id, and a path must stay inside the directory of copies.
const PHOTO_ID_PATTERN = /^[\w-]+$/;
const MAX_COPY_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

/** Writes a reduced JPEG of sourceUri to the cache directory and returns its URI. Never enlarges. */
async function renderReducedJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let originalImage;
  let reducedImage;
  try {
    originalImage = await context.renderAsync();
    const longEdge = originalImage.width >= originalImage.height ? "width" : "height";
    context.resize({ [longEdge]: Math.min(originalImage[longEdge], MAX_COPY_EDGE_PIXELS) });
    reducedImage = await context.renderAsync();
    const { uri } = await reducedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // Each shared object retains a decoded bitmap until it is released or garbage collected.
    [context, originalImage, reducedImage].forEach((sharedObject) => sharedObject?.release());
  }
}

function getCopyPath(photoId) {
  return `${COPY_DIRECTORY_NAME}/${photoId}.jpg`;
}

function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** Every thumbPath is relative to the document directory, whose absolute path changes between app updates. */
export function createPhotoFilesAdapter() {
  return {
    /** Saves a reduced copy of sourceUri (file:// or ph://) and resolves to its thumbPath. */
    async saveCopy(sourceUri, photoId) {
      const reducedFile = new File(await renderReducedJpeg(sourceUri));
      const thumbPath = getCopyPath(photoId);
      new Directory(Paths.document, COPY_DIRECTORY_NAME).create({ idempotent: true });
      await reducedFile.move(new File(Paths.document, thumbPath));
      return thumbPath;
    },

    /** Returns the thumbPath that saveCopy gave to photoId, or null if that file does not exist. */
    findCopyPath(photoId) {
      const thumbPath = getCopyPath(photoId);
      return PHOTO_ID_PATTERN.test(photoId) && new File(Paths.document, thumbPath).exists ? thumbPath : null;
    },

    /** Returns the absolute URI of the copy, or null if the file does not exist. */
    findCopyUri(thumbPath) {
      const file = new File(Paths.document, thumbPath);
      return file.exists ? file.uri : null;
    },

    async deleteCopy(thumbPath) {
      deleteIfExists(new File(Paths.document, thumbPath));
    },

    async deleteAllCopies() {
      deleteIfExists(new Directory(Paths.document, COPY_DIRECTORY_NAME));
    },

    async clearImageCache() {
      TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
