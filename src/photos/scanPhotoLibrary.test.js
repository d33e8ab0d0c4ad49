import { createScanServices, relaunchServices } from "../../test/helpers/createScanServices";
import { buildAssetIn, buildRouteAssets, CUENCA_CODE, TOLEDO_CODE } from "../../test/helpers/photoAssets";
import { LOCATION_BATCH_SIZE, scanPhotoLibrary } from "./scanPhotoLibrary";

const WALK_ASSETS = buildRouteAssets({ assetCount: 2500, stepKm: 0.02 });
const FLIGHT_ASSETS = buildRouteAssets({ assetCount: 5, stepKm: 13 });

function scanAssets(assets) {
  return scanPhotoLibrary(createScanServices(assets));
}

function scanFirstBatch(services) {
  const controller = new AbortController();
  const onProgress = ({ processedCount }) => processedCount > 0 && controller.abort();
  return scanPhotoLibrary(services, { signal: controller.signal, onProgress });
}

describe("a first scan", () => {
  test("groups photos by municipality, with the earliest of each", async () => {
    const earliestAsset = buildAssetIn(TOLEDO_CODE, "2021-01-01T10:00Z");

    const { groups } = await scanAssets([buildAssetIn(TOLEDO_CODE), earliestAsset, buildAssetIn(CUENCA_CODE)]);

    expect(groups).toMatchObject([
      { municipalityCode: TOLEDO_CODE, photoCount: 2, assetId: earliestAsset.id },
      { municipalityCode: CUENCA_CODE, photoCount: 1 },
    ]);
  });

  test("counts an asset once when pages overlap", async () => {
    expect((await scanAssets(WALK_ASSETS)).photoCount).toBe(WALK_ASSETS.length);
  });

  test("finds no municipality for a photo taken abroad", async () => {
    const lisbonAsset = { id: "ph://lisbon", creationTime: 1e12, location: { latitude: 38.71, longitude: -9.13 } };

    expect(await scanAssets([lisbonAsset])).toEqual({ groups: [], photoCount: 1, skippedCount: 0, failedCount: 0 });
  });

  test("continues after an asset that fails", async () => {
    const failingAsset = buildAssetIn(CUENCA_CODE, "2020-01-01T10:00Z", { isUnreadable: true });

    const result = await scanAssets([failingAsset, buildAssetIn(TOLEDO_CODE)]);

    expect(result).toMatchObject({ groups: [{ municipalityCode: TOLEDO_CODE }], failedCount: 1 });
  });

  test("takes no date from a creation time in the year 1", async () => {
    const { groups } = await scanAssets([buildAssetIn(TOLEDO_CODE, "0001-01-01T00:00Z")]);

    expect(groups[0].creationTime).toBeNull();
  });

  test("takes the date of a photo from before 1970", async () => {
    const { groups } = await scanAssets([buildAssetIn(TOLEDO_CODE, "1965-07-01T10:00Z")]);

    expect(groups[0].creationTime).toBe(Date.parse("1965-07-01T10:00Z"));
  });
});

describe("flights", () => {
  test("a photo with no location does not interrupt a flight", async () => {
    const screenshot = { id: "ph://screenshot", creationTime: FLIGHT_ASSETS[0].creationTime + 1, location: null };

    const { groups } = await scanAssets([...FLIGHT_ASSETS, screenshot]);

    expect(groups[0].isProbableFlight).toBe(true);
  });

  test("a later photo on the ground represents a municipality that was flown over", async () => {
    const groundAsset = { ...FLIGHT_ASSETS[0], id: "ph://ground", creationTime: Date.parse("2025-01-01T10:00Z") };

    const { groups } = await scanAssets([...FLIGHT_ASSETS, groundAsset]);

    expect(groups[0]).toMatchObject({ assetId: groundAsset.id, isProbableFlight: false, photoCount: 2 });
  });

  test("a flight is detected between an indexed photo and a new one", async () => {
    const services = createScanServices([buildAssetIn(TOLEDO_CODE, "2023-03-11T10:00Z")]);
    await scanPhotoLibrary(services);
    services.photoLibrary.addAsset(buildAssetIn(CUENCA_CODE, "2023-03-11T10:12Z"));

    const { groups } = await scanPhotoLibrary(relaunchServices(services));

    expect(groups.map(({ isProbableFlight }) => isProbableFlight)).toEqual([true, true]);
  });
});

describe("a later scan", () => {
  test("of an unchanged library makes no location call", async () => {
    const services = createScanServices([...WALK_ASSETS, { id: "ph://screenshot", location: null }]);
    await scanPhotoLibrary(services);
    const getAssetLocation = jest.spyOn(services.photoLibrary, "getAssetLocation");

    await scanPhotoLibrary(relaunchServices(services));

    expect(getAssetLocation).not.toHaveBeenCalled();
  });

  test("of an unchanged library has the same result", async () => {
    const services = createScanServices([...FLIGHT_ASSETS, buildAssetIn(TOLEDO_CODE), { id: "ph://screenshot" }]);
    const firstResult = await scanPhotoLibrary(services);

    expect(await scanPhotoLibrary(relaunchServices(services))).toEqual(firstResult);
  });

  test("reads the location of new assets only", async () => {
    const services = createScanServices(FLIGHT_ASSETS.slice(0, 4));
    await scanPhotoLibrary(services);
    services.photoLibrary.addAsset(FLIGHT_ASSETS[4]);

    await scanPhotoLibrary(services);

    expect(services.photoLibrary.locationRequestIds.slice(4)).toEqual([FLIGHT_ASSETS[4].id]);
  });

  test("retries an asset that failed", async () => {
    const asset = buildAssetIn(TOLEDO_CODE);
    const services = createScanServices([{ ...asset, isUnreadable: true }]);
    await scanPhotoLibrary(services);
    services.photoLibrary.addAsset(asset);

    expect((await scanPhotoLibrary(services)).groups).toHaveLength(1);
  });

  test("follows a date that was corrected in the library", async () => {
    const asset = buildAssetIn(TOLEDO_CODE);
    const services = createScanServices([asset]);
    await scanPhotoLibrary(services);
    services.photoLibrary.addAsset({ ...asset, creationTime: 1e12 });

    expect((await scanPhotoLibrary(services)).groups[0].creationTime).toBe(1e12);
  });
});

describe("a cancelled scan", () => {
  test("resolves to null", async () => {
    expect(await scanFirstBatch(createScanServices(WALK_ASSETS))).toBeNull();
  });

  test("starts no further batch", async () => {
    const services = createScanServices(WALK_ASSETS);

    await scanFirstBatch(services);

    expect(services.photoLibrary.locationRequestIds).toHaveLength(LOCATION_BATCH_SIZE);
  });

  test("resumes after a relaunch without reading a location twice", async () => {
    const services = createScanServices(WALK_ASSETS);
    await scanFirstBatch(services);

    await scanPhotoLibrary(relaunchServices(services));

    expect(services.photoLibrary.locationRequestIds).toEqual(WALK_ASSETS.map(({ id }) => id));
  });

  test("keeps the entries of assets that it had not listed yet", async () => {
    const services = createScanServices(WALK_ASSETS);
    await scanPhotoLibrary(services);
    const controller = new AbortController();
    await scanPhotoLibrary(services, { signal: controller.signal, onProgress: () => controller.abort() });

    await scanPhotoLibrary(relaunchServices(services));

    expect(services.photoLibrary.locationRequestIds).toHaveLength(WALK_ASSETS.length);
  });
});
