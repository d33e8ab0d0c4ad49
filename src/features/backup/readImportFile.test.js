import { windows1252fromString } from "@exodus/bytes/single-byte.js";
import fixture from "../../../test/fixtures/backup-v1.json";
import { createStoreServices } from "../../../test/helpers/createTestStore";
import { readImportFile } from "./readImportFile";

const BACKUP_TEXT = JSON.stringify(fixture, null, 2);

async function readPickedFile(pickedFile, requestedFormat, services = createStoreServices()) {
  services.files.setPickedFile(pickedFile);
  return readImportFile(services, await services.files.pickFile(), requestedFormat);
}

function reverseKeys(key, value) {
  const isObject = typeof value === "object" && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ["a byte order mark", `\ufeff${BACKUP_TEXT}`],
  ["Windows line ends", BACKUP_TEXT.replaceAll("\n", "\r\n")],
  ["another key order and no indentation", JSON.stringify(fixture, reverseKeys)],
  ["UTF-16", Uint8Array.from(Buffer.from(`\ufeff${BACKUP_TEXT}`, "utf16le"))],
  ["Windows-1252", windows1252fromString(BACKUP_TEXT)],
])("a backup saved again with %s reads the same", async (_, content) => {
  const expected = await readPickedFile({ name: "backup.json", content: BACKUP_TEXT }, "json");

  expect(await readPickedFile({ name: "backup.json", content }, "json")).toEqual(expected);
});

test.each([
  ["json", 100],
  ["csv", 50],
])("refuses a %s file over %i MB without reading it", async (format, maxMegabytes) => {
  const services = createStoreServices();
  services.files.setFailingMethods(["readBytes"]);
  const file = { name: `large.${format}`, content: "", size: maxMegabytes * 1_000_000 + 1 };

  await expect(readPickedFile(file, format, services)).rejects.toMatchObject({ details: { maxMegabytes } });
});

test("refuses a workbook", async () => {
  const reading = readPickedFile({ name: "Pueblos.XLSX", content: "PK" }, "csv");

  await expect(reading).rejects.toMatchObject({ reason: "workbook" });
});

test("reads a .json file as a backup when CSV was requested", async () => {
  expect(await readPickedFile({ name: "backup.json", content: BACKUP_TEXT }, "csv")).toMatchObject({ format: "json" });
});

test("reads a file with another extension in the requested format", async () => {
  expect(await readPickedFile({ name: "pueblos.txt", content: "Toledo" }, "csv")).toMatchObject({ format: "csv" });
});
