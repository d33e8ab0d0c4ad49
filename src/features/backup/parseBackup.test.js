import fixture from "../../../test/fixtures/backup-v1.json";
import { buildBackupText } from "../../../test/helpers/buildBackupText";
import { testDataset } from "../../../test/helpers/testDataset";
import { parseBackup } from "./parseBackup";

const TOLEDO_VISIT = { municipalityCode: "45168" };
const TOLEDO_PHOTO = { municipalityCode: "45168", assetId: "ph://A/L0/001", order: 0 };

function parseFields(fields) {
  return parseBackup(testDataset, buildBackupText(fields));
}

test("opens the version 1 fixture", () => {
  expect(parseBackup(testDataset, JSON.stringify(fixture))).toMatchObject({
    skippedCount: 0,
    exportedAt: "2026-03-01T09:30:00.000Z",
    visits: [
      { municipalityCode: "01059", date: "1998", source: "import", photos: [] },
      { municipalityCode: "28107", date: null, source: "gps", photos: [] },
      { municipalityCode: "45168", note: "Corpus y mazapán.\nVolver en otoño.", photos: fixture.photos },
    ],
  });
});

test("opens a file with only the required fields", () => {
  const { visits } = parseFields({ visits: [TOLEDO_VISIT], photos: [TOLEDO_PHOTO] });

  expect(visits).toMatchObject([{ municipalityCode: "45168", photos: [{ assetId: "ph://A/L0/001" }] }]);
});

test("reads a null note as empty", () => {
  expect(parseFields({ visits: [{ ...TOLEDO_VISIT, note: null }] }).visits).toMatchObject([{ note: "" }]);
});

test("skips and counts unknown codes", () => {
  const visits = ["99999", "45168", "", "constructor"].map((municipalityCode) => ({ municipalityCode }));

  expect(parseFields({ visits })).toMatchObject({ visits: [TOLEDO_VISIT], skippedCount: 3 });
});

test("counts a photo without a visit as skipped", () => {
  expect(parseFields({ photos: [TOLEDO_PHOTO] }).skippedCount).toBe(1);
});

test("merges two records of one municipality", () => {
  const laterVisit = { ...TOLEDO_VISIT, date: "2020-01-01", updatedAt: "2026-01-01T00:00:00Z" };

  const { visits } = parseFields({ visits: [{ ...TOLEDO_VISIT, note: "Corpus" }, laterVisit] });

  expect(visits).toMatchObject([{ date: "2020-01-01", note: "Corpus" }]);
});

test("attaches a repeated photo once", () => {
  const { visits } = parseFields({ visits: [TOLEDO_VISIT], photos: [TOLEDO_PHOTO, TOLEDO_PHOTO] });

  expect(visits[0].photos).toHaveLength(1);
});

test("ignores a photo's thumbPath, which is valid only on the device that wrote it", () => {
  const { visits } = parseFields({ visits: [TOLEDO_VISIT], photos: [{ ...TOLEDO_PHOTO, thumbPath: "photos/a.jpg" }] });

  expect(visits[0].photos[0].thumbPath).toBeNull();
});

test.each([
  ["an empty file", "empty", "\n"],
  ["a truncated file", "invalidJson", buildBackupText({ visits: [TOLEDO_VISIT] }).slice(0, -20)],
  ["plain text", "notBackup", "Toledo\nCuenca"],
  ["null", "notBackup", "null"],
  ["an array", "notBackup", "[]"],
  ["another app's JSON", "notBackup", '{"version":1,"places":[]}'],
  ["version 2", "newerVersion", '{"version":2}'],
  ["a photo without an order", "invalidPhoto", buildBackupText({ photos: [{ ...TOLEDO_PHOTO, order: null }] })],
])("refuses %s with the reason %s", (_, reason, text) => {
  expect(() => parseBackup(testDataset, text)).toThrow(expect.objectContaining({ reason }));
});

test.each([
  ["municipalityCode", 45168],
  ["date", "2024-02-30"],
  ["note", "a".repeat(2001)],
  ["source", "guess"],
  ["updatedAt", "yesterday"],
])("names the record with an invalid %s", (field, value) => {
  expect(() => parseFields({ visits: [TOLEDO_VISIT, { municipalityCode: "16078", [field]: value }] })).toThrow(
    expect.objectContaining({ reason: "invalidVisit", details: { recordNumber: 2, recordCount: 2, field } }),
  );
});
