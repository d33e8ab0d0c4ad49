import { buildStoredEntries } from "../../../dev/buildStoredEntries";
import { buildVisit } from "../../../dev/sampleVisits";
import { createFakeStorage } from "../../../dev/standIns/createFakeStorage";
import { createStoreServices } from "../../../test/helpers/createTestStore";
import { selectSettings } from "../settingsSlice";
import { syncNow } from "../syncActions";
import { selectVisit, selectVisitRecords } from "../visitSelectors";
import { createPersistedStore } from "./createPersistedStore";
import { quarantineCorruptData } from "./quarantine";

const madridVisit = buildVisit({ municipalityCode: "28079" });
const toledoVisit = buildVisit({ municipalityCode: "45168", note: "Sunset" });
const entries = buildStoredEntries({ visits: [madridVisit, toledoVisit] });
const truncatedShard = entries["visits:45:1"].slice(0, -9);

function createServices(changedEntries) {
  return createStoreServices({ storage: createFakeStorage({ entries: { ...entries, ...changedEntries } }) });
}

async function quarantineAndOpen(services) {
  await quarantineCorruptData(services);
  return (await createPersistedStore(services)).store;
}

const getRecords = (store) => Object.values(selectVisitRecords(store.getState()));

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test("a corrupt shard leaves the visits of the other shards", async () => {
  const store = await quarantineAndOpen(createServices({ "visits:45:1": truncatedShard }));

  expect(getRecords(store)).toEqual([madridVisit]);
});

test("a corrupt manifest is rebuilt from the latest revision of each shard", async () => {
  const editedVisit = { ...toledoVisit, note: "Rain" };
  const services = createServices({ "persist:visits": "{", "visits:45:10": JSON.stringify([editedVisit]) });

  const store = await quarantineAndOpen(services);

  expect(getRecords(store)).toEqual([madridVisit, editedVisit]);
});

test("corrupt settings leave sync off", async () => {
  const store = await quarantineAndOpen(createServices({ "persist:settings": "{" }));

  expect(selectSettings(store.getState())).toEqual({ mapMode: "own", syncEnabled: false, lastScanAt: null });
});

describe("after a sync", () => {
  let services;
  let store;

  beforeEach(async () => {
    services = createServices({ "visits:45:1": truncatedShard });
    await services.syncStore.pushVisits([madridVisit, toledoVisit]);
    store = await quarantineAndOpen(services);
    await store.dispatch(syncNow());
    await jest.runAllTimersAsync();
  });

  test("the visits of the corrupt shard are back", () => {
    expect(selectVisit(store.getState(), "45168")).toEqual(toledoVisit);
  });

  test("storage still holds the corrupt value", () => {
    expect(Object.values(services.storage.getEntries())).toContain(truncatedShard);
  });
});

test("a second quarantine of one key keeps both values", async () => {
  const services = createServices({ "visits:45:1": "[first" });
  await quarantineCorruptData(services);
  await services.storage.setItem("visits:45:1", "[second");

  await quarantineCorruptData(services);

  expect(Object.values(services.storage.getEntries())).toEqual(expect.arrayContaining(["[first", "[second"]));
});

test.each([
  ["the copy cannot be written", {}, ["setItem"]],
  ["a read fails", {}, ["getItem"]],
  ["another key has a newer version", { "persist:settings": '{"version":2}' }, []],
])("nothing changes when %s", async (_description, changedEntries, failingMethods) => {
  const services = createServices({ "visits:45:1": truncatedShard, ...changedEntries });
  const expectedEntries = services.storage.getEntries();
  services.storage.setFailingMethods(failingMethods);

  await expect(quarantineCorruptData(services)).rejects.toThrow();

  expect(services.storage.getEntries()).toEqual(expectedEntries);
});
