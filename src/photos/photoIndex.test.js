import { createScanServices, relaunchServices } from "../../test/helpers/createScanServices";
import { buildAssetIn, CUENCA_CODE, TOLEDO_CODE } from "../../test/helpers/photoAssets";
import { getPhotoIndex } from "./photoIndex";
import { getChunkKey, MANIFEST_KEY } from "./photoIndexFormat";
import { scanPhotoLibrary } from "./scanPhotoLibrary";

const OLD_ASSET = buildAssetIn(TOLEDO_CODE, "2015-05-01T10:00Z");
const RECENT_ASSET = buildAssetIn(TOLEDO_CODE, "2024-05-01T10:00Z");

async function createScannedServices(assets) {
  const services = createScanServices(assets);
  await scanPhotoLibrary(services);
  return services;
}

async function getSuggestedIds(services) {
  const suggestions = await getPhotoIndex(services).getSuggestions(TOLEDO_CODE);
  return suggestions.map(({ assetId }) => assetId);
}

test("hasIndex is false before a scan", async () => {
  expect(await getPhotoIndex(createScanServices([OLD_ASSET])).hasIndex()).toBe(false);
});

test("hasIndex is true after a scan of an empty library", async () => {
  expect(await getPhotoIndex(await createScannedServices([])).hasIndex()).toBe(true);
});

test("suggestions are the municipality's photos by date, whatever the order of indexing", async () => {
  const services = await createScannedServices([RECENT_ASSET, buildAssetIn(CUENCA_CODE)]);
  services.photoLibrary.addAsset(OLD_ASSET);
  await scanPhotoLibrary(services);

  expect(await getSuggestedIds(relaunchServices(services))).toEqual([OLD_ASSET.id, RECENT_ASSET.id]);
});

test("an undated photo is suggested last", async () => {
  const services = await createScannedServices([{ ...OLD_ASSET, creationTime: 0 }, RECENT_ASSET]);

  expect(await getSuggestedIds(services)).toEqual([RECENT_ASSET.id, OLD_ASSET.id]);
});

test("a scan drops a deleted photo", async () => {
  const services = await createScannedServices([OLD_ASSET, RECENT_ASSET]);
  services.photoLibrary.deleteAsset(OLD_ASSET.id);

  await scanPhotoLibrary(services);

  expect(await getSuggestedIds(relaunchServices(services))).toEqual([RECENT_ASSET.id]);
});

test("a stored entry holds no coordinates", async () => {
  const { storage } = await createScannedServices([OLD_ASSET]);

  expect(JSON.parse(await storage.getItem(getChunkKey(0)))).toEqual([
    [OLD_ASSET.id, OLD_ASSET.creationTime, TOLEDO_CODE, 1, 0],
  ]);
});

test.each([MANIFEST_KEY, getChunkKey(0)])("a scan rebuilds the index when %s is truncated", async (key) => {
  const services = relaunchServices(await createScannedServices([OLD_ASSET]));
  await services.storage.setItem(key, (await services.storage.getItem(key)).slice(0, 10));

  await scanPhotoLibrary(services);

  expect(await getSuggestedIds(relaunchServices(services))).toEqual([OLD_ASSET.id]);
});

test("a scan saves the entries that a failed write left in memory", async () => {
  const services = createScanServices([OLD_ASSET]);
  jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("The disk is full."));
  await expect(scanPhotoLibrary(services)).rejects.toThrow("The disk is full.");

  await scanPhotoLibrary(services);

  expect(await getSuggestedIds(relaunchServices(services))).toEqual([OLD_ASSET.id]);
});

test("clear removes the stored keys", async () => {
  const services = await createScannedServices([OLD_ASSET]);

  await getPhotoIndex(services).clear();

  expect(await services.storage.getItem(MANIFEST_KEY)).toBeNull();
  expect(await services.storage.getItem(getChunkKey(0))).toBeNull();
});

test("clear removes the suggestions in memory", async () => {
  const services = await createScannedServices([OLD_ASSET]);

  await getPhotoIndex(services).clear();

  expect(await getSuggestedIds(services)).toEqual([]);
});
