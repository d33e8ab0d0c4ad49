import { createFakeCloudStorage } from "../../dev/standIns/createFakeCloudStorage";
import { createFakeIdGenerator } from "../../dev/standIns/createFakeIdGenerator";
import { createFakeStorage } from "../../dev/standIns/createFakeStorage";
import fixture from "../../test/fixtures/sync-file-v1.json";
import { createTestStore } from "../../test/helpers/createTestStore";
import { syncNow } from "../redux/syncActions";
import { markVisit } from "../redux/visitActions";
import { selectVisit, selectVisitPhotos } from "../redux/visitSelectors";
import { CLOUD_TIMEOUT_MS, MAX_DOWNLOAD_ATTEMPT_COUNT, createFileSyncStore } from "./createFileSyncStore";

const FILE_NAME = "visits-first.json";

let cloudStorage;

function createSyncStore(storage = createFakeStorage()) {
  return createFileSyncStore({ cloudStorage, storage, idGenerator: createFakeIdGenerator() });
}

const createOwnerSyncStore = () => createSyncStore(createFakeStorage({ entries: { installationId: "first" } }));

beforeEach(async () => {
  cloudStorage = createFakeCloudStorage();
  await cloudStorage.writeFile(FILE_NAME, JSON.stringify(fixture));
});

afterEach(() => {
  jest.useRealTimers();
});

describe("the version 1 fixture", () => {
  test("syncs into an empty store", async () => {
    const store = createTestStore({ services: { syncStore: createSyncStore() } });

    await store.dispatch(syncNow());

    const state = store.getState();
    expect(selectVisit(state, "45168")).toMatchObject({ date: "2020-05-09", note: 'Mazapán y "migas"\nal atardecer' });
    expect(selectVisitPhotos(state, "45168")).toMatchObject([{ creationTime: 1589047200000, thumbPath: null }]);
    expect(selectVisit(state, "28079")).toBeUndefined();
  });

  test("is what the app writes for the same records", async () => {
    const store = createTestStore({ services: { syncStore: createOwnerSyncStore() } });
    await store.dispatch(syncNow());

    cloudStorage.files.clear();
    await store.dispatch(syncNow());

    expect(JSON.parse(await cloudStorage.readFile(FILE_NAME))).toEqual(fixture);
  });
});

describe("on a restored device that inherited the installation id", () => {
  test("the own file is merged before it is overwritten", async () => {
    const store = createTestStore({ services: { syncStore: createOwnerSyncStore() } });
    store.dispatch(markVisit({ municipalityCode: "39075" }));

    await store.dispatch(syncNow());

    expect(JSON.parse(await cloudStorage.readFile(FILE_NAME)).visits).toHaveLength(fixture.visits.length + 1);
  });

  test("a push is refused when the own file changed after the pull", async () => {
    const syncStore = createOwnerSyncStore();
    await syncStore.pullVisits();

    await cloudStorage.writeFile(FILE_NAME, JSON.stringify(fixture));

    await expect(syncStore.pushVisits([])).rejects.toThrow(`"${FILE_NAME}" must be pulled`);
  });
});

test("the file name is the same after a relaunch", async () => {
  const storage = createFakeStorage();
  await createSyncStore(storage).pushVisits([]);
  const relaunchedSyncStore = createFileSyncStore({ cloudStorage, storage, idGenerator: { createId: () => "unused" } });

  await relaunchedSyncStore.pullVisits();
  await relaunchedSyncStore.pushVisits([]);

  expect(cloudStorage.files.size).toBe(2);
});

test("a pull starts the download of a placeholder, and a later pull reads it", async () => {
  const syncStore = createSyncStore();
  cloudStorage.files.get(FILE_NAME).isDownloaded = false;

  await syncStore.pullVisits();
  cloudStorage.finishDownloads();

  expect(await syncStore.pullVisits()).toMatchObject({ visits: fixture.visits, skipReasons: [] });
});

test("an unchanged file is read once", async () => {
  const syncStore = createSyncStore();
  jest.spyOn(cloudStorage, "readFile");

  await syncStore.pullVisits();
  await syncStore.pullVisits();

  expect(cloudStorage.readFile).toHaveBeenCalledTimes(1);
});

test("a read that times out counts as not downloaded", async () => {
  jest.useFakeTimers();
  jest.spyOn(cloudStorage, "readFile").mockReturnValue(new Promise(() => {}));

  const pull = createSyncStore().pullVisits();
  await jest.advanceTimersByTimeAsync(CLOUD_TIMEOUT_MS);

  expect(await pull).toMatchObject({ visits: [], skipReasons: ["notDownloaded"] });
});

test("an own file that never becomes readable stops blocking pushes and is kept", async () => {
  const syncStore = createOwnerSyncStore();
  jest.spyOn(cloudStorage, "readFile").mockRejectedValue(new Error("Read error"));
  for (let attempt = 0; attempt <= MAX_DOWNLOAD_ATTEMPT_COUNT; attempt += 1) await syncStore.pullVisits();

  await syncStore.pushVisits([]);

  expect(Array.from(cloudStorage.files.values(), ({ text }) => JSON.parse(text).visits)).toEqual([fixture.visits, []]);
});

test("removeOtherFiles keeps a file that changed after the pull", async () => {
  const syncStore = createSyncStore();
  await syncStore.pullVisits();
  await cloudStorage.writeFile(FILE_NAME, JSON.stringify(fixture));

  expect(await syncStore.removeOtherFiles()).toEqual({ remainingCount: 1 });
  expect(cloudStorage.files.has(FILE_NAME)).toBe(true);
});
