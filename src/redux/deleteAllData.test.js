import { buildStoredPhotoIndex } from "../../dev/samplePhotos/buildStoredPhotoIndex";
import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { createFakeStorage } from "../../dev/standIns/createFakeStorage";
import { createTestAccount, syncDevices } from "../../test/helpers/createTestAccount";
import { createTestStore } from "../../test/helpers/createTestStore";
import { deleteAllData } from "./deleteAllData";
import { quarantineCorruptData } from "./persistence/quarantine";
import { selectSettings, setSyncEnabled } from "./settingsSlice";
import { markVisit, unmarkVisit } from "./visitActions";
import { selectVisitRecords, selectWasUnmarkedByUser } from "./visitSelectors";

const TOLEDO_CODE = "45168";
const visit = buildVisit({
  municipalityCode: TOLEDO_CODE,
  note: "Sunset",
  photos: [buildPhoto({ thumbPath: "a.jpg" })],
});

describe("on one device", () => {
  test("blanks every record, earlier tombstones included", async () => {
    const store = createTestStore({ visits: [{ ...visit, deleted: true }] });

    await store.dispatch(deleteAllData());

    expect(selectVisitRecords(store.getState())[TOLEDO_CODE]).toMatchObject({
      deleted: true,
      date: null,
      note: "",
      photos: [{ deleted: true, assetId: null, creationTime: null, thumbPath: null }],
    });
  });

  test("forgets that the user unmarked a municipality", async () => {
    const store = createTestStore({ visits: [visit] });
    store.dispatch(unmarkVisit(TOLEDO_CODE));

    await store.dispatch(deleteAllData());

    expect(selectWasUnmarkedByUser(store.getState(), TOLEDO_CODE)).toBe(false);
  });

  test("resets the time of the last scan and leaves sync off", async () => {
    const store = createTestStore({ settings: { syncEnabled: false, lastScanAt: "2026-01-01T00:00:00.000Z" } });

    await store.dispatch(deleteAllData());

    expect(selectSettings(store.getState())).toMatchObject({ syncEnabled: false, lastScanAt: null });
  });

  test("removes the photo index", async () => {
    const entries = buildStoredPhotoIndex([{ id: "ph://a", creationTime: 1e12, municipalityCode: TOLEDO_CODE }]);
    const store = createTestStore({ services: { storage: createFakeStorage({ entries }) } });

    await store.dispatch(deleteAllData());

    expect(store.services.storage.getEntries()).toEqual({});
  });

  test("removes a photo index whose manifest is unreadable", async () => {
    const entries = buildStoredPhotoIndex([{ id: "ph://a", creationTime: 1e12, municipalityCode: TOLEDO_CODE }]);
    const storage = createFakeStorage({ entries: { ...entries, photoIndex: "{" } });

    await createTestStore({ services: { storage } }).dispatch(deleteAllData());

    expect(storage.getEntries()).toEqual({});
  });

  test("removes quarantined values", async () => {
    const storage = createFakeStorage({ entries: { "visits:45:1": '[{"note":"Sunset' } });
    const store = createTestStore({ services: { storage } });
    await quarantineCorruptData(store.services);

    await store.dispatch(deleteAllData());

    expect(JSON.stringify(storage.getEntries())).not.toContain("Sunset");
  });

  test.each([
    ["photoFiles", "deleteAllCopies"],
    ["photoFiles", "clearImageCache"],
    ["files", "clearCache"],
  ])("deletes the visits and then rejects when %s.%s fails", async (serviceName, methodName) => {
    const store = createTestStore({ visits: [visit] });
    jest.spyOn(store.services[serviceName], methodName).mockRejectedValue(new Error("Permission denied"));

    await expect(store.dispatch(deleteAllData())).rejects.toThrow("Permission denied");
    expect(selectVisitRecords(store.getState())[TOLEDO_CODE].deleted).toBe(true);
  });
});

describe("with another device", () => {
  let account;
  let phone;
  let tablet;

  const getFileNames = () => Array.from(account.files.keys()).sort();

  async function deleteAndSync() {
    await phone.dispatch(deleteAllData());
    await syncDevices(phone);
  }

  beforeEach(async () => {
    account = createTestAccount();
    phone = account.addDevice();
    tablet = account.addDevice({ visits: [visit] });
    await syncDevices(tablet);
  });

  test("pulls first, so a visit that only the other device had is deleted there", async () => {
    await deleteAndSync();
    await syncDevices(tablet);

    expect(tablet.getVisit(TOLEDO_CODE)).toBeUndefined();
  });

  test("leaves no note in iCloud, with no further request to sync", async () => {
    await phone.dispatch(deleteAllData());
    await new Promise((resolve) => setTimeout(resolve, 0));

    expect(Array.from(account.files)).toMatchObject([["device-1", { visits: [{ deleted: true, note: "" }] }]]);
  });

  test("keeps the other file while the tombstones are not pushed", async () => {
    phone.services.syncStore.setFailingMethods(["pushVisits"]);

    await deleteAndSync();

    expect(getFileNames()).toEqual(["device-2"]);
  });

  test.each(["pushVisits", "removeOtherFiles"])(
    "removes the other file in a later run after %s failed",
    async (methodName) => {
      phone.services.syncStore.setFailingMethods([methodName]);
      await deleteAndSync();

      phone.services.syncStore.setFailingMethods([]);
      await syncDevices(phone);

      expect(getFileNames()).toEqual(["device-1"]);
    },
  );

  test("a deferred removal keeps a visit that the other device made after the deletion", async () => {
    phone.dispatch(setSyncEnabled(false));
    await deleteAndSync();
    tablet.dispatch(markVisit({ municipalityCode: "28079" }));

    phone.dispatch(setSyncEnabled(true));
    const newDevice = account.addDevice();
    await syncDevices(tablet, phone, newDevice);

    expect(newDevice.getVisit("28079")).toBeDefined();
  });

  test("a device that uploads its notes after the deletion erases them in its next sync", async () => {
    await deleteAndSync();
    await account.syncOffline(tablet);

    await syncDevices(tablet);

    expect(JSON.stringify(Array.from(account.files))).not.toContain(visit.note);
  });

  test("removes other files only once", async () => {
    await deleteAndSync();

    tablet.dispatch(markVisit({ municipalityCode: "28079" }));
    await syncDevices(tablet, phone);

    expect(getFileNames()).toEqual(["device-1", "device-2"]);
  });
});
