import { buildCollectorVisits } from "../sampleVisits";

/** Opens Share with a collector's visits, and presses the button whose text has the key `buttonKey`. */
function buildShareScenario({ provinceCode, viewCapture, buttonKey } = {}) {
  return {
    storedState: ({ dataset }) => ({ visits: buildCollectorVisits(dataset) }),
    standIns: { viewCapture },
    routes: [{ name: "Share", params: { provinceCode } }],
    play: buttonKey && (async ({ screen, user, t }) => user.click(await screen.findByLabelText(t(buttonKey)))),
  };
}

export const shareScenarios = {
  "share-empty": { routes: [{ name: "Share" }] },
  "share-country": buildShareScenario(),
  "share-province": buildShareScenario({ provinceCode: "28" }),
  "share-completed-province": buildShareScenario({ provinceCode: "39" }),
  "share-light": buildShareScenario({ buttonKey: "share.light" }),
  "share-dark": buildShareScenario({ buttonKey: "share.dark" }),
  "share-rendering": buildShareScenario({ viewCapture: { isPending: true }, buttonKey: "share.shareImage" }),
  "share-failed": buildShareScenario({ viewCapture: { failureCount: 1 }, buttonKey: "share.shareImage" }),
};
