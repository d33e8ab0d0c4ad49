import { parseISO } from "date-fns/parseISO";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

/** Returns the EXIF capture time in epoch milliseconds, or null. Without an offset it uses the device's time zone. */
function parseCaptureTime(exif) {
  if (typeof exif?.DateTimeOriginal !== "string") {
    return null;
  }
  const [date, time] = exif.DateTimeOriginal.split(" ");
  const fraction = exif.SubsecTimeOriginal ?? "0";
  const offset = exif.OffsetTimeOriginal ?? "";
  return parseISO(`${date.replaceAll(":", "-")}T${time}.${fraction}${offset}`).getTime() || null;
}

export function createPhotoPickerAdapter() {
  return {
    /**
     * Presents the system picker, which needs no permission. Resolves to [{ uri, assetId, creationTime }], empty on
     * cancel. Each uri is a temporary file; assetId and creationTime can be null.
     */
    async pickPhotos(selectionLimit) {
      // The native picker treats 0 as unlimited.
      if (selectionLimit < 1) {
        throw new RangeError(`selectionLimit must be at least 1, received ${selectionLimit}`);
      }
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
        exif: true,
      });
      return (assets ?? []).map(({ uri, assetId, exif }) => ({
        uri,
        // The picker returns a bare local identifier; expo-media-library and expo-image need the scheme.
        assetId: assetId ? `ph://${assetId}` : null,
        creationTime: parseCaptureTime(exif),
      }));
    },

    /** Deletes the full-size temporary files of a pickPhotos result. */
    async deleteTemporaryFiles(pickedPhotos) {
      const files = pickedPhotos.map(({ uri }) => new File(uri));
      files.filter((file) => file.exists).forEach((file) => file.delete());
    },
  };
}
