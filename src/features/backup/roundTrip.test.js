import * as fc from "fast-check";
import { buildVisit } from "../../../dev/sampleVisits";
import { createFakeSharing } from "../../../dev/standIns/createFakeSharing";
import { createTestStore } from "../../../test/helpers/createTestStore";
import { testDataset } from "../../../test/helpers/testDataset";
import { createI18n } from "../../i18n/createI18n";
import { getFormatters } from "../../i18n/getFormatters";
import { importCsvVisits, mergeBackupVisits, replaceVisits } from "../../redux/importActions";
import { selectVisits } from "../../redux/progressSelectors";
import { undoChange } from "../../redux/visitActions";
import { MAX_NOTE_LENGTH, MAX_PHOTO_COUNT } from "../../visits/limits";
import { getLivePhotos, VISIT_SOURCES } from "../../visits/visitRecord";
import { exportBackup, exportVisitsCsv } from "./exportActions";
import { readImportFile } from "./readImportFile";

const PROPERTY_OPTIONS = { seed: 8220, numRuns: 200 };
const CSV_FIELDS = ["date", "note"];
const BACKUP_FIELDS = ["date", "note", "source", "photos"];

const dateArbitrary = fc
  .tuple(fc.date({ min: new Date("1930"), max: new Date("2026"), noInvalidDate: true }), fc.constantFrom(4, 7, 10))
  .map(([date, length]) => date.toISOString().slice(0, length));
const noteArbitrary = fc.oneof(
  fc.string({ unit: "grapheme" }),
  fc.string({ unit: fc.constantFrom(..."=+-@'\";,\t\r\n \u00a0\ufeff1/ñ") }),
  fc.constant("=".repeat(MAX_NOTE_LENGTH)),
);
const photoArbitrary = fc.record({
  id: fc.uuid(),
  assetId: fc.option(fc.uuid().map((id) => `ph://${id}`)),
  creationTime: fc.option(fc.nat()),
});
const visitArbitrary = fc
  .record({
    // A few frequent codes make two generated collections overlap.
    municipalityCode: fc.oneof(
      fc.constantFrom("01059", "33037"),
      fc.constantFrom(...testDataset.getMunicipalityCodes()),
    ),
    date: fc.option(dateArbitrary),
    note: noteArbitrary,
    source: fc.constantFrom(...VISIT_SOURCES),
    photos: fc.uniqueArray(photoArbitrary, { selector: (photo) => photo.id, maxLength: MAX_PHOTO_COUNT }),
  })
  .map(buildVisit);
const visitsArbitrary = fc.uniqueArray(visitArbitrary, { selector: (visit) => visit.municipalityCode, minLength: 1 });

async function exportAndRead(visits, exportThunk, format) {
  const { dispatch, services } = createTestStore({ visits, services: { sharing: createFakeSharing() } });
  await dispatch(exportThunk);
  const [{ uri }] = services.sharing.sharedFiles;
  const { content } = await readImportFile(services, { uri, name: uri, size: 0 }, format);
  return content.visits;
}

function pickContent(visits, fields) {
  return Object.fromEntries(
    visits.map((visit) => {
      const photos = getLivePhotos(visit).map(({ assetId, order }) => ({ assetId, order }));
      return [visit.municipalityCode, fields.map((field) => ({ ...visit, photos })[field])];
    }),
  );
}

function pickStoreContent(store, fields) {
  return pickContent(selectVisits(store.getState(), testDataset), fields);
}

test("a backup merged into an empty app gives the exported records", async () => {
  const property = fc.asyncProperty(visitsArbitrary, async (visits) => {
    const store = createTestStore();

    store.dispatch(mergeBackupVisits(await exportAndRead(visits, exportBackup(), "json")));

    expect(store.getState().visits).toEqual(createTestStore({ visits }).getState().visits);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("a backup that replaces any other visits gives the exported content", async () => {
  const property = fc.asyncProperty(visitsArbitrary, visitsArbitrary, async (visits, otherVisits) => {
    const store = createTestStore({ visits: otherVisits });

    store.dispatch(replaceVisits(await exportAndRead(visits, exportBackup(), "json")));

    expect(pickStoreContent(store, BACKUP_FIELDS)).toEqual(pickContent(visits, BACKUP_FIELDS));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("undoing a Replace gives the earlier content", async () => {
  const property = fc.asyncProperty(visitsArbitrary, visitsArbitrary, async (visits, otherVisits) => {
    const store = createTestStore({ visits: otherVisits });
    const change = store.dispatch(replaceVisits(await exportAndRead(visits, exportBackup(), "json")));

    store.dispatch(undoChange(change));

    expect(pickStoreContent(store, BACKUP_FIELDS)).toEqual(pickContent(otherVisits, BACKUP_FIELDS));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each(["en", "es"])("a CSV export in %s imports with every code, date and note", async (language) => {
  const localization = { t: createI18n(language).t, ...getFormatters(language) };
  const property = fc.asyncProperty(visitsArbitrary, async (visits) => {
    const store = createTestStore();

    store.dispatch(importCsvVisits(await exportAndRead(visits, exportVisitsCsv(localization), "csv")));

    expect(pickStoreContent(store, CSV_FIELDS)).toEqual(pickContent(visits, CSV_FIELDS));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
