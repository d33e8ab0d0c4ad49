import { createFakeSyncStore } from "../../dev/standIns/createFakeSyncStore";
import { syncNow } from "../../src/redux/syncActions";
import { selectVisit } from "../../src/redux/visitSelectors";
import { createTestStore } from "./createTestStore";

const START_TIME_MS = Date.parse("2026-10-12T10:00:00Z");

/** Simulates one iCloud account. Its devices share a clock that advances one second each time it is read. */
export function createTestAccount() {
  const files = new Map();
  let nowMs = START_TIME_MS;
  let deviceCount = 0;

  /** Returns the test store of a new installation, whose clock is off by clockOffsetMs. */
  function addDevice({ clockOffsetMs = 0, ...storeOptions } = {}) {
    deviceCount += 1;
    const syncStore = createFakeSyncStore({ files, fileName: `device-${deviceCount}` });
    const clock = { getNow: () => new Date((nowMs += 1000) + clockOffsetMs) };
    const store = createTestStore({ ...storeOptions, services: { syncStore, clock, ...storeOptions.services } });
    return { ...store, getVisit: (municipalityCode) => selectVisit(store.getState(), municipalityCode) };
  }

  function advanceClock(durationMs) {
    nowMs += durationMs;
  }

  /** Syncs `device` against an empty container, as iCloud does offline. Its file then joins the other ones. */
  async function syncOffline(device) {
    const uploadedFiles = new Map(files);
    files.clear();
    await syncDevices(device);
    uploadedFiles.forEach((file, fileName) => {
      if (!files.has(fileName)) files.set(fileName, file);
    });
  }

  return { files, addDevice, advanceClock, syncOffline };
}

/** Runs one sync on each device, in argument order. */
export async function syncDevices(...devices) {
  for (const device of devices) await device.dispatch(syncNow());
}

/** Resolves to `{ account, phone, tablet }`, after the tablet has pulled the phone's `visits`. */
export async function createSyncedDevices(visits) {
  const account = createTestAccount();
  const phone = account.addDevice({ visits });
  const tablet = account.addDevice();
  await syncDevices(phone, tablet);
  return { account, phone, tablet };
}

/** Makes the next call of service[methodName] wait for `resume()`. `started` resolves when that call is made. */
export function pauseNextCall(service, methodName) {
  const method = service[methodName];
  const controls = {};
  const resumed = new Promise((resolve) => {
    controls.resume = resolve;
  });
  controls.started = new Promise((resolve) => {
    service[methodName] = async (...methodArguments) => {
      service[methodName] = method;
      resolve();
      await resumed;
      return method(...methodArguments);
    };
  });
  return controls;
}
