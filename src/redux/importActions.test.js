import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { SCENARIO_START_TIME as NOW } from "../../dev/standIns/createFakeClock";
import { createTestStore } from "../../test/helpers/createTestStore";
import { findVisitsLostToDeletion, planBackupReplace, summarizePlan } from "../visits/planImports";
import { deleteAllData } from "./deleteAllData";
import {
  importCsvVisits,
  importScannedVisits,
  mergeBackupVisits,
  replaceVisits,
  restoreBackupVisits,
} from "./importActions";
import { markVisit, undoChange, unmarkVisit } from "./visitActions";
import { selectVisit, selectVisitPhotos, selectVisitRecords } from "./visitSelectors";

const TOLEDO_CODE = "45168";
const MADRID_CODE = "28079";
const LATER = "2025-06-01T00:00:00.000Z";

const photo = buildPhoto({ thumbPath: "photos/a.jpg" });
const toledoVisit = buildVisit({ municipalityCode: TOLEDO_CODE, date: "2020-05-09", note: "Sunset", photos: [photo] });
const madridVisit = buildVisit({ municipalityCode: MADRID_CODE });

const getVisit = (store, code) => selectVisit(store.getState(), code);
const getPhotos = (store, code) => selectVisitPhotos(store.getState(), code);

describe("importScannedVisits", () => {
  const newVisits = [TOLEDO_CODE, MADRID_CODE].map((municipalityCode) => ({ municipalityCode, date: "2016-08-01" }));

  test("marks unvisited municipalities and skips visited ones", () => {
    const store = createTestStore({ visits: [toledoVisit] });

    store.dispatch(importScannedVisits({ newVisits }));

    expect(getVisit(store, MADRID_CODE)).toMatchObject({ date: "2016-08-01", source: "photos" });
    expect(getVisit(store, TOLEDO_CODE)).toBe(toledoVisit);
  });

  test("is one store update", () => {
    const store = createTestStore();
    const recordCounts = new Set([0]);
    store.subscribe(() => recordCounts.add(Object.keys(selectVisitRecords(store.getState())).length));

    store.dispatch(importScannedVisits({ newVisits }));

    expect(recordCounts).toEqual(new Set([0, 2]));
  });

  test.each([
    ["2016-08-01", "2016-08-01"],
    ["2021-08-01", "2020-05-09"],
  ])("the offered date %s leaves a visit of 2020-05-09 dated %s", (date, expectedDate) => {
    const store = createTestStore({ visits: [toledoVisit] });

    store.dispatch(importScannedVisits({ earlierDates: [{ municipalityCode: TOLEDO_CODE, date }] }));

    expect(getVisit(store, TOLEDO_CODE).date).toBe(expectedDate);
  });
});

describe("importCsvVisits", () => {
  const row = { municipalityCode: MADRID_CODE, date: "1998", note: "School trip" };

  test("stamps a row's date and note as edits", () => {
    const store = createTestStore();

    store.dispatch(importCsvVisits([row]));

    expect(getVisit(store, MADRID_CODE)).toMatchObject({
      ...row,
      source: "import",
      fieldUpdatedAt: { date: NOW, note: NOW },
    });
  });

  test("fills only the empty fields of an existing visit", () => {
    const store = createTestStore({ visits: [madridVisit] });

    store.dispatch(importCsvVisits([row]));

    expect(getVisit(store, MADRID_CODE)).toMatchObject({ date: madridVisit.date, note: row.note, source: "manual" });
  });

  test("writes nothing for a visit that has a date and a note", () => {
    const store = createTestStore({ visits: [toledoVisit] });

    expect(store.dispatch(importCsvVisits([{ ...row, municipalityCode: TOLEDO_CODE }]))).toBeNull();
  });
});

describe("mergeBackupVisits", () => {
  const { fieldUpdatedAt, ...basicFields } = toledoVisit;
  const visitWithoutPhotoIds = { ...basicFields, updatedAt: LATER, photos: [{ assetId: photo.assetId, order: 0 }] };

  test("writes nothing the second time", () => {
    const store = createTestStore();
    store.dispatch(mergeBackupVisits([visitWithoutPhotoIds]));

    expect(store.dispatch(mergeBackupVisits([visitWithoutPhotoIds]))).toBeNull();
  });

  test("identifies a photo without an id by its asset", () => {
    const store = createTestStore({ visits: [toledoVisit] });

    store.dispatch(mergeBackupVisits([visitWithoutPhotoIds]));

    expect(getPhotos(store, TOLEDO_CODE)).toMatchObject([photo]);
  });

  test("takes no thumbPath from the file", () => {
    const store = createTestStore();

    store.dispatch(mergeBackupVisits([toledoVisit]));

    expect(getPhotos(store, TOLEDO_CODE)).toMatchObject([{ id: photo.id, thumbPath: null }]);
  });

  test("leaves a visit deleted when its tombstone is newer, and findVisitsLostToDeletion lists it", async () => {
    const store = createTestStore({ visits: [toledoVisit] });
    await store.dispatch(deleteAllData());

    store.dispatch(mergeBackupVisits([toledoVisit, madridVisit]));

    expect(findVisitsLostToDeletion(selectVisitRecords(store.getState()), [toledoVisit, madridVisit])).toEqual([
      toledoVisit,
    ]);
  });
});

test("findVisitsLostToDeletion leaves out a visit that a merge revives over an undone mark", () => {
  const undoneMark = buildVisit({
    municipalityCode: TOLEDO_CODE,
    date: null,
    deleted: true,
    createdAt: NOW,
    updatedAt: NOW,
  });

  expect(findVisitsLostToDeletion({ [TOLEDO_CODE]: undoneMark }, [toledoVisit])).toEqual([]);
});

describe("restoreBackupVisits", () => {
  test("revives a deleted visit with its date, note and photos", async () => {
    const store = createTestStore({ visits: [toledoVisit] });
    await store.dispatch(deleteAllData());

    store.dispatch(restoreBackupVisits([toledoVisit]));

    expect(getVisit(store, TOLEDO_CODE)).toMatchObject({ date: "2020-05-09", note: "Sunset" });
    expect(getPhotos(store, TOLEDO_CODE)).toMatchObject([{ ...photo, thumbPath: null }]);
  });

  test("restores the date, note and photos of a visit that was deleted and scanned again", async () => {
    const store = createTestStore({ visits: [toledoVisit] });
    await store.dispatch(deleteAllData());
    store.dispatch(importScannedVisits({ newVisits: [{ municipalityCode: TOLEDO_CODE, date: "2016-08-01" }] }));

    store.dispatch(restoreBackupVisits([toledoVisit]));

    expect(getVisit(store, TOLEDO_CODE)).toMatchObject({ date: "2020-05-09", note: "Sunset" });
    expect(getPhotos(store, TOLEDO_CODE)).toMatchObject([{ ...photo, thumbPath: null }]);
  });

  test("restores the date and note of a visit that was unmarked and marked again", () => {
    const store = createTestStore({ visits: [toledoVisit] });
    store.dispatch(unmarkVisit(TOLEDO_CODE));
    store.dispatch(markVisit({ municipalityCode: TOLEDO_CODE }));

    store.dispatch(restoreBackupVisits([toledoVisit]));

    expect(getVisit(store, TOLEDO_CODE)).toMatchObject({ date: "2020-05-09", note: "Sunset" });
  });

  test("keeps a date and a note that were entered after the deletion", async () => {
    const store = createTestStore({ visits: [toledoVisit] });
    await store.dispatch(deleteAllData());
    store.dispatch(importCsvVisits([{ municipalityCode: TOLEDO_CODE, date: "2023", note: "Corpus" }]));

    store.dispatch(restoreBackupVisits([toledoVisit]));

    expect(getVisit(store, TOLEDO_CODE)).toMatchObject({ date: "2023", note: "Corpus" });
  });

  test("keeps an earlier date that a scan found", () => {
    const store = createTestStore({ visits: [toledoVisit] });
    store.dispatch(importScannedVisits({ earlierDates: [{ municipalityCode: TOLEDO_CODE, date: "2016-08-01" }] }));

    store.dispatch(restoreBackupVisits([toledoVisit]));

    expect(getVisit(store, TOLEDO_CODE).date).toBe("2016-08-01");
  });

  test("merges a visit that is not deleted", () => {
    const store = createTestStore({ visits: [toledoVisit] });

    store.dispatch(
      restoreBackupVisits([buildVisit({ municipalityCode: TOLEDO_CODE, date: "1998", updatedAt: LATER })]),
    );

    expect(getVisit(store, TOLEDO_CODE)).toMatchObject({ date: "1998", note: "Sunset" });
  });
});

describe("replaceVisits", () => {
  const olderToledoVisit = buildVisit({
    municipalityCode: TOLEDO_CODE,
    date: null,
    source: "gps",
    updatedAt: "2020-01-01T00:00:00Z",
  });

  test("overwrites a newer visit with the file's", () => {
    const store = createTestStore({ visits: [toledoVisit] });

    store.dispatch(replaceVisits([olderToledoVisit]));

    expect(getVisit(store, TOLEDO_CODE)).toMatchObject({ date: null, note: "", source: "gps" });
    expect(getPhotos(store, TOLEDO_CODE)).toEqual([]);
  });

  test("leaves a tombstone for each visit that the file lacks", () => {
    const store = createTestStore({ visits: [madridVisit] });

    store.dispatch(replaceVisits([]));

    expect(selectVisitRecords(store.getState())[MADRID_CODE]).toMatchObject({ deleted: true, updatedAt: NOW });
  });

  test("keeps the local copy of a photo that the file has", () => {
    const store = createTestStore({ visits: [toledoVisit] });

    store.dispatch(replaceVisits([toledoVisit]));

    expect(getPhotos(store, TOLEDO_CODE)).toMatchObject([photo]);
  });

  test("can be undone", () => {
    const store = createTestStore({ visits: [toledoVisit, madridVisit] });
    const change = store.dispatch(replaceVisits([olderToledoVisit, buildVisit({ municipalityCode: "39075" })]));

    store.dispatch(undoChange(change));

    expect(Object.values(selectVisitRecords(store.getState()))).toMatchObject([
      { municipalityCode: MADRID_CODE, deleted: false },
      { date: "2020-05-09", note: "Sunset", source: "manual", photos: [{ ...photo, deleted: false }] },
    ]);
  });

  test("summarizePlan lists what it would add, change and remove", () => {
    const unchangedVisit = buildVisit({ municipalityCode: "41091" });
    const store = createTestStore({ visits: [toledoVisit, madridVisit, unchangedVisit] });
    const records = selectVisitRecords(store.getState());
    const visits = [olderToledoVisit, unchangedVisit, buildVisit({ municipalityCode: "39075" })];

    const summary = summarizePlan(records, planBackupReplace(records, visits, new Date(NOW)));

    expect(summary).toEqual({ addedCodes: ["39075"], changedCodes: [TOLEDO_CODE], removedCodes: [MADRID_CODE] });
  });
});
