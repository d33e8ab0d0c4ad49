import { number, object, ValidationError } from "yup";
import { indexRemoteVisits } from "../../visits/mergeRemoteRecords";
import { photoListSchema, visitListSchema } from "../../visits/visitSchema";
import { ImportError } from "./ImportError";
import { BACKUP_VERSION } from "./serializeBackup";

const backupSchema = object({
  version: number().required().oneOf([BACKUP_VERSION]),
  visits: visitListSchema.required(),
  photos: photoListSchema,
}).required();

/**
 * Validates the whole backup text, or throws an ImportError. Returns:
 * - visits: one complete record per municipality, with its photos;
 * - skippedCount: the visits with an unknown code, plus the photos that belong to no visit in the file;
 * - exportedAt: the export's date-time, or null.
 */
export function parseBackup(dataset, text) {
  const { visits, photos = [], exportedAt } = validateBackup(parseJson(text));

  const photosByCode = groupPhotosByCode(photos);
  const knownVisits = visits
    .filter((visit) => dataset.hasMunicipality(visit.municipalityCode))
    .map((visit) => ({ ...visit, photos: [...(photosByCode.get(visit.municipalityCode)?.values() ?? [])] }));
  const visitCodes = new Set(visits.map((visit) => visit.municipalityCode));
  const orphanedPhotos = photos.filter((photo) => !visitCodes.has(photo.municipalityCode));

  return {
    visits: [...indexRemoteVisits(knownVisits).values()],
    skippedCount: visits.length - knownVisits.length + orphanedPhotos.length,
    exportedAt: Number.isNaN(Date.parse(exportedAt)) ? null : exportedAt,
  };
}

function parseJson(text) {
  // trim also removes a byte order mark.
  const json = text.trim();
  if (json === "") {
    throw new ImportError("empty");
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new ImportError(json.startsWith("{") ? "invalidJson" : "notBackup");
  }
}

function validateBackup(backup) {
  // A newer format need not match this version's schema.
  if (Number.isInteger(backup?.version) && backup.version > BACKUP_VERSION) {
    throw new ImportError("newerVersion", { version: backup.version });
  }
  try {
    return backupSchema.validateSync(backup, { strict: true });
  } catch (error) {
    throw ValidationError.isError(error) ? convertValidationError(error, backup) : error;
  }
}

function convertValidationError({ type, path, params }, backup) {
  if (type !== "item") {
    return new ImportError("notBackup");
  }
  const isPhoto = path.startsWith("photos");
  return new ImportError(isPhoto ? "invalidPhoto" : "invalidVisit", {
    recordNumber: params.index + 1,
    recordCount: (isPhoto ? backup.photos : backup.visits).length,
    field: params.field ?? "municipalityCode",
  });
}

/** Returns a Map by municipality code of Maps by photo identity, in which a repeated photo appears once. */
function groupPhotosByCode(photos) {
  const photosByCode = new Map();
  for (const photo of photos) {
    const visitPhotos = photosByCode.get(photo.municipalityCode) ?? new Map();
    visitPhotos.set(photo.id ?? photo.assetId ?? photo.order, photo);
    photosByCode.set(photo.municipalityCode, visitPhotos);
  }
  return photosByCode;
}
