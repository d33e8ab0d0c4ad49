import { buildStoredEntries } from "../../../dev/buildStoredEntries";
import { buildVisit } from "../../../dev/sampleVisits";
import { createFakeStorage } from "../../../dev/standIns/createFakeStorage";
import { pauseNextCall } from "../../../test/helpers/createTestAccount";
import { createStoreServices } from "../../../test/helpers/createTestStore";
import { deleteAllData } from "../deleteAllData";
import { replaceVisits } from "../importActions";
import { selectHasWriteFailed } from "../storageStatusSlice";
import { markVisit, setVisitNote, undoChange } from "../visitActions";
import { createPersistedStore } from "./createPersistedStore";
import { RETRY_DELAY_MS } from "./createWriteQueue";
import { readStoredData } from "./readStoredData";
import { isShardKey } from "./storedFormat";

const CODES = ["09059", "28079", "45168"];
const WRITE_DELAY_MS = 50;

const buildVisits = (note) => CODES.map((municipalityCode) => buildVisit({ municipalityCode, note }));
const editNote = (note) => setVisitNote({ municipalityCode: "45168", note });
const waitForWrites = () => jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
const runMicrotasks = () => new Promise(jest.requireActual("node:timers").setImmediate);

async function launchStore(entries = buildStoredEntries({ visits: buildVisits("Old") })) {
  const services = createStoreServices({ storage: createFakeStorage({ entries }) });
  const { store } = await createPersistedStore(services);
  await waitForWrites();
  return { store, ...services };
}

async function readSavedNotes(storage) {
  const { records } = (await readStoredData(storage)).sliceStates.visits;
  return CODES.map((code) => records[code]?.note);
}

/** Returns an array that receives the content of `storage` after each write: what a kill at that point would leave. */
function recordSnapshots(storage) {
  const snapshots = [];
  for (const methodName of ["setItem", "removeItem"]) {
    const method = storage[methodName];
    storage[methodName] = async (...methodArguments) => {
      await method(...methodArguments);
      snapshots.push(storage.getEntries());
    };
  }
  return snapshots;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test("an edit writes one shard and then the manifest", async () => {
  const { store, storage } = await launchStore();
  jest.spyOn(storage, "setItem");

  store.dispatch(editNote("New"));
  await waitForWrites();

  expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual(["visits:45:2", "persist:visits"]);
});

test("an edit made during a write is saved next", async () => {
  const { store, storage } = await launchStore();
  const write = pauseNextCall(storage, "setItem");
  store.dispatch(editNote("First"));
  await waitForWrites();

  store.dispatch(editNote("Second"));
  await waitForWrites();
  write.resume();
  await runMicrotasks();

  expect(await readSavedNotes(storage)).toEqual(["Old", "Old", "Second"]);
});

test("undoing a shard's only visit removes the shard", async () => {
  const { store, storage } = await launchStore({});
  const change = store.dispatch(markVisit({ municipalityCode: "45168" }));
  await waitForWrites();

  store.dispatch(undoChange(change));
  await waitForWrites();

  expect((await storage.getAllKeys()).filter(isShardKey)).toEqual([]);
  expect(await readSavedNotes(storage)).toEqual([undefined, undefined, undefined]);
});

describe("a kill during a write of several shards", () => {
  test.each([
    ["the first write", {}, ",,"],
    ["a later write", undefined, "Old,Old,Old"],
  ])("at any point of %s leaves all old records or all new ones", async (_description, entries, oldNotes) => {
    const { store, storage } = await launchStore(entries);
    const snapshots = recordSnapshots(storage);

    store.dispatch(replaceVisits(buildVisits("New")));
    await waitForWrites();

    const outcomes = await Promise.all(
      snapshots.map((snapshot) => readSavedNotes(createFakeStorage({ entries: snapshot }))),
    );
    expect(new Set(outcomes.map(String))).toEqual(new Set([oldNotes, "New,New,New"]));
  });

  test("leaves shards that the next write removes", async () => {
    const entries = { ...buildStoredEntries({ visits: buildVisits("Old") }), "visits:28:2": "[" };
    const { store, storage } = await launchStore(entries);

    store.dispatch(editNote("New"));
    await waitForWrites();

    expect((await storage.getAllKeys()).filter(isShardKey)).toEqual(["visits:28:1", "visits:09:1", "visits:45:2"]);
  });
});

describe("with timers suspended", () => {
  test.each(["inactive", "background"])("an edit is saved when the app becomes %s", async (appState) => {
    const { store, storage, appLifecycle } = await launchStore();

    store.dispatch(editNote("New"));
    appLifecycle.setState(appState);
    await runMicrotasks();

    expect(await readSavedNotes(storage)).toEqual(["Old", "Old", "New"]);
  });

  test("an edit from a later lifecycle listener is saved", async () => {
    const { store, storage, appLifecycle } = await launchStore();
    appLifecycle.subscribe(() => store.dispatch(editNote("New")));

    appLifecycle.setState("background");
    await runMicrotasks();

    expect(await readSavedNotes(storage)).toEqual(["Old", "Old", "New"]);
  });
});

describe("a failed write", () => {
  async function launchAndFailWrite() {
    const launch = await launchStore();
    launch.storage.setFailingMethods(["setItem"]);
    launch.store.dispatch(editNote("New"));
    await waitForWrites();
    return launch;
  }

  test("is reported for as long as retries fail", async () => {
    const { store } = await launchAndFailWrite();

    await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);

    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  test("is retried until it succeeds, which clears the report", async () => {
    const { store, storage } = await launchAndFailWrite();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    storage.setFailingMethods([]);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(await readSavedNotes(storage)).toEqual(["Old", "Old", "New"]);
    expect(selectHasWriteFailed(store.getState())).toBe(false);
  });

  test("is retried at once when the app leaves the foreground", async () => {
    const { storage, appLifecycle } = await launchAndFailWrite();

    storage.setFailingMethods([]);
    appLifecycle.setState("background");
    await runMicrotasks();

    expect(await readSavedNotes(storage)).toEqual(["Old", "Old", "New"]);
  });
});

test("compaction after Delete all data waits for a failed save to succeed", async () => {
  const { store, storage } = await launchStore();
  storage.setFailingMethods(["setItem"]);
  await store.dispatch(deleteAllData());
  await waitForWrites();

  storage.setFailingMethods([]);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(storage.compactions).toHaveLength(1);
  expect(JSON.stringify(storage.compactions)).not.toContain("Old");
});
