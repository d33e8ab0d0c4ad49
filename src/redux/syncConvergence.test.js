import * as fc from "fast-check";
import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { createTestAccount, syncDevices } from "../../test/helpers/createTestAccount";
import { omitLocalFields } from "../visits/visitRecord";
import { deleteAllData } from "./deleteAllData";
import { importCsvVisits, importScannedVisits, mergeBackupVisits, replaceVisits } from "./importActions";
import { attachPhoto, movePhotoToFront, removePhoto } from "./photoActions";
import { syncNow } from "./syncActions";
import { selectPushCount } from "./syncSlice";
import { markVisit, setVisitDate, setVisitNote, undoChange, unmarkVisit } from "./visitActions";
import { selectVisitRecords } from "./visitSelectors";

const OPTIONS = { seed: 8220, numRuns: 300 };

const WRITE_ACTIONS = {
  mark: ({ municipalityCode }) => markVisit({ municipalityCode }),
  scan: (input) => importScannedVisits({ newVisits: [input], earlierDates: [input] }),
  setDate: setVisitDate,
  attachPhoto: (input) => attachPhoto({ ...input, photo: buildPhoto({ id: input.photoId, thumbPath: "copy.jpg" }) }),
  removePhoto,
  movePhotoToFront,
  setNote: setVisitNote,
  unmark: ({ municipalityCode }) => unmarkVisit(municipalityCode),
  importCsv: (input) => importCsvVisits([input]),
  mergeBackup: (input) => mergeBackupVisits([buildVisit({ ...input, photoCount: 1, source: "gps" })]),
  replace: (input) => replaceVisits([buildVisit(input)]),
};

const clockOffsets = fc.array(fc.constantFrom(0, -1000, -3_600_000, 86_400_000, 2e12), { minLength: 3, maxLength: 3 });

function createStepsArbitrary(operationNames) {
  const step = fc.record({
    deviceIndex: fc.nat(2),
    operationName: fc.oneof(
      { arbitrary: fc.constantFrom(...operationNames), weight: 2 },
      fc.constantFrom("sync", "sync", "syncOffline"),
    ),
    failingMethods: fc.constantFrom([], [], [], ["pullVisits"], ["pushVisits"], ["removeOtherFiles"]),
    undownloadedFileName: fc.constantFrom(null, null, null, "device-1", "device-2", "device-3"),
    input: fc.record({
      municipalityCode: fc.constantFrom("45168", "09059"),
      date: fc.constantFrom(null, "1998", "2016-08-01", "2020-05-09"),
      note: fc.constantFrom("", "a", "b"),
      photoId: fc.constantFrom("a", "b", "c"),
    }),
  });
  return fc.array(step, { maxLength: 60, size: "max" });
}

/** Runs `steps` on three devices, then clears every failure and runs three rounds of syncs. */
async function runSteps(clockOffsetsMs, steps, firstDeviceVisits = []) {
  const account = createTestAccount();
  const devices = clockOffsetsMs.map((clockOffsetMs, index) =>
    account.addDevice({ clockOffsetMs, visits: index === 0 ? firstDeviceVisits : [] }),
  );
  const changesByDevice = [[], [], []];

  function setFailures({ failingMethods = [], undownloadedFileName }) {
    devices.forEach((device) => device.services.syncStore.setFailingMethods(failingMethods));
    account.files.forEach((file, fileName) => {
      file.skipReason = fileName === undownloadedFileName ? "notDownloaded" : undefined;
    });
  }

  for (const { deviceIndex, operationName, input, ...failures } of steps) {
    const { dispatch } = devices[deviceIndex];
    setFailures(failures);
    if (operationName === "sync") await dispatch(syncNow());
    else if (operationName === "syncOffline") await account.syncOffline(devices[deviceIndex]);
    else if (operationName === "deleteAll") await dispatch(deleteAllData());
    else if (operationName === "undo") dispatch(undoChange(changesByDevice[deviceIndex].pop()));
    else changesByDevice[deviceIndex].push(dispatch(WRITE_ACTIONS[operationName](input)));
  }

  // Round one publishes every edit, round two publishes the restamped fields, and round three pulls those.
  setFailures({});
  await syncDevices(...devices, ...devices, ...devices);
  return devices;
}

function getSyncedRecords(device) {
  return Object.values(selectVisitRecords(device.getState())).map(omitLocalFields);
}

const anySteps = createStepsArbitrary([...Object.keys(WRITE_ACTIONS), "undo", "deleteAll"]);

test("three devices converge under random edits, clock skew and failures", async () => {
  const property = fc.asyncProperty(clockOffsets, anySteps, async (offsets, steps) => {
    const [first, second, third] = (await runSteps(offsets, steps)).map(getSyncedRecords);

    expect(second).toEqual(first);
    expect(third).toEqual(first);
  });
  await fc.assert(property, OPTIONS);
});

test("converged devices stop pushing", async () => {
  const property = fc.asyncProperty(clockOffsets, anySteps, async (offsets, steps) => {
    const devices = await runSteps(offsets, steps);
    const getPushCounts = () => devices.map((device) => selectPushCount(device.getState()));
    const expectedCounts = getPushCounts();

    await syncDevices(...devices);

    expect(getPushCounts()).toEqual(expectedCounts);
  });
  await fc.assert(property, OPTIONS);
});

test("a note that no device edits or deletes reaches all of them", async () => {
  const visit = buildVisit({ municipalityCode: "45168", note: "Sunset" });
  const otherSteps = createStepsArbitrary(["mark", "scan", "setDate", "attachPhoto", "removePhoto", "undo"]);
  const property = fc.asyncProperty(clockOffsets, otherSteps, async (offsets, steps) => {
    const devices = await runSteps(offsets, steps, [visit]);

    expect(devices.map((device) => device.getVisit("45168")?.note)).toEqual(["Sunset", "Sunset", "Sunset"]);
  });
  await fc.assert(property, OPTIONS);
});
