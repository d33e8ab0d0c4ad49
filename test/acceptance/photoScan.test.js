import { act, screen } from "@testing-library/react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { LOCATION_BATCH_SIZE } from "../../src/photos/scanPhotoLibrary";
import { buildAssetIn, buildRouteAssets, CUENCA_CODE, TOLEDO_CODE } from "../helpers/photoAssets";
import { readStoredVisits } from "../helpers/readStoredVisits";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { getCandidate, pressScanButton, renderScannedApp, SCAN_DURATION_MS, SCAN_ROUTES } from "../helpers/scanActions";

const ASSETS = [
  buildAssetIn(CUENCA_CODE, "2021-04-05T10:00Z"),
  buildAssetIn(TOLEDO_CODE, "2024-06-01T10:00Z"),
  buildAssetIn(TOLEDO_CODE, "2023-03-11T10:00Z"),
];

test("acceptance check 8: a scan and an import create visits from photos, with the earliest dates", async () => {
  const app = await renderScannedApp(ASSETS);

  await pressScanButton(app.user, "Import 2 visits");

  expect(screen.getByRole("heading", { name: "2 visits added" })).toBeOnTheScreen();
  expect(await readStoredVisits(app)).toMatchObject([
    { municipalityCode: CUENCA_CODE, source: "photos", date: "2021-04-05" },
    { municipalityCode: TOLEDO_CODE, source: "photos", date: "2023-03-11" },
  ]);
});

describe("with the network APIs replaced", () => {
  const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];
  const descriptors = Object.getOwnPropertyDescriptors(globalThis);
  const sendRequest = jest.fn();

  function defineGlobals(getDescriptor) {
    NETWORK_GLOBALS.forEach((name) => Object.defineProperty(globalThis, name, getDescriptor(name)));
  }

  beforeEach(() => defineGlobals(() => ({ value: sendRequest, configurable: true })));
  afterEach(() => defineGlobals((name) => descriptors[name] ?? { value: undefined }));

  test("a scan and its import make no network request", async () => {
    const { user } = await renderScannedApp(ASSETS);

    await pressScanButton(user, "Import 2 visits");

    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe("permission", () => {
  const LIMITED_ACCESS = { requestResult: "limited", limitedAssetIds: [ASSETS[0].id] };

  test("is not requested before the explanation has been read", async () => {
    const { services } = await renderApp({ routes: SCAN_ROUTES });

    expect(screen.getByText("Runs on this device only")).toBeOnTheScreen();
    expect(await services.photoLibrary.getPermission()).toBe("undetermined");
  });

  test("a denial links to Settings", async () => {
    const { user, services } = await renderScannedApp(ASSETS, { requestResult: "denied" });

    await pressScanButton(user, "Open Settings");

    expect(services.links.openedUrls).toEqual(["app-settings:"]);
  });

  test("the scan is offered again after access is granted in Settings", async () => {
    const { services } = await renderScannedApp(ASSETS, { requestResult: "denied" });

    services.photoLibrary.setPermission("granted");
    await act(async () => services.appLifecycle.setState("active"));

    expect(screen.getByRole("button", { name: "Scan my photos" })).toBeOnTheScreen();
  });

  test("limited access scans only the allowed photos and says so", async () => {
    await renderScannedApp(ASSETS, LIMITED_ACCESS);

    expect(screen.getAllByRole("checkbox")).toHaveLength(1);
    expect(screen.getByText("Only the photos you allowed are scanned")).toBeOnTheScreen();
  });

  test("returning from Settings with full access scans the other photos", async () => {
    const { user, services } = await renderScannedApp(ASSETS, LIMITED_ACCESS);
    await pressScanButton(user, "Open Settings");

    services.photoLibrary.setPermission("granted");
    await act(async () => services.appLifecycle.setState("active"));
    await advanceTime(SCAN_DURATION_MS);

    expect(getCandidate(/^Toledo/)).toBeChecked();
  });

  test("a library change after a cancelled limited picker and an import leaves Undo available", async () => {
    const { user, services } = await renderScannedApp(ASSETS, LIMITED_ACCESS);
    jest.spyOn(services.photoLibrary, "presentLimitedPicker").mockResolvedValue();
    await pressScanButton(user, "Choose more photos");
    await pressScanButton(user, "Import 1 visit");

    await act(async () => services.photoLibrary.deleteAsset(ASSETS[1].id));
    await advanceTime(SCAN_DURATION_MS);

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  test("choosing more photos scans them and keeps the choices made so far", async () => {
    const { user } = await renderScannedApp(ASSETS, LIMITED_ACCESS);
    await user.press(getCandidate(/^Cuenca/));

    await pressScanButton(user, "Choose more photos");

    expect(getCandidate(/^Toledo/)).toBeChecked();
    expect(getCandidate(/^Cuenca/)).not.toBeChecked();
  });
});

describe("a running scan", () => {
  function renderPausedScan() {
    return renderScannedApp(buildRouteAssets({ assetCount: 400, stepKm: 0 }), { pauseAfterLocationCount: 100 });
  }

  async function finishBatch({ photoLibrary }) {
    photoLibrary.resume();
    await advanceTime(SCAN_DURATION_MS);
  }

  test("shows the processed and the total count", async () => {
    await renderPausedScan();

    expect(screen.getByText("100 of 400 photos")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "Scan progress" })).toHaveAccessibilityValue({ now: 25 });
  });

  test("can be cancelled and continued", async () => {
    const { user, services } = await renderPausedScan();
    await pressScanButton(user, "Cancel");
    await finishBatch(services);

    await pressScanButton(user, "Continue scan");

    expect(getCandidate(/400 photos$/)).toBeChecked();
    expect(services.photoLibrary.locationRequestIds).toHaveLength(400);
  });

  test("stops when its screen is left", async () => {
    const { services } = await renderPausedScan();

    await act(async () => services.links.receiveUrl("lindes://map"));
    await finishBatch(services);

    expect(services.photoLibrary.locationRequestIds).toHaveLength(100 + LOCATION_BATCH_SIZE);
  });
});

test("a failed scan can be retried", async () => {
  const { user } = await renderScannedApp(ASSETS, { listFailureCount: 1 });

  await pressScanButton(user, "Retry");

  expect(screen.getByRole("heading", { name: "2 new municipalities" })).toBeOnTheScreen();
});

test("one failing asset does not end a scan", async () => {
  await renderScannedApp([{ ...ASSETS[0], isUnreadable: true }, ASSETS[1]]);

  expect(getCandidate(/^Toledo/)).toBeChecked();
  expect(screen.getByText(/^1 photo couldn’t be read/)).toBeOnTheScreen();
});

test("a scan of visited municipalities reports nothing new", async () => {
  await renderScannedApp([ASSETS[0]], { visits: [buildVisit({ municipalityCode: CUENCA_CODE, date: "2021" })] });

  expect(screen.getByRole("heading", { name: "No new municipalities" })).toBeOnTheScreen();
});

test("Done returns to Settings, which shows the time of the scan", async () => {
  const standIns = { photoLibrary: { assets: [] } };
  const { user } = await renderApp({ routes: [{ name: "Settings" }, ...SCAN_ROUTES], standIns });
  await pressScanButton(user);

  await pressScanButton(user, "Done");

  expect(screen.getByText(/^Last scan: 1[123] Oct 2026/)).toBeOnTheScreen();
});

test("a scan started from Detail returns there with suggestions", async () => {
  const { user } = await renderApp({
    storedState: { visits: [buildVisit({ municipalityCode: TOLEDO_CODE, date: "2020" })] },
    standIns: { photoLibrary: { assets: ASSETS.slice(1) } },
    routes: [{ name: "Detail", params: { municipalityCode: TOLEDO_CODE } }],
  });
  await pressScanButton(user, /^Look for photos/);
  await pressScanButton(user);

  await pressScanButton(user, "Done");

  expect(await screen.findAllByRole("button", { name: /^Add suggested photo/ })).toHaveLength(2);
});
