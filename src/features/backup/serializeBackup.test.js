import { buildPhoto, buildVisit } from "../../../dev/sampleVisits";
import fixture from "../../../test/fixtures/backup-v1.json";
import { testDataset } from "../../../test/helpers/testDataset";
import { parseBackup } from "./parseBackup";
import { serializeBackup } from "./serializeBackup";

function exportVisits(visits) {
  const records = Object.fromEntries(visits.map((visit) => [visit.municipalityCode, visit]));
  return JSON.parse(serializeBackup(records, new Date(fixture.exportedAt)));
}

test("writes the format of the version 1 fixture", () => {
  const { visits } = parseBackup(testDataset, JSON.stringify(fixture));

  expect(exportVisits(visits)).toEqual(fixture);
});

test("leaves out an unmarked visit and its photos", () => {
  const backup = exportVisits([buildVisit({ municipalityCode: "45168", photoCount: 1, deleted: true })]);

  expect(backup).toMatchObject({ visits: [], photos: [] });
});

test("leaves out a removed photo", () => {
  const backup = exportVisits([buildVisit({ municipalityCode: "45168", photos: [buildPhoto({ deleted: true })] })]);

  expect(backup.photos).toEqual([]);
});

test("keeps a synced code that this dataset does not know", () => {
  expect(exportVisits([buildVisit({ municipalityCode: "99999" })]).visits).toHaveLength(1);
});
