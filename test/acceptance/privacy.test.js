import { act, screen } from "@testing-library/react-native";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { buildVisit } from "../../dev/sampleVisits";
import { createScenarioServices } from "../../dev/scenarioSetup";
import { PROJECT_DIRECTORY } from "../../scripts/dataset/directories";
import { createWikipediaAdapter } from "../../src/services/createWikipediaAdapter";
import { longPressMunicipality } from "../helpers/mapGestures";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { showPlaceOnMap } from "../helpers/searchActions";

const MADRID_CODE = "28079";
const TOLEDO_CODE = "45168";
const STEP_DURATION_MS = 2000;

// The JavaScript transports, and each installed library's calls that download, upload or geocode.
const NETWORK_API_PATTERN =
  /\bfetch\(|fetchBaseQuery|XMLHttpRequest|WebSocket|EventSource|sendBeacon|\.prefetch\(|downloadFileAsync|\.upload\(|[gG]eocodeAsync|addressForCoordinate|UrlTile/;

// Each list of button names starts on the Map.
const FEATURE_FLOWS = [
  ["Layer", "I am here", "Close", "Layer"],
  ["Stats", /Timeline/],
  ["Share", "Share image"],
  ["Settings", /Export JSON/, /Export CSV/, /Run photo scan/, "Scan my photos"],
];

function listAppSourcePaths() {
  return ["app", "components", "src"]
    .flatMap((directory) =>
      readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true }).map((name) => `${directory}/${name}`),
    )
    .filter((sourcePath) => sourcePath.endsWith(".js") && !sourcePath.endsWith(".test.js"));
}

test("only the Wikipedia adapter uses a network API", () => {
  const networkSourcePaths = listAppSourcePaths().filter((sourcePath) =>
    NETWORK_API_PATTERN.test(readFileSync(path.join(PROJECT_DIRECTORY, sourcePath), "utf8")),
  );

  expect(networkSourcePaths).toEqual(["src/services/createWikipediaAdapter.js"]);
});

test("using each feature requests nothing but the summary of the opened municipality", async () => {
  globalThis.fetch = jest.fn(async () => ({ ok: false, status: 404 }));
  const standIns = createScenarioServices({ storedState: { visits: [buildVisit({ municipalityCode: MADRID_CODE })] } });
  const { services, user } = await renderApp({
    services: { ...standIns, wikipedia: createWikipediaAdapter(standIns) },
  });

  for (const buttonNames of FEATURE_FLOWS) {
    for (const name of buttonNames) {
      await user.press(screen.getByRole("button", { name }));
      await advanceTime(STEP_DURATION_MS);
    }
    await act(async () => services.links.receiveUrl("lindes://map"));
  }
  await showPlaceOnMap(user, "toledo");
  await longPressMunicipality(TOLEDO_CODE);
  await advanceTime(STEP_DURATION_MS);

  expect(fetch.mock.calls.map(([url]) => url)).toEqual(["https://es.wikipedia.org/api/rest_v1/page/summary/Toledo"]);
});
