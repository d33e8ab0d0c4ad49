import { loadDevDataset } from "../loadDevDataset";
import { buildSampleAssets } from "../samplePhotos/buildSampleAssets";
import { buildVisit } from "../sampleVisits";

const routes = [{ name: "PhotoScan" }];
const PAUSED_LIBRARY = { photoLibrary: { pauseAfterLocationCount: 1400 } };
const LIMITED_ASSET_IDS = buildSampleAssets(loadDevDataset())
  .slice(0, 176)
  .map(({ id }) => id);

const storedState = () => ({
  visits: [
    buildVisit({ municipalityCode: "28079", date: "2019" }),
    buildVisit({ municipalityCode: "45168", date: "2026-09-20" }),
    buildVisit({ municipalityCode: "40194", date: null }),
  ],
});

function buildVisitsOfLibrary(dataset, date) {
  const codes = new Set(buildSampleAssets(dataset).flatMap(({ municipalityCode }) => municipalityCode ?? []));
  return [...codes].map((municipalityCode) => buildVisit({ municipalityCode, date }));
}

async function startScan({ screen, user, t }) {
  await user.click(await screen.findByRole("button", { name: t("photoScan.introduction.start") }));
}

async function scanUntilPaused(context) {
  await startScan(context);
  await context.screen.findByText(/^1,?400 /);
}

async function scanUntilReview(context) {
  await startScan(context);
  await context.screen.findAllByRole("checkbox");
}

export const photoScanScenarios = {
  "scan-introduction": { routes },
  "scan-denied": { routes, standIns: { photoLibrary: { requestResult: "denied" } }, play: startScan },
  "scan-limited": {
    routes,
    storedState,
    standIns: { photoLibrary: { requestResult: "limited", limitedAssetIds: LIMITED_ASSET_IDS } },
    play: scanUntilReview,
  },
  "scan-running": { routes, standIns: PAUSED_LIBRARY, play: scanUntilPaused },
  "scan-cancelled": {
    routes,
    standIns: PAUSED_LIBRARY,
    async play(context) {
      const { screen, user, t, services } = context;
      await scanUntilPaused(context);
      await user.click(screen.getByRole("button", { name: t("common.cancel") }));
      services.photoLibrary.resume();
    },
  },
  "scan-failed": { routes, standIns: { photoLibrary: { listFailureCount: 1 } }, play: startScan },
  "scan-nothing-new": {
    routes,
    storedState: ({ dataset }) => ({ visits: buildVisitsOfLibrary(dataset, "2019") }),
    async play(context) {
      await startScan(context);
      await context.screen.findByText(context.t("photoScan.nothingNew.title"));
    },
  },
  "scan-review": { routes, storedState, play: scanUntilReview },
  "scan-review-earlier-dates": {
    routes,
    storedState: ({ dataset }) => ({ visits: buildVisitsOfLibrary(dataset, "2022-08-18").slice(2) }),
    play: scanUntilReview,
  },
  "scan-imported": {
    routes,
    storedState,
    async play(context) {
      await scanUntilReview(context);
      await context.user.click(context.screen.getByRole("button", { name: /^Import/ }));
    },
  },
};
