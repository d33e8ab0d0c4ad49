import { addListener, Asset, getPermissionsAsync, Query, requestPermissionsAsync } from "expo-media-library";
import { createScanServices } from "../../test/helpers/createScanServices";
import { scanPhotoLibrary } from "../photos/scanPhotoLibrary";
import { createPhotoLibraryAdapter } from "./createPhotoLibraryAdapter";

jest.mock("expo-media-library", () => ({
  AssetField: { CREATION_TIME: "creationTime", MEDIA_TYPE: "mediaType" },
  MediaType: { IMAGE: "image" },
  Asset: jest.fn(),
  Query: jest.fn(),
  addListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const photoLibrary = createPhotoLibraryAdapter();

/** Filters on the exact time and reports it rounded, as the native Query does. Null times sort first. */
function createQuery(allRows) {
  let rows = allRows;
  let offset = 0;
  let limit = Infinity;
  const chain = (applyOption) => (field, value) => {
    applyOption(field, value);
    return query;
  };
  const filterBy = (isMatch) =>
    chain((field, value) => (rows = rows.filter((row) => row[field] !== null && isMatch(row[field], value))));
  const query = {
    eq: filterBy((actual, value) => actual === value),
    gte: filterBy((actual, value) => actual >= value),
    lte: filterBy((actual, value) => actual <= value),
    orderBy: chain((field) => (rows = [...rows].sort((first, second) => first[field] - second[field]))),
    offset: chain((value) => (offset = value)),
    limit: chain((value) => (limit = value)),
    exeForMetadata: async () =>
      rows.slice(offset, offset + limit).map(({ id, creationTime, mediaType }) => ({
        id,
        mediaType,
        creationTime: creationTime && Math.round(creationTime),
      })),
  };
  return query;
}

/** Installs a library with one image per partial row. Returns the names of the Asset methods that get called. */
function mockLibrary(partialRows) {
  const rows = partialRows.map((row, index) => ({ id: `ph://${index}`, mediaType: "image", location: null, ...row }));
  const calledMethods = new Set();
  Query.mockImplementation(() => createQuery(rows));
  Asset.mockImplementation((assetId) => {
    async function readField(field) {
      const row = rows.find(({ id }) => id === assetId);
      if (!row) {
        throw Object.assign(new Error(`Asset not found: ${assetId}`), { code: "ERR_ASSET_NOT_FOUND" });
      }
      return row[field];
    }
    const methods = { getLocation: () => readField("location"), getCreationTime: () => readField("creationTime") };
    return new Proxy(methods, {
      get: (target, name) => () => {
        calledMethods.add(name);
        return target[name]?.();
      },
    });
  });
  return calledMethods;
}

async function listAllIds() {
  const assetIds = new Set();
  let cursor = null;
  do {
    const page = await photoLibrary.listAssets({ cursor, limit: 2 });
    page.assets.forEach(({ id }) => assetIds.add(id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return [...assetIds];
}

test.each([
  [{ status: "undetermined", granted: false, accessPrivileges: "none" }, "undetermined"],
  [{ status: "denied", granted: false, accessPrivileges: "none" }, "denied"],
  [{ status: "granted", granted: true, accessPrivileges: "limited" }, "limited"],
  [{ status: "granted", granted: true, accessPrivileges: "all" }, "granted"],
])("the permission response %j is %s", async (response, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(response);
  requestPermissionsAsync.mockResolvedValue(response);

  expect(await photoLibrary.getPermission()).toBe(expectedPermission);
  expect(await photoLibrary.requestPermission()).toBe(expectedPermission);
});

test.each([
  ["distinct", [10, 20, 30, 40, 50]],
  ["equal across pages", [10, 20, 20, 20, 20, 20, 30]],
  ["null across pages", [null, null, null, 10, 20]],
  ["rounded up", [10, 19.6, 19.7, 19.8, 30]],
])("listAssets reaches every image when creation times are %s", async (description, creationTimes) => {
  mockLibrary(creationTimes.map((creationTime) => ({ creationTime })));

  expect(await listAllIds()).toHaveLength(creationTimes.length);
});

test("listAssets leaves out videos", async () => {
  mockLibrary([{ creationTime: 10, mediaType: "video" }, { creationTime: 20 }]);

  expect(await listAllIds()).toEqual(["ph://1"]);
});

test("a scan calls no Asset method that can download an original", async () => {
  const calledMethods = mockLibrary([{ creationTime: 1e12, location: { latitude: 40.4169, longitude: -3.7035 } }]);

  const { groups } = await scanPhotoLibrary({ ...createScanServices([]), photoLibrary });
  photoLibrary.getAssetUri(groups[0].assetId);

  expect([...calledMethods]).toEqual(["getLocation", "release"]);
});

test("hasAsset is true for an asset with no creation time", async () => {
  mockLibrary([{ creationTime: null }]);

  expect(await photoLibrary.hasAsset("ph://0")).toBe(true);
});

test("hasAsset is false for a deleted asset", async () => {
  mockLibrary([]);

  expect(await photoLibrary.hasAsset("ph://0")).toBe(false);
});

test("hasAsset does not report another failure as a deletion", async () => {
  Asset.mockImplementation(() => ({ getCreationTime: () => Promise.reject(new Error("Interrupted")), release() {} }));

  await expect(photoLibrary.hasAsset("ph://0")).rejects.toThrow("Interrupted");
});

test("getAssetCreationTime reads the asset's time", async () => {
  mockLibrary([{ creationTime: 5000 }]);

  expect(await photoLibrary.getAssetCreationTime("ph://0")).toBe(5000);
});

test.each([
  [5000, "ph://1"],
  [6500, null],
])("findAssetIdByCreationTime(%d) is %s, the closest within a second", async (creationTimeMs, expectedId) => {
  mockLibrary([{ creationTime: 4200 }, { creationTime: 5300 }]);

  expect(await photoLibrary.findAssetIdByCreationTime(creationTimeMs)).toBe(expectedId);
});

test("unsubscribing removes the native listener", () => {
  const remove = jest.fn();
  addListener.mockReturnValue({ remove });

  photoLibrary.subscribe(() => {})();

  expect(remove).toHaveBeenCalledTimes(1);
});
