import { buildVisit } from "../../dev/sampleVisits";
import { createFakeSyncStore } from "../../dev/standIns/createFakeSyncStore";
import { createFakeWidget } from "../../dev/standIns/createFakeWidget";
import { createTestStore } from "../../test/helpers/createTestStore";
import { deleteAllData } from "./deleteAllData";
import { importCsvVisits, importScannedVisits, mergeBackupVisits, replaceVisits } from "./importActions";
import { startWidgetUpdates } from "./startWidgetUpdates";
import { syncNow } from "./syncActions";
import { markVisit, setVisitNote, undoChange, unmarkVisit } from "./visitActions";

const TOLEDO_CODE = "45168";
const CUENCA_VISIT = buildVisit({ municipalityCode: "16078" });

function createStoreWithOneVisit(widget = createFakeWidget()) {
  const syncStore = createFakeSyncStore({ files: new Map([["tablet", { visits: [CUENCA_VISIT] }]]) });
  const visits = [buildVisit({ municipalityCode: TOLEDO_CODE })];
  const store = createTestStore({ visits, services: { widget, syncStore } });
  startWidgetUpdates(store, store.services);
  return store;
}

function getSentCounts(store) {
  return store.services.widget.snapshots.map(({ countText }) => countText);
}

test.each([
  ["a mark", markVisit(CUENCA_VISIT), "2"],
  ["an unmark", unmarkVisit(TOLEDO_CODE), "0"],
  ["a scan import", importScannedVisits({ newVisits: [CUENCA_VISIT] }), "2"],
  ["a CSV import", importCsvVisits([CUENCA_VISIT]), "2"],
  ["a merged backup", mergeBackupVisits([CUENCA_VISIT]), "2"],
  ["a replacing backup", replaceVisits([]), "0"],
  ["sync", syncNow(), "2"],
  ["Delete all data", deleteAllData(), "0"],
])("the widget is updated after %s", async (description, action, expectedCount) => {
  const store = createStoreWithOneVisit();

  await store.dispatch(action);

  expect(getSentCounts(store).at(-1)).toBe(expectedCount);
});

test("the widget follows a mark and its Undo", () => {
  const store = createStoreWithOneVisit();

  store.dispatch(undoChange(store.dispatch(markVisit(CUENCA_VISIT))));

  expect(getSentCounts(store)).toEqual(["1", "2", "1"]);
});

test("an edit that keeps the count sends no snapshot after the one at launch", () => {
  const store = createStoreWithOneVisit();

  store.dispatch(setVisitNote({ municipalityCode: TOLEDO_CODE, note: "Marzipan" }));

  expect(getSentCounts(store)).toEqual(["1"]);
});

test("a failed update is sent again at the next store update", async () => {
  const store = createStoreWithOneVisit(createFakeWidget({ failureCount: 1 }));
  await new Promise(setImmediate);

  store.dispatch(setVisitNote({ municipalityCode: TOLEDO_CODE, note: "Marzipan" }));

  expect(getSentCounts(store)).toEqual(["1"]);
});
