import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { createPhotoFilesAdapter } from "./createPhotoFilesAdapter";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const SOURCE_URI = "ph://26687849-33F9-4402-8EC0-A622CD011D70/L0/001";

const photoFiles = createPhotoFilesAdapter();

/** Mocks a manipulation context whose saved result is a file in the cache directory. */
function mockSourceImage(size = { width: 4032, height: 3024 }) {
  async function saveAsync() {
    const file = new File(Paths.cache, "rendered.jpg");
    file.write("jpeg bytes");
    return { uri: file.uri, ...size, base64: null };
  }
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: jest.fn() })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(async () => {
  await photoFiles.deleteAllCopies();
  mockSourceImage();
});

afterEach(() => jest.restoreAllMocks());

test("saves the copy at a path relative to the document directory", async () => {
  const thumbPath = await photoFiles.saveCopy(SOURCE_URI, "first");

  expect(thumbPath).toBe("photos/first.jpg");
  expect(await new File(Paths.document, thumbPath).text()).toBe("jpeg bytes");
});

test("finds a copy after the document directory changes between launches", async () => {
  const thumbPath = await photoFiles.saveCopy(SOURCE_URI, "first");
  const newDocumentDirectory = new Directory("file:///mock/updated/");
  new Directory(newDocumentDirectory, "photos").create({ intermediates: true });
  await new File(Paths.document, thumbPath).move(new File(newDocumentDirectory, thumbPath));
  jest.spyOn(Paths, "document", "get").mockReturnValue(newDocumentDirectory);

  expect(createPhotoFilesAdapter().findCopyUri(thumbPath)).toBe("file:///mock/updated/photos/first.jpg");
});

test.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
  [{ width: 640, height: 480 }, { width: 640 }],
])("resizes an image of %j to %j", async (size, expectedSize) => {
  const context = mockSourceImage(size);

  await photoFiles.saveCopy(SOURCE_URI, "first");

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test("releases the context when the source cannot be loaded", async () => {
  const context = mockSourceImage();
  context.renderAsync.mockRejectedValue(new Error("Image cannot be found"));

  await expect(photoFiles.saveCopy(SOURCE_URI, "first")).rejects.toThrow("Image cannot be found");
  expect(context.release).toHaveBeenCalled();
});

test.each([
  ["first", "photos/first.jpg"],
  ["second", null],
  ["../photos/first", null],
])("findCopyPath(%j) returns %j when only the first photo has a copy", async (photoId, expectedPath) => {
  await photoFiles.saveCopy(SOURCE_URI, "first");

  expect(photoFiles.findCopyPath(photoId)).toBe(expectedPath);
});

test("deleteCopy deletes only its own file", async () => {
  const firstPath = await photoFiles.saveCopy(SOURCE_URI, "first");
  const secondPath = await photoFiles.saveCopy(SOURCE_URI, "second");

  await photoFiles.deleteCopy(firstPath);

  expect([firstPath, secondPath].filter(photoFiles.findCopyUri)).toEqual([secondPath]);
});

test("deleteCopy ignores a file that does not exist", async () => {
  await expect(photoFiles.deleteCopy("photos/absent.jpg")).resolves.toBeUndefined();
});

test("deleteAllCopies deletes a saved copy", async () => {
  const thumbPath = await photoFiles.saveCopy(SOURCE_URI, "first");

  await photoFiles.deleteAllCopies();

  expect(photoFiles.findCopyUri(thumbPath)).toBeNull();
});

test("clearImageCache clears the memory cache and the disk cache", async () => {
  await photoFiles.clearImageCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test.each(["ImagePicker", "ImageManipulator"])("clearImageCache deletes an image left in %s", async (directoryName) => {
  const file = new File(Paths.cache, directoryName, "original.jpg");
  file.create({ intermediates: true });

  await photoFiles.clearImageCache();

  expect(file.exists).toBe(false);
});
