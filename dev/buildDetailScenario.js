import { buildStoredEntries } from "./buildStoredEntries";
import { buildStoredPhotoIndex } from "./samplePhotos/buildStoredPhotoIndex";
import { buildVisit } from "./sampleVisits";

export const PATONES_CODE = "28107";

/** Twelve library assets taken on 17 October 2021, oldest first. */
export const PATONES_ASSETS = Array.from({ length: 12 }, (_, index) => ({
  id: `ph://patones-${index + 1}/L0/001`,
  creationTime: Date.UTC(2021, 9, 17, 10, index * 5),
  municipalityCode: PATONES_CODE,
}));

/** The first five of PATONES_ASSETS as attached photos, each with a copy. */
export const PATONES_PHOTOS = PATONES_ASSETS.slice(0, 5).map(({ id: assetId, creationTime }, index) => ({
  id: `patones-${index + 1}`,
  assetId,
  creationTime,
  thumbPath: `photos/patones-${index + 1}.jpg`,
}));

/**
 * Returns a scenario that opens Detail on a device whose photo library holds PATONES_ASSETS.
 *
 * - `visit`: fields of the visit, which is dated today by default, or null for an unvisited municipality.
 * - `cachedSummary`: its wikiCache entry. `conflictingDraft`: a typed note that could not be merged with the visit's.
 * - `hasIndex`: whether a photo scan has finished.
 * - `viewedPhotoId`: opens the viewer on that photo.
 * - Every other key holds the options of the stand-in with that name.
 */
export function buildDetailScenario({
  municipalityCode = PATONES_CODE,
  visit = {},
  cachedSummary,
  conflictingDraft,
  hasIndex = true,
  viewedPhotoId,
  photoLibrary,
  ...standIns
} = {}) {
  const entries = {
    ...buildStoredEntries({
      visits: visit ? [buildVisit({ municipalityCode, date: "2026-10-12", ...visit })] : [],
      noteConflicts: { drafts: conflictingDraft ? { [municipalityCode]: conflictingDraft } : {} },
      wikiCache: { entries: cachedSummary ? { [municipalityCode]: { municipalityCode, ...cachedSummary } } : {} },
    }),
    ...(hasIndex && buildStoredPhotoIndex(PATONES_ASSETS)),
  };
  const detailRoute = { name: "Detail", params: { municipalityCode } };
  const viewerRoute = { name: "PhotoViewer", params: { municipalityCode, photoId: viewedPhotoId } };
  return {
    standIns: {
      ...standIns,
      storage: { entries },
      photoLibrary: { permission: "granted", assets: PATONES_ASSETS, ...photoLibrary },
    },
    routes: viewedPhotoId ? [detailRoute, viewerRoute] : [detailRoute],
  };
}
