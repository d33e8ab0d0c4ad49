import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { createSyncedDevices, pauseNextCall, syncDevices } from "../../test/helpers/createTestAccount";
import { deleteAllData } from "./deleteAllData";
import { importScannedVisits, replaceVisits } from "./importActions";
import { attachPhoto, movePhotoToFront, removePhoto } from "./photoActions";
import { markVisit, setVisitDate, setVisitNote, unmarkVisit } from "./visitActions";
import { selectVisitPhotos } from "./visitSelectors";

const HOUR_MS = 3_600_000;
const municipalityCode = "45168";
const photos = [buildPhoto({ id: "a" }), buildPhoto({ id: "b" })];
const content = { date: "2020-05-09", note: "Sunset", photos: photos.map((photo) => ({ ...photo, deleted: false })) };
const visit = buildVisit({ municipalityCode, ...content });
const scanImport = importScannedVisits({ newVisits: [{ municipalityCode, date: "2016-08-01" }] });

const getPhotoIds = (device) => selectVisitPhotos(device.getState(), municipalityCode).map((photo) => photo.id);

let account;
let phone;
let tablet;

beforeEach(async () => {
  ({ account, phone, tablet } = await createSyncedDevices([visit]));
});

test("Delete all data and then Replace leaves the exported visits on both devices", async () => {
  await phone.dispatch(deleteAllData());
  phone.dispatch(replaceVisits([visit]));

  await syncDevices(phone, tablet, phone, tablet);

  expect(phone.getVisit(municipalityCode)).toMatchObject(content);
  expect(tablet.getVisit(municipalityCode)).toMatchObject(content);
});

test.each([
  ["scan", scanImport],
  ["mark", markVisit({ municipalityCode })],
])("a %s on a new device before its first pull keeps the note, photos and chosen date", async (_name, action) => {
  const newDevice = account.addDevice();
  newDevice.dispatch(action);

  await syncDevices(newDevice, phone);

  expect(newDevice.getVisit(municipalityCode)).toMatchObject(content);
  expect(phone.getVisit(municipalityCode)).toMatchObject(content);
});

test("photos that both devices attach to one visit are all kept", async () => {
  phone.dispatch(attachPhoto({ municipalityCode, photo: buildPhoto({ id: "c" }) }));
  tablet.dispatch(attachPhoto({ municipalityCode, photo: buildPhoto({ id: "d" }) }));

  await syncDevices(phone, tablet, phone);

  expect(getPhotoIds(phone)).toEqual(["a", "b", "c", "d"]);
  expect(getPhotoIds(tablet)).toEqual(["a", "b", "c", "d"]);
});

test("reordering photos does not revive one that the other device removed", async () => {
  phone.dispatch(removePhoto({ municipalityCode, photoId: "a" }));
  tablet.dispatch(movePhotoToFront({ municipalityCode, photoId: "b" }));

  await syncDevices(phone, tablet);

  expect(getPhotoIds(tablet)).toEqual(["b"]);
});

test("a scan after Delete all data and a reinstall, before the first pull, keeps its dates", async () => {
  await phone.dispatch(deleteAllData());
  await syncDevices(phone);
  const reinstalledPhone = account.addDevice();
  reinstalledPhone.dispatch(scanImport);

  await syncDevices(reinstalledPhone, tablet);

  expect(reinstalledPhone.getVisit(municipalityCode)).toMatchObject({ date: "2016-08-01", note: "" });
  expect(tablet.getVisit(municipalityCode)).toMatchObject({ date: "2016-08-01", note: "" });
});

describe("after Delete all data, a scan that is pushed before iCloud lists the tombstones", () => {
  let newDevice;

  beforeEach(async () => {
    await phone.dispatch(deleteAllData());
    await syncDevices(phone);
    newDevice = account.addDevice();
    newDevice.dispatch(scanImport);
    await account.syncOffline(newDevice);
  });

  test("keeps its dates on the device that scanned", async () => {
    await syncDevices(newDevice);

    expect(newDevice.getVisit(municipalityCode).date).toBe("2016-08-01");
  });

  test("keeps its dates on the device that deleted", async () => {
    await syncDevices(phone);

    expect(phone.getVisit(municipalityCode).date).toBe("2016-08-01");
  });

  test("does not revive the deleted note on a stale device", async () => {
    await syncDevices(tablet);

    expect(tablet.getVisit(municipalityCode)).toMatchObject({ date: "2016-08-01", note: "" });
  });
});

test("a scan keeps its dates when an earlier Delete all data is pushed after it", async () => {
  phone.services.syncStore.setStatus("unavailable");
  await phone.dispatch(deleteAllData());
  await syncDevices(phone);
  tablet.dispatch(unmarkVisit(municipalityCode));
  tablet.dispatch(scanImport);

  phone.services.syncStore.setStatus("on");
  await syncDevices(tablet, phone, tablet);

  expect(tablet.getVisit(municipalityCode)).toMatchObject({ date: "2016-08-01", source: "photos" });
});

test("a note edited on one device and a date on the other both survive", async () => {
  phone.dispatch(setVisitNote({ municipalityCode, note: "Rain" }));
  tablet.dispatch(setVisitDate({ municipalityCode, date: "2021-01-06" }));

  await syncDevices(phone, tablet, phone);

  expect(phone.getVisit(municipalityCode)).toMatchObject({ note: "Rain", date: "2021-01-06" });
  expect(tablet.getVisit(municipalityCode)).toMatchObject({ note: "Rain", date: "2021-01-06" });
});

test("an edit wins on a device whose clock is an hour behind", async () => {
  const skewedDevice = account.addDevice({ clockOffsetMs: -HOUR_MS });
  phone.dispatch(setVisitNote({ municipalityCode, note: "Written first" }));
  await syncDevices(phone, skewedDevice);

  skewedDevice.dispatch(setVisitNote({ municipalityCode, note: "Edited" }));
  await syncDevices(skewedDevice, phone);

  expect(phone.getVisit(municipalityCode).note).toBe("Edited");
});

test("an edit wins over a record stamped 2099", async () => {
  const futureVisit = buildVisit({ municipalityCode, note: "Future", updatedAt: "2099-01-01T00:00:00Z" });
  const skewedDevice = account.addDevice({ visits: [futureVisit] });
  await syncDevices(skewedDevice, phone);

  phone.dispatch(setVisitNote({ municipalityCode, note: "Edited" }));
  await syncDevices(phone, skewedDevice);

  expect(skewedDevice.getVisit(municipalityCode).note).toBe("Edited");
});

test("an unmark holds when a stale device syncs a month later", async () => {
  phone.dispatch(unmarkVisit(municipalityCode));
  await syncDevices(phone);

  account.advanceClock(30 * 24 * HOUR_MS);
  await syncDevices(tablet, phone);

  expect(phone.getVisit(municipalityCode)).toBeUndefined();
  expect(tablet.getVisit(municipalityCode)).toBeUndefined();
});

test.each(["pullVisits", "pushVisits"])("an edit made during %s is kept and pushed next", async (methodName) => {
  phone.dispatch(setVisitNote({ municipalityCode, note: "Before the run" }));
  const call = pauseNextCall(phone.services.syncStore, methodName);
  const run = syncDevices(phone);
  await call.started;

  phone.dispatch(setVisitNote({ municipalityCode, note: "During the run" }));
  call.resume();
  await run;
  await syncDevices(phone, tablet);

  expect(tablet.getVisit(municipalityCode).note).toBe("During the run");
});
