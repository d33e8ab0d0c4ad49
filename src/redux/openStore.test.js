import { createFakeStorage } from "../../dev/standIns/createFakeStorage";
import fixtureEntries from "../../test/fixtures/storage-v1.json";
import { createStoreServices } from "../../test/helpers/createTestStore";
import { deleteAllData } from "./deleteAllData";
import { StoredDataError } from "../visits/StoredDataError";
import { openStore } from "./openStore";
import { selectVisitedCodes } from "./progressSelectors";
import { readRawStoredData } from "./readRawStoredData";
import { selectRecentPlaces } from "./recentSearchesSlice";
import { selectSettings, setMapMode, setSyncEnabled } from "./settingsSlice";
import { selectSyncState } from "./syncSlice";
import { markVisit } from "./visitActions";
import { selectVisit, selectVisitPhotos } from "./visitSelectors";
import { selectCachedSummary } from "./wikiCacheSlice";

const TOLEDO_CODE = "45168";

function createServices(storageOptions) {
  return createStoreServices({ storage: createFakeStorage({ entries: fixtureEntries, ...storageOptions }) });
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe("the version 1 fixture", () => {
  test("opens with its visits", async () => {
    const services = createServices();

    const state = (await openStore(services)).store.getState();

    expect(selectVisitedCodes(state, services.dataset)).toEqual(new Set(["09059", "28107", TOLEDO_CODE]));
    expect(selectVisit(state, TOLEDO_CODE)).toMatchObject({
      date: "2020-05-09",
      note: 'Mazapán y "migas"\nal atardecer',
    });
    expect(selectVisitPhotos(state, TOLEDO_CODE)).toMatchObject([
      { assetId: "ph://A1/L0/001", thumbPath: "photos/0b6f1c52-7d0e-4a55-9a41-3c1f6a2e8d01.jpg" },
    ]);
  });

  test("opens with its other slices", async () => {
    const services = createServices();

    const state = (await openStore(services)).store.getState();

    expect(selectSettings(state)).toEqual({
      mapMode: "overlay",
      syncEnabled: false,
      lastScanAt: "2026-05-09T18:01:00.000Z",
    });
    expect(selectSyncState(state).lastSyncedAt).toBe("2026-05-09T18:12:00.000Z");
    expect(selectRecentPlaces(state, services.dataset)).toMatchObject([{ label: "Toledo" }]);
    expect(selectCachedSummary(state, TOLEDO_CODE).extract).toBe("Ciudad a orillas del Tajo.");
  });

  test("is not rewritten by a launch", async () => {
    const services = createServices();
    jest.spyOn(services.storage, "setItem");

    await openStore(services);
    await jest.runAllTimersAsync();

    expect(services.storage.setItem).not.toHaveBeenCalled();
  });
});

describe("unreadable stored data", () => {
  const replaceEntry = (key, text) => ({ entries: { ...fixtureEntries, [key]: text } });
  const truncateEntry = (key) => replaceEntry(key, fixtureEntries[key].slice(0, -9));
  const removeEntry = (key) => ({
    entries: Object.fromEntries(Object.entries(fixtureEntries).filter(([name]) => name !== key)),
  });

  test.each([
    ["a truncated shard", "corrupt", truncateEntry("visits:45:6")],
    ["a truncated manifest", "corrupt", truncateEntry("persist:visits")],
    ["truncated settings", "corrupt", truncateEntry("persist:settings")],
    ["an empty manifest", "corrupt", replaceEntry("persist:visits", "")],
    ["a null manifest", "corrupt", replaceEntry("persist:visits", "null")],
    ["a manifest without revisions", "corrupt", replaceEntry("persist:visits", '{"version":1,"state":{}}')],
    ["an incomplete record", "corrupt", replaceEntry("visits:45:6", '[{"municipalityCode":"45168"}]')],
    ["a missing shard", "corrupt", removeEntry("visits:45:6")],
    ["a missing manifest", "corrupt", removeEntry("persist:visits")],
    ["a failing read", "readFailed", { failingMethods: ["getItem"] }],
    ["a failing key listing", "readFailed", { failingMethods: ["getAllKeys"] }],
    ["a newer visits version", "newerVersion", replaceEntry("persist:visits", '{"version":2}')],
    ["a newer settings version", "newerVersion", replaceEntry("persist:settings", '{"version":2,"state":{}}')],
  ])("%s rejects as %s and leaves every byte untouched", async (_description, reason, storageOptions) => {
    const services = createServices(storageOptions);
    const expectedEntries = services.storage.getEntries();

    const error = await openStore(services).catch((openError) => openError);
    services.appLifecycle.setState("background");
    await jest.runAllTimersAsync();

    expect(error).toBeInstanceOf(StoredDataError);
    expect(error.reason).toBe(reason);
    expect(services.storage.getEntries()).toEqual(expectedEntries);
  });

  test.each(["persist:wikiCache", "persist:recentSearches", "persist:completions"])(
    "a truncated %s does not block the visits",
    async (key) => {
      const { store } = await openStore(createServices(truncateEntry(key)));

      expect(selectVisit(store.getState(), TOLEDO_CODE)).toBeDefined();
    },
  );

  test("opens on a retry once reads work again", async () => {
    const services = createServices({ failingMethods: ["getItem"] });
    await expect(openStore(services)).rejects.toThrow('key "persist:visits"');

    services.storage.setFailingMethods([]);
    const { store } = await openStore(services);

    expect(selectVisit(store.getState(), TOLEDO_CODE)).toBeDefined();
  });

  test("readRawStoredData returns every value as stored", async () => {
    const { entries } = truncateEntry("visits:45:6");

    expect(JSON.parse(await readRawStoredData(createFakeStorage({ entries })))).toEqual({ entries, readErrors: {} });
  });

  test("readRawStoredData continues after a key that cannot be read", async () => {
    const storage = createFakeStorage({ entries: { first: "1", second: "2" } });
    jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("I/O error"));

    expect(JSON.parse(await readRawStoredData(storage))).toEqual({
      entries: { second: "2" },
      readErrors: { first: "I/O error" },
    });
  });
});

describe("a relaunch", () => {
  test("has the changes made just before closeStore", async () => {
    const services = createStoreServices();
    const { store, closeStore } = await openStore(services);
    store.dispatch(setSyncEnabled(false));
    store.dispatch(markVisit({ municipalityCode: TOLEDO_CODE }));
    store.dispatch(setMapMode("overlay"));

    closeStore();
    const state = (await openStore(services)).store.getState();

    expect(selectVisit(state, TOLEDO_CODE)).toMatchObject({ date: "2026-10-12" });
    expect(selectSettings(state).mapMode).toBe("overlay");
  });

  test("still removes other installations' files after Delete all data with sync off", async () => {
    const services = createServices();
    services.syncStore.files.set("other", { visits: JSON.parse(fixtureEntries["visits:45:6"]) });
    const firstLaunch = await openStore(services);
    await firstLaunch.store.dispatch(deleteAllData());
    firstLaunch.closeStore();

    const { store } = await openStore(services);
    store.dispatch(setSyncEnabled(true));
    await jest.advanceTimersByTimeAsync(0);

    expect(Array.from(services.syncStore.files.keys())).toEqual(["own"]);
  });
});
