import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { SCENARIO_START_TIME as NOW } from "../../dev/standIns/createFakeClock";
import { pauseNextCall } from "../../test/helpers/createTestAccount";
import { createTestStore } from "../../test/helpers/createTestStore";
import { setLocalPhotoFields } from "./photoActions";
import { setSyncEnabled } from "./settingsSlice";
import { syncNow } from "./syncActions";
import { selectSyncState } from "./syncSlice";
import { selectVisitRecords } from "./visitSelectors";

const photo = buildPhoto({ thumbPath: "photos/a.jpg", localAssetId: "ph://local" });
const visit = buildVisit({ municipalityCode: "45168", photos: [photo] });

let store;
let syncStore;

beforeEach(() => {
  store = createTestStore({ visits: [visit] });
  syncStore = store.services.syncStore;
  jest.spyOn(syncStore, "pullVisits");
  jest.spyOn(syncStore, "pushVisits");
});

test("a successful run sets the status and the time", async () => {
  await store.dispatch(syncNow());

  expect(selectSyncState(store.getState())).toMatchObject({ status: "on", isSyncing: false, lastSyncedAt: NOW });
});

test("nothing is pulled while sync is off", async () => {
  store.dispatch(setSyncEnabled(false));

  await store.dispatch(syncNow());

  expect(syncStore.pullVisits).not.toHaveBeenCalled();
  expect(selectSyncState(store.getState()).status).toBe("off");
});

test("nothing is pushed when sync is switched off during the pull", async () => {
  const pull = pauseNextCall(syncStore, "pullVisits");
  const run = store.dispatch(syncNow());
  await pull.started;

  store.dispatch(setSyncEnabled(false));
  pull.resume();
  await run;

  expect(syncStore.pushVisits).not.toHaveBeenCalled();
});

test.each([
  ["the user is signed out", () => syncStore.setStatus("unavailable")],
  ["the pull fails", () => syncStore.setFailingMethods(["pullVisits"])],
  ["the push is refused", () => syncStore.setFailingMethods(["pushVisits"])],
])("the status is unavailable when %s", async (_description, setFailure) => {
  setFailure();

  await store.dispatch(syncNow());

  expect(selectSyncState(store.getState())).toMatchObject({
    status: "unavailable",
    isSyncing: false,
    lastSyncedAt: null,
  });
});

test("a run with no change pushes nothing and leaves the records object as it is", async () => {
  await store.dispatch(syncNow());
  const records = selectVisitRecords(store.getState());

  await store.dispatch(syncNow());

  expect(syncStore.pushVisits).toHaveBeenCalledTimes(1);
  expect(selectVisitRecords(store.getState())).toBe(records);
});

test("a change of local photo fields is not pushed", async () => {
  await store.dispatch(syncNow());

  store.dispatch(setLocalPhotoFields({ municipalityCode: "45168", photoId: photo.id, thumbPath: "photos/b.jpg" }));
  await store.dispatch(syncNow());

  expect(syncStore.pushVisits).toHaveBeenCalledTimes(1);
});

test("a photo is pushed with its capture time and without its local fields", async () => {
  await store.dispatch(syncNow());

  const { thumbPath, localAssetId, ...expectedPhoto } = visit.photos[0];
  expect(syncStore.files.get("own").visits[0].photos).toEqual([expectedPhoto]);
});

test("visits are pushed again after the iCloud data was erased", async () => {
  await store.dispatch(syncNow());
  syncStore.files.clear();

  await store.dispatch(syncNow());

  expect(syncStore.files.get("own").visits).toHaveLength(1);
});

test("a code that the dataset lacks is kept and pushed", async () => {
  const unknownVisit = buildVisit({ municipalityCode: "99999" });
  syncStore.files.set("other", { visits: [unknownVisit] });

  await store.dispatch(syncNow());

  expect(syncStore.files.get("own").visits).toContainEqual(unknownVisit);
});

test("a file of a newer version is reported and does not stop the push", async () => {
  syncStore.files.set("other", { skipReason: "newerVersion" });

  await store.dispatch(syncNow());

  expect(selectSyncState(store.getState())).toMatchObject({ status: "on", needsAppUpdate: true });
  expect(syncStore.pushVisits).toHaveBeenCalledTimes(1);
});

test("requests made during a run wait for it and share one more run", async () => {
  const push = pauseNextCall(syncStore, "pushVisits");
  store.dispatch(syncNow());
  await push.started;

  const laterRuns = [store.dispatch(syncNow()), store.dispatch(syncNow())];
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(syncStore.pullVisits).toHaveBeenCalledTimes(1);

  push.resume();
  await Promise.all(laterRuns);
  expect(syncStore.pullVisits).toHaveBeenCalledTimes(2);
});
