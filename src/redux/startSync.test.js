import { buildVisit } from "../../dev/sampleVisits";
import { pauseNextCall } from "../../test/helpers/createTestAccount";
import { createTestStore } from "../../test/helpers/createTestStore";
import { setSyncEnabled } from "./settingsSlice";
import { CHANGE_DEBOUNCE_MS, FIRST_RETRY_DELAY_MS, startSync } from "./startSync";
import { markVisit } from "./visitActions";
import { selectVisit } from "./visitSelectors";

let store;
let syncStore;
let stopSync;

const getRunCount = () => syncStore.getStatus.mock.calls.length;
const getPushedCodes = () => syncStore.files.get("own").visits.map((visit) => visit.municipalityCode);

async function launchSync() {
  stopSync = startSync(store, store.services);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  store = createTestStore();
  syncStore = store.services.syncStore;
  jest.spyOn(syncStore, "getStatus");
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

test("syncs once at launch, and the pulled visits start no further run", async () => {
  syncStore.files.set("other", { visits: [buildVisit({ municipalityCode: "45168" })] });

  await launchSync();
  await jest.runAllTimersAsync();

  expect(selectVisit(store.getState(), "45168")).toBeDefined();
  expect(getRunCount()).toBe(1);
});

test("syncs on returning to the foreground", async () => {
  await launchSync();

  store.services.appLifecycle.setState("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(getRunCount()).toBe(2);
});

test("syncs when sync is switched on", async () => {
  store.dispatch(setSyncEnabled(false));
  await launchSync();

  store.dispatch(setSyncEnabled(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(getRunCount()).toBe(1);
});

test("syncs once after a series of changes", async () => {
  await launchSync();

  store.dispatch(markVisit({ municipalityCode: "28079" }));
  await jest.advanceTimersByTimeAsync(CHANGE_DEBOUNCE_MS - 1);
  store.dispatch(markVisit({ municipalityCode: "45168" }));
  await jest.advanceTimersByTimeAsync(CHANGE_DEBOUNCE_MS);

  expect(getRunCount()).toBe(2);
  expect(getPushedCodes()).toEqual(["28079", "45168"]);
});

test("schedules another run for a change made during a push", async () => {
  store.dispatch(markVisit({ municipalityCode: "28079" }));
  const push = pauseNextCall(syncStore, "pushVisits");
  await launchSync();

  store.dispatch(markVisit({ municipalityCode: "45168" }));
  push.resume();
  await jest.advanceTimersByTimeAsync(CHANGE_DEBOUNCE_MS);

  expect(getPushedCodes()).toEqual(["28079", "45168"]);
});

test("pushes a pending change at once on entering the background", async () => {
  await launchSync();
  store.dispatch(markVisit({ municipalityCode: "45168" }));

  store.services.appLifecycle.setState("background");
  await jest.advanceTimersByTimeAsync(0);

  expect(getPushedCodes()).toEqual(["45168"]);
});

test("pulls again while a file is downloading", async () => {
  const visits = [buildVisit({ municipalityCode: "45168" })];
  syncStore.files.set("other", { visits, skipReason: "notDownloaded" });
  await launchSync();

  syncStore.files.set("other", { visits });
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(selectVisit(store.getState(), "45168")).toBeDefined();
});

test("doubles the delay between retries of a failing run", async () => {
  syncStore.setFailingMethods(["pullVisits"]);
  await launchSync();

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS * (1 + 2 + 4));

  expect(getRunCount()).toBe(4);
});

test("starts no run after it is stopped", async () => {
  await launchSync();
  store.dispatch(markVisit({ municipalityCode: "45168" }));

  stopSync();
  store.services.appLifecycle.setState("active");
  await jest.runAllTimersAsync();

  expect(getRunCount()).toBe(1);
});
