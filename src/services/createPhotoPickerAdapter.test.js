import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { createPhotoPickerAdapter } from "./createPhotoPickerAdapter";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const PICKED_ASSET = {
  assetId: "26687849-33F9-4402-8EC0-A622CD011D70/L0/001",
  uri: "file:///cache/ImagePicker/A1.heic",
  type: "image",
  width: 4032,
  height: 3024,
  exif: null,
};

const photoPicker = createPhotoPickerAdapter();

async function pickAsset(overrides) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ ...PICKED_ASSET, ...overrides }] });
  const [pickedPhoto] = await photoPicker.pickPhotos(3);
  return pickedPhoto;
}

test("limits the picker to images and to selectionLimit", async () => {
  await pickAsset();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: ["images"], allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test("rejects a selectionLimit of 0, which the picker treats as unlimited", async () => {
  await expect(photoPicker.pickPhotos(0)).rejects.toThrow("selectionLimit");
});

test("resolves to no photos on cancel", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(3)).toEqual([]);
});

test("adds the ph scheme to a bare asset id", async () => {
  expect((await pickAsset()).assetId).toBe(`ph://${PICKED_ASSET.assetId}`);
});

test("keeps a null asset id", async () => {
  expect((await pickAsset({ assetId: null })).assetId).toBeNull();
});

test.each([
  [
    { DateTimeOriginal: "2024:08:31 23:30:05", SubsecTimeOriginal: "042", OffsetTimeOriginal: "+02:00" },
    Date.parse("2024-08-31T21:30:05.042Z"),
  ],
  [{ DateTimeOriginal: "2024:08:31 23:30:05" }, new Date(2024, 7, 31, 23, 30, 5).getTime()],
  [{ DateTimeOriginal: "0000:00:00 00:00:00" }, null],
  [{ DateTimeOriginal: "" }, null],
  [{ PixelXDimension: 1170 }, null],
  [null, null],
])("converts EXIF %j to creationTime %p", async (exif, expectedTime) => {
  expect((await pickAsset({ exif })).creationTime).toBe(expectedTime);
});

test("deletes the temporary files that still exist", async () => {
  const file = new File(Paths.cache, "A1.heic");
  file.write("image");

  await photoPicker.deleteTemporaryFiles([new File(Paths.cache, "purged.heic"), file].map(({ uri }) => ({ uri })));

  expect(file.exists).toBe(false);
});
