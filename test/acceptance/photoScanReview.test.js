import { screen } from "@testing-library/react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { setDeviceTimeZone } from "../helpers/deviceTimeZone";
import { buildAssetIn, buildRouteAssets, CUENCA_CODE, TOLEDO_CODE } from "../helpers/photoAssets";
import { readStoredVisits } from "../helpers/readStoredVisits";
import { renderApp } from "../helpers/renderApp";
import { getCandidate, pressScanButton, relaunchAndScan, renderScannedApp } from "../helpers/scanActions";
import { deleteAllDataInSettings } from "../helpers/settingsActions";
import { unmarkInDetail } from "../helpers/unmarkInDetail";

const LA_OROTAVA_CODE = "38026";
const TOLEDO_ASSET = buildAssetIn(TOLEDO_CODE, "2023-03-11T10:00Z");
const CUENCA_ASSET = buildAssetIn(CUENCA_CODE, "2012-04-05T10:00Z");
const FLIGHT_ASSETS = buildRouteAssets({ assetCount: 5, stepKm: 13 });

describe("photo metadata", () => {
  test("a location that is absent, has null fields, is NaN or is 0,0 is skipped and counted", async () => {
    const locations = [undefined, ...[null, NaN, 0].map((value) => ({ latitude: value, longitude: value }))];
    const skippedAssets = locations.map((location, index) => ({ ...CUENCA_ASSET, id: `ph://${index}`, location }));

    await renderScannedApp([...skippedAssets, TOLEDO_ASSET]);

    expect(screen.getAllByRole("checkbox")).toHaveLength(1);
    expect(screen.getByText("4 photos have no location and were skipped.")).toBeOnTheScreen();
  });

  test("a creation time that is null, zero or in the future counts as a photo, never as the earliest date", async () => {
    const times = [null, 0, Date.UTC(2099, 0, 1)];
    const undatedAssets = times.map((creationTime, index) => ({ ...TOLEDO_ASSET, id: `ph://${index}`, creationTime }));

    await renderScannedApp([...undatedAssets, TOLEDO_ASSET]);

    expect(getCandidate("Toledo, 11 Mar 2023, 4 photos")).toBeChecked();
  });

  test("a municipality whose only photo is in the future is imported with no date", async () => {
    const app = await renderScannedApp([buildAssetIn(TOLEDO_CODE, "2099-01-01T10:00Z")]);

    await pressScanButton(app.user, "Import 1 visit");

    expect(await readStoredVisits(app)).toMatchObject([{ date: null }]);
  });

  test.each(["Europe/Madrid", "America/Mexico_City", "Asia/Tokyo"])(
    "dates are in the municipality's time zone on a device in %s",
    async (timeZone) => {
      setDeviceTimeZone(timeZone);

      await renderScannedApp([TOLEDO_CODE, LA_OROTAVA_CODE].map((code) => buildAssetIn(code, "2024-08-31T22:30Z")));

      expect(getCandidate(/^Toledo, 1 Sep 2024/)).toBeOnTheScreen();
      expect(getCandidate(/Orotava.*, 31 Aug 2024/)).toBeOnTheScreen();
    },
  );

  test("five photos one minute and 13 km apart are flagged as a flight and unchecked", async () => {
    await renderScannedApp(FLIGHT_ASSETS);

    expect(screen.getAllByRole("checkbox", { name: /Probably taken from a plane$/, checked: false })).toHaveLength(5);
    expect(screen.getByRole("button", { name: "Import visits" })).toBeDisabled();
  });

  test("an old photo added after the last scan is found by the next scan", async () => {
    const app = await renderScannedApp([TOLEDO_ASSET]);
    app.services.photoLibrary.addAsset(CUENCA_ASSET);

    await relaunchAndScan(app);

    expect(getCandidate("Cuenca, 5 Apr 2012, 1 photo")).toBeChecked();
  });
});

describe("a municipality that the user unmarked", () => {
  async function renderUnmarkedApp() {
    const app = await renderApp({
      storedState: { visits: [buildVisit({ municipalityCode: TOLEDO_CODE })] },
      standIns: { photoLibrary: { assets: [TOLEDO_ASSET] } },
      routes: [{ name: "Detail", params: { municipalityCode: TOLEDO_CODE } }],
    });
    await unmarkInDetail(app.user);
    return app;
  }

  test("is listed unchecked", async () => {
    await relaunchAndScan(await renderUnmarkedApp());

    expect(getCandidate(/^Toledo.*You unmarked this one$/)).not.toBeChecked();
  });

  test("is checked after Delete all data", async () => {
    const { services, unmount } = await renderUnmarkedApp();
    await unmount();
    const app = await renderApp({ services, routes: [{ name: "Settings" }] });
    await deleteAllDataInSettings(app.user);

    await relaunchAndScan(app);

    expect(getCandidate(/^Toledo/)).toBeChecked();
  });
});

describe("selection", () => {
  test("an unchecked candidate is not imported", async () => {
    const app = await renderScannedApp([TOLEDO_ASSET, CUENCA_ASSET]);
    await app.user.press(getCandidate(/^Cuenca/));

    await pressScanButton(app.user, "Import 1 visit");

    expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: TOLEDO_CODE }]);
  });

  test("Select all includes flagged candidates", async () => {
    const { user } = await renderScannedApp([...FLIGHT_ASSETS, TOLEDO_ASSET]);

    await pressScanButton(user, "Select all");

    expect(screen.getByRole("button", { name: "Import 6 visits" })).toBeEnabled();
  });

  test("Deselect all unchecks every candidate", async () => {
    const { user } = await renderScannedApp([TOLEDO_ASSET, CUENCA_ASSET]);

    await pressScanButton(user, "Deselect all");

    expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(2);
  });

  test("Undo removes the imported visits and returns to the review", async () => {
    const app = await renderScannedApp([TOLEDO_ASSET]);
    await pressScanButton(app.user, "Import 1 visit");

    await pressScanButton(app.user, "Undo");

    expect(getCandidate(/^Toledo/)).toBeChecked();
    expect(await readStoredVisits(app)).toEqual([]);
  });
});

describe("a visited municipality with an earlier photo", () => {
  const visits = [buildVisit({ municipalityCode: TOLEDO_CODE, date: "2025-06-01", note: "Marzipan" })];

  test("offers the photo's date, unchecked", async () => {
    await renderScannedApp([TOLEDO_ASSET], { visits });

    expect(getCandidate("Toledo, 11 Mar 2023, 1 photo, On your map: 1 Jun 2025")).not.toBeChecked();
  });

  test("is skipped by an import", async () => {
    const app = await renderScannedApp([TOLEDO_ASSET, CUENCA_ASSET], { visits });

    await pressScanButton(app.user, "Import 1 visit");

    expect((await readStoredVisits(app))[1]).toMatchObject({ date: "2025-06-01", source: "manual" });
  });

  test("takes the date when selected and keeps its note", async () => {
    const app = await renderScannedApp([TOLEDO_ASSET], { visits });
    await app.user.press(getCandidate(/^Toledo/));

    await pressScanButton(app.user, "Update 1 date");

    expect(await readStoredVisits(app)).toMatchObject([{ date: "2023-03-11", note: "Marzipan", source: "manual" }]);
  });
});
