import { buildProvinceVisitsExcept } from "../../dev/buildProvinceVisitsExcept";
import { buildVisit } from "../../dev/sampleVisits";
import { SCENARIO_START_TIME } from "../../dev/standIns/createFakeClock";
import { createFakeSyncStore } from "../../dev/standIns/createFakeSyncStore";
import { createTestStore } from "../../test/helpers/createTestStore";
import { testDataset } from "../../test/helpers/testDataset";
import { selectCelebration } from "./celebrationSlice";
import { selectCompletionRecords } from "./completionsSlice";
import { importCsvVisits, importScannedVisits, mergeBackupVisits, replaceVisits } from "./importActions";
import { startCompletionTracking } from "./startCompletionTracking";
import { syncNow } from "./syncActions";
import { markVisit, undoChange, unmarkVisit } from "./visitActions";

const CADIZ_CODE = "11";
const TARIFA_CODE = "11035";
const LAST_VISIT = buildVisit({ municipalityCode: TARIFA_CODE });
const OTHER_VISITS = buildProvinceVisitsExcept(testDataset, TARIFA_CODE);
const ALL_VISITS = [...OTHER_VISITS, LAST_VISIT];

function createTrackedStore(visits) {
  const syncStore = createFakeSyncStore({ files: new Map([["tablet", { visits: [LAST_VISIT] }]]) });
  const store = createTestStore({ visits, services: { syncStore } });
  startCompletionTracking(store, store.services);
  return store;
}

function getCelebratedCodes(store) {
  return selectCelebration(store.getState()).provinceCodes;
}

test.each([
  ["a mark", markVisit(LAST_VISIT)],
  ["a scan import", importScannedVisits({ newVisits: [LAST_VISIT] })],
  ["a CSV import", importCsvVisits([LAST_VISIT])],
])("%s that completes a province celebrates it", (description, action) => {
  const store = createTrackedStore(OTHER_VISITS);

  store.dispatch(action);

  expect(getCelebratedCodes(store)).toEqual([CADIZ_CODE]);
  expect(selectCompletionRecords(store.getState())[CADIZ_CODE].celebratedAt).toBe(SCENARIO_START_TIME);
});

test.each([
  ["sync", syncNow()],
  ["a merged backup", mergeBackupVisits([LAST_VISIT])],
  ["a replacing backup", replaceVisits(ALL_VISITS)],
])("%s completes a province without a celebration", async (description, action) => {
  const store = createTrackedStore(OTHER_VISITS);

  await store.dispatch(action);

  expect(getCelebratedCodes(store)).toEqual([]);
  expect(selectCompletionRecords(store.getState())[CADIZ_CODE].celebratedAt).toBeNull();
});

test("a mark elsewhere does not celebrate a province that was complete at launch", () => {
  const store = createTrackedStore(ALL_VISITS);

  store.dispatch(markVisit({ municipalityCode: "45168" }));

  expect(getCelebratedCodes(store)).toEqual([]);
});

test("an unmark clears celebratedAt", () => {
  const store = createTrackedStore(OTHER_VISITS);
  store.dispatch(markVisit(LAST_VISIT));

  store.dispatch(unmarkVisit(TARIFA_CODE));

  expect(selectCompletionRecords(store.getState())).toEqual({});
});

test("Undo of the completing mark ends its celebration", () => {
  const store = createTrackedStore(OTHER_VISITS);
  const change = store.dispatch(markVisit(LAST_VISIT));

  store.dispatch(undoChange(change));

  expect(getCelebratedCodes(store)).toEqual([]);
});

test("Undo of an unmark does not celebrate", () => {
  const store = createTrackedStore(ALL_VISITS);
  const change = store.dispatch(unmarkVisit(TARIFA_CODE));

  store.dispatch(undoChange(change));

  expect(getCelebratedCodes(store)).toEqual([]);
});
