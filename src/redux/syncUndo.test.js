import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { createSyncedDevices, syncDevices } from "../../test/helpers/createTestAccount";
import { deleteAllData } from "./deleteAllData";
import { importCsvVisits, importScannedVisits, mergeBackupVisits, replaceVisits } from "./importActions";
import { markVisit, setVisitNote, undoChange, unmarkVisit } from "./visitActions";

const municipalityCode = "45168";
const content = { date: "2020-05-09", note: "Sunset", photos: [{ ...buildPhoto(), deleted: false }] };
const visit = buildVisit({ municipalityCode, ...content });

let account;
let phone;
let tablet;

beforeEach(async () => {
  ({ account, phone, tablet } = await createSyncedDevices([visit]));
});

test("unmark, sync, Undo, sync brings the visit back with its note and photos", async () => {
  const change = phone.dispatch(unmarkVisit(municipalityCode));
  await syncDevices(phone, tablet);

  phone.dispatch(undoChange(change));
  await syncDevices(phone, tablet);

  expect(phone.getVisit(municipalityCode)).toMatchObject(content);
  expect(tablet.getVisit(municipalityCode)).toMatchObject(content);
});

describe("mark and Undo on a new device keeps the other device's visit", () => {
  async function markAndUndo(runInBetween) {
    const newDevice = account.addDevice();
    const change = newDevice.dispatch(markVisit({ municipalityCode }));
    await runInBetween?.(newDevice);
    newDevice.dispatch(undoChange(change));
    delete account.files.get("device-1").skipReason;
    await syncDevices(newDevice, phone);
  }

  test("when it has not pulled", async () => {
    await markAndUndo();

    expect(phone.getVisit(municipalityCode)).toMatchObject(content);
  });

  test("when its first sync runs in between", async () => {
    await markAndUndo(syncDevices);

    expect(phone.getVisit(municipalityCode)).toMatchObject(content);
  });

  test("when a sync in between finds the other file not downloaded", async () => {
    account.files.get("device-1").skipReason = "notDownloaded";

    await markAndUndo(syncDevices);

    expect(phone.getVisit(municipalityCode)).toMatchObject(content);
  });
});

describe("on a new device that pushes before iCloud lists the other files", () => {
  async function writeAndUndoOffline(action) {
    const newDevice = account.addDevice();
    const change = newDevice.dispatch(action);
    await account.syncOffline(newDevice);
    newDevice.dispatch(undoChange(change));
    await account.syncOffline(newDevice);
    return newDevice;
  }

  test.each([
    ["mark", markVisit({ municipalityCode })],
    ["CSV import", importCsvVisits([{ municipalityCode, date: "1998", note: "School trip" }])],
    ["Merge import", mergeBackupVisits([visit])],
    ["Replace import", replaceVisits([visit])],
  ])("Undo of a %s keeps the other device's visit", async (_name, action) => {
    const newDevice = await writeAndUndoOffline(action);

    await syncDevices(phone, newDevice);

    expect(phone.getVisit(municipalityCode)).toMatchObject(content);
    expect(newDevice.getVisit(municipalityCode)).toMatchObject(content);
  });

  test("Undo of a mark does not revive a visit that another device unmarked", async () => {
    tablet.dispatch(unmarkVisit(municipalityCode));
    await syncDevices(tablet);
    const newDevice = await writeAndUndoOffline(markVisit({ municipalityCode }));

    await syncDevices(newDevice, phone);

    expect(phone.getVisit(municipalityCode)).toBeUndefined();
  });
});

test("Undo of a first mark that was pushed unmarks it on the other device", async () => {
  const change = phone.dispatch(markVisit({ municipalityCode: "28079" }));
  await syncDevices(phone, tablet);

  phone.dispatch(undoChange(change));
  await syncDevices(phone, tablet);

  expect(tablet.getVisit("28079")).toBeUndefined();
});

test("Undo of a scan import keeps a visit that the other device imported from the same photos", async () => {
  const scanImport = importScannedVisits({ newVisits: [{ municipalityCode: "28079", date: "2016-08-01" }] });
  phone.dispatch(scanImport);
  const change = tablet.dispatch(scanImport);
  await syncDevices(phone, tablet);

  tablet.dispatch(undoChange(change));
  await syncDevices(tablet, phone);

  expect(phone.getVisit("28079")).toMatchObject({ date: "2016-08-01" });
});

describe("mark and Undo over an outdated tombstone keeps the visit that the other device restored", () => {
  let change;

  beforeEach(async () => {
    await phone.dispatch(deleteAllData());
    await syncDevices(phone, tablet);
    phone.dispatch(replaceVisits([visit]));
    await syncDevices(phone);
    change = tablet.dispatch(markVisit({ municipalityCode }));
  });

  test("when it has not pulled", async () => {
    tablet.dispatch(undoChange(change));
    await syncDevices(tablet, phone);

    expect(phone.getVisit(municipalityCode)).toMatchObject(content);
  });

  test("when a sync runs in between", async () => {
    await syncDevices(tablet);

    tablet.dispatch(undoChange(change));
    await syncDevices(tablet, phone);

    expect(phone.getVisit(municipalityCode)).toMatchObject(content);
  });
});

describe("an import and its Undo on a stale device", () => {
  const olderVisit = { ...visit, note: "Dawn" };

  beforeEach(async () => {
    phone.dispatch(setVisitNote({ municipalityCode, note: "Rain" }));
    await syncDevices(phone);
  });

  test("keep a newer note when the import was never pushed", async () => {
    tablet.dispatch(undoChange(tablet.dispatch(replaceVisits([olderVisit]))));
    await syncDevices(tablet, phone);

    expect(phone.getVisit(municipalityCode).note).toBe("Rain");
  });

  test("keep a newer note when the import was pushed and did not change that note", async () => {
    const change = tablet.dispatch(replaceVisits([visit]));
    await account.syncOffline(tablet);

    tablet.dispatch(undoChange(change));
    await syncDevices(tablet, phone);

    expect(phone.getVisit(municipalityCode).note).toBe("Rain");
  });

  test("do not revive a visit that the other device unmarked", async () => {
    phone.dispatch(unmarkVisit(municipalityCode));

    tablet.dispatch(undoChange(tablet.dispatch(replaceVisits([]))));
    await syncDevices(tablet, phone);

    expect(phone.getVisit(municipalityCode)).toBeUndefined();
  });
});

test("Undo of a backup import that was pushed leaves its visits on no device", async () => {
  const change = phone.dispatch(mergeBackupVisits([buildVisit({ municipalityCode: "28079", note: "Prado" })]));
  await syncDevices(phone);

  phone.dispatch(undoChange(change));
  await syncDevices(phone, tablet, phone);

  expect([phone.getVisit("28079"), tablet.getVisit("28079")]).toEqual([undefined, undefined]);
});
