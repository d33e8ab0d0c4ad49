import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { createFilesAdapter } from "./createFilesAdapter";

// expo-file-system runs on the in-memory native module that it publishes for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const files = createFilesAdapter();

function createPickerCopy() {
  const file = new File(Paths.cache, "DocumentPicker", "3F2504E0.csv");
  file.create({ intermediates: true, overwrite: true });
  return file;
}

test("pickFile returns the picked file's URI, name and size", async () => {
  const { uri } = createPickerCopy();
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: "pueblos.csv", size: 120, mimeType: "text/csv", lastModified: 1_700_000_000_000 }],
  });

  expect(await files.pickFile()).toEqual({ uri, name: "pueblos.csv", size: 120 });
});

test("pickFile returns null on cancellation", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test("writeCacheFile overwrites an earlier file of the same name", async () => {
  await files.writeCacheFile("export.csv", Uint8Array.of(1, 2, 3));

  const uri = await files.writeCacheFile("export.csv", Uint8Array.of(4));

  expect([...(await files.readBytes(uri))]).toEqual([4]);
});

test("readBytes rejects for a missing file", async () => {
  await expect(files.readBytes(new File(Paths.cache, "missing.csv").uri)).rejects.toThrow();
});

test("clearCache deletes exports and picker copies", async () => {
  const exportUri = await files.writeCacheFile("backup.json", "{}");
  const pickerCopy = createPickerCopy();

  await files.clearCache();

  expect([new File(exportUri).exists, pickerCopy.exists]).toEqual([false, false]);
});

test("clearCache resolves when the cache is empty", async () => {
  await files.clearCache();

  await expect(files.clearCache()).resolves.toBeUndefined();
});
