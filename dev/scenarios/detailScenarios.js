import { MAX_NOTE_LENGTH } from "../../src/visits/limits";
import { buildDetailScenario, PATONES_PHOTOS } from "../buildDetailScenario";
import { buildSampleSummary } from "../buildSampleSummary";

const TERRITORY_CODE = "54001";
const GARGANTILLA_CODE = "28063";
const TOLEDO_CODE = "45168";
const TORRELAGUNA_CODE = "28151";

// A bottom bar can cover the rest of the window.
const MAX_VISIBLE_HEIGHT_RATIO = 0.85;

const NOTE = "Slate houses, and lunch by the old washhouse.";
const LONG_NOTE = "We left the car below and took the path up the ravine, past the threshing floors. "
  .repeat(30)
  .slice(0, MAX_NOTE_LENGTH - 33);

const [firstPhoto, secondPhoto, thirdPhoto] = PATONES_PHOTOS;
const TWO_PHOTO_VISIT = { date: "2021-10-17", note: NOTE, photos: [firstPhoto, secondPhoto] };
const FIVE_PHOTO_VISIT = { ...TWO_PHOTO_VISIT, photos: PATONES_PHOTOS };
const DELETED_PHOTO = { ...secondPhoto, assetId: "ph://deleted/L0/001", creationTime: Date.UTC(2021, 9, 17, 15) };
const REMOTE_PHOTO = { ...DELETED_PHOTO, thumbPath: null };

const CACHED_SUMMARY = {
  ...buildSampleSummary("Toledo"),
  fetchedAt: "2026-09-20T16:00:00.000Z",
};

function buildWikipediaScenario(response, cachedSummary) {
  return buildDetailScenario({ municipalityCode: TOLEDO_CODE, visit: null, cachedSummary, wikipedia: { response } });
}

function buildUnavailablePhotoScenario(photo, options) {
  return buildDetailScenario({ visit: { ...TWO_PHOTO_VISIT, photos: [firstPhoto, photo, thirdPhoto] }, ...options });
}

/** Scrolls to the text of `textKey` in a window where it is below MAX_VISIBLE_HEIGHT_RATIO. */
function withTextInView(textKey, scenario) {
  return {
    ...scenario,
    async play({ screen, t }) {
      const element = await screen.findByText(t(textKey));
      if (element.getBoundingClientRect().bottom > window.innerHeight * MAX_VISIBLE_HEIGHT_RATIO) {
        element.scrollIntoView({ block: "center" });
      }
    },
  };
}

// Unlike user.click, element.click leaves no keyboard focus ring in the screenshot.
async function openDatePicker({ screen, t }) {
  const dateLabel = await screen.findByText(t("detail.date.label"));
  dateLabel.click();
}

export const detailScenarios = {
  "detail-new-visit": buildDetailScenario({ hasIndex: false, photoLibrary: { permission: "undetermined" } }),
  "detail-unvisited": buildDetailScenario({ municipalityCode: TORRELAGUNA_CODE, visit: null }),
  "detail-long-name": buildDetailScenario({ municipalityCode: GARGANTILLA_CODE, visit: { date: "1998" } }),
  "detail-territory": buildDetailScenario({ municipalityCode: TERRITORY_CODE }),

  "detail-unknown-date": buildDetailScenario({ visit: { ...TWO_PHOTO_VISIT, date: null } }),
  "detail-date-picker": { ...buildDetailScenario({ visit: { date: "2026-10-03" } }), play: openDatePicker },
  "detail-partial-date-picker": { ...buildDetailScenario({ visit: { date: "1998-08" } }), play: openDatePicker },
  "detail-note-near-limit": {
    ...buildDetailScenario({ visit: { note: LONG_NOTE } }),
    async play({ screen, user, t }) {
      await user.click(await screen.findByLabelText(t("detail.note.label")));
      const counter = await screen.findByText(/\/ 2.?000$/);
      counter.scrollIntoView({ block: "center" });
    },
  },
  "detail-note-conflict": withTextInView(
    "detail.note.conflict.draft.keep",
    buildDetailScenario({ visit: { note: LONG_NOTE }, conflictingDraft: NOTE }),
  ),
  "detail-unmark-dialog": {
    ...buildDetailScenario({ visit: TWO_PHOTO_VISIT }),
    async play({ screen, t }) {
      const unmarkButton = await screen.findByRole("button", { name: t("detail.unmark.action") });
      await screen.findByText(t("detail.wikipedia.readArticle"));
      unmarkButton.scrollIntoView();
      unmarkButton.click();
    },
  },

  "detail-five-photos": withTextInView("detail.photos.title", buildDetailScenario({ visit: FIVE_PHOTO_VISIT })),
  "detail-missing-photo": withTextInView("detail.photos.deleted.label", buildUnavailablePhotoScenario(DELETED_PHOTO)),
  "detail-photo-not-on-device": withTextInView(
    "detail.photos.notOnDevice.label",
    buildUnavailablePhotoScenario(REMOTE_PHOTO),
  ),
  "detail-photo-removed": {
    ...buildUnavailablePhotoScenario(DELETED_PHOTO),
    async play({ screen, user, t }) {
      await user.click(await screen.findByText(t("detail.photos.remove")));
    },
  },
  "detail-photo-viewer": buildDetailScenario({ visit: FIVE_PHOTO_VISIT, viewedPhotoId: secondPhoto.id }),
  "detail-photo-viewer-missing": buildUnavailablePhotoScenario(DELETED_PHOTO, { viewedPhotoId: DELETED_PHOTO.id }),

  "detail-suggestions": withTextInView(
    "detail.suggestions.titleWithHint",
    buildDetailScenario({ visit: TWO_PHOTO_VISIT }),
  ),
  "detail-suggestions-none": withTextInView(
    "detail.suggestions.none",
    buildDetailScenario({ municipalityCode: TORRELAGUNA_CODE }),
  ),
  "detail-suggestions-denied": withTextInView(
    "detail.suggestions.denied",
    buildDetailScenario({ visit: TWO_PHOTO_VISIT, photoLibrary: { permission: "denied" } }),
  ),

  "detail-wikipedia-loading": buildWikipediaScenario("pending"),
  "detail-wikipedia-with-image": withTextInView("detail.wikipedia.license", buildWikipediaScenario("article")),
  "detail-wikipedia-without-image": buildWikipediaScenario("articleWithoutImage"),
  "detail-wikipedia-offline": withTextInView("common.retry", buildWikipediaScenario("offline")),
  "detail-wikipedia-offline-cached": withTextInView("common.retry", buildWikipediaScenario("offline", CACHED_SUMMARY)),
  "detail-wikipedia-no-article": buildWikipediaScenario("noArticle"),
};
