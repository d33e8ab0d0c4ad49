import { createFakePhotoFiles } from "../../../dev/standIns/createFakePhotoFiles";
import { createFakePhotoLibrary } from "../../../dev/standIns/createFakePhotoLibrary";
import { resolvePhotoSource } from "./resolvePhotoSource";

const ASSET = { id: "ph://local/L0/001", creationTime: Date.parse("2024-03-01T12:00:00Z") };
const LOCAL_PHOTO = { assetId: ASSET.id, creationTime: ASSET.creationTime, thumbPath: "photos/1.jpg" };
const REMOTE_PHOTO = { ...LOCAL_PHOTO, assetId: "ph://remote/L0/001", thumbPath: null };
const COPY_SOURCE = { uri: createFakePhotoFiles().findCopyUri(LOCAL_PHOTO.thumbPath), status: "ready" };

function createServices({ permission = "granted", assets = [ASSET], missingPaths } = {}) {
  return {
    photoLibrary: createFakePhotoLibrary({ permission, assets, limitedAssetIds: [] }),
    photoFiles: createFakePhotoFiles({ missingPaths }),
  };
}

describe("a photo attached on this device", () => {
  test("resolves to its copy", async () => {
    expect(await resolvePhotoSource(createServices(), LOCAL_PHOTO)).toMatchObject(COPY_SOURCE);
  });

  test("is deleted when a fully accessible library lacks it", async () => {
    const source = await resolvePhotoSource(createServices({ assets: [] }), LOCAL_PHOTO);

    expect(source).toEqual({ uri: null, status: "deleted" });
  });

  test.each(["limited", "denied", "undetermined"])("resolves to its copy with %s permission", async (permission) => {
    expect(await resolvePhotoSource(createServices({ permission }), LOCAL_PHOTO)).toEqual(COPY_SOURCE);
  });

  test("resolves to its copy when its asset id is null", async () => {
    const source = await resolvePhotoSource(createServices({ assets: [] }), { ...LOCAL_PHOTO, assetId: null });

    expect(source).toEqual(COPY_SOURCE);
  });

  test("resolves to its copy when a device restore has changed the asset id", async () => {
    const source = await resolvePhotoSource(createServices(), { ...LOCAL_PHOTO, assetId: "ph://previous/L0/001" });

    expect(source).toEqual({ ...COPY_SOURCE, localAssetId: ASSET.id });
  });

  test("resolves to its copy when the library fails", async () => {
    const services = createServices();
    jest.spyOn(services.photoLibrary, "hasAsset").mockRejectedValue(new Error("Library unavailable"));

    expect(await resolvePhotoSource(services, LOCAL_PHOTO)).toEqual(COPY_SOURCE);
  });

  test("resolves to the asset when the copy is missing", async () => {
    const services = createServices({ missingPaths: [LOCAL_PHOTO.thumbPath] });

    expect((await resolvePhotoSource(services, LOCAL_PHOTO)).uri).toBe(services.photoLibrary.getAssetUri(ASSET.id));
  });
});

describe("a photo from another device", () => {
  test("is found by its capture time", async () => {
    const services = createServices();

    expect(await resolvePhotoSource(services, REMOTE_PHOTO)).toEqual({
      uri: services.photoLibrary.getAssetUri(ASSET.id),
      status: "ready",
      localAssetId: ASSET.id,
    });
  });

  test("is not on this device when no capture time matches", async () => {
    expect((await resolvePhotoSource(createServices({ assets: [] }), REMOTE_PHOTO)).status).toBe("notOnDevice");
  });

  test("is not reported as deleted once the other device has kept its copy", async () => {
    const keptPhoto = { ...REMOTE_PHOTO, assetId: null, localAssetId: ASSET.id };

    expect((await resolvePhotoSource(createServices({ assets: [] }), keptPhoto)).status).toBe("notOnDevice");
  });

  test("does not match an undated asset when it has no capture time", async () => {
    const services = createServices({ assets: [{ ...ASSET, creationTime: null }] });

    expect((await resolvePhotoSource(services, { ...REMOTE_PHOTO, creationTime: null })).status).toBe("notOnDevice");
  });

  test.each(["limited", "denied", "undetermined"])("has no access with %s permission", async (permission) => {
    expect((await resolvePhotoSource(createServices({ permission }), REMOTE_PHOTO)).status).toBe("noAccess");
  });
});

test("reads no asset while the permission is undetermined, which would raise the system prompt", async () => {
  const services = createServices({ permission: "undetermined" });
  const hasAsset = jest.spyOn(services.photoLibrary, "hasAsset");

  await resolvePhotoSource(services, REMOTE_PHOTO);

  expect(hasAsset).not.toHaveBeenCalled();
});
