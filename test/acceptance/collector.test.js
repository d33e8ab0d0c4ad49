import { screen, within } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { buildCollectorVisits } from "../../dev/sampleVisits";
import { createScenarioServices } from "../../dev/scenarioSetup";
import { createFakeClock } from "../../dev/standIns/createFakeClock";
import { replaceVisits } from "../../src/redux/importActions";
import { quarantineCorruptData } from "../../src/redux/persistence/quarantine";
import { isShardKey } from "../../src/redux/persistence/storedFormat";
import { COPY_CLEANUP_DELAY_MS } from "../../src/redux/startPhotoCopyCleanup";
import { CHANGE_DEBOUNCE_MS } from "../../src/redux/startSync";
import { undoChange } from "../../src/redux/visitActions";
import { confirmReplace, exportFromSettings, pickInSettings, pressButton } from "../helpers/backupActions";
import { buildBackupText } from "../helpers/buildBackupText";
import { syncDevices } from "../helpers/createTestAccount";
import { createTestStore } from "../helpers/createTestStore";
import { buildAssetIn } from "../helpers/photoAssets";
import { readStoredVisits } from "../helpers/readStoredVisits";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { SCAN_ROUTES } from "../helpers/scanActions";
import { deleteAllDataInSettings } from "../helpers/settingsActions";
import { testDataset } from "../helpers/testDataset";
import { unmarkInDetail } from "../helpers/unmarkInDetail";

const PHOTO_COUNT = 3000;
const SCAN_DURATION_MS = 5000;
const VISITS = buildCollectorVisits(testDataset);
const NOTED_VISIT = VISITS.find((visit) => visit.note !== "");
const DRAFT_NOTE = "A note that sync could not merge";
const NOTE_CONFLICTS = { drafts: { [NOTED_VISIT.municipalityCode]: DRAFT_NOTE } };
const DETAIL_ROUTES = [{ name: "Detail", params: { municipalityCode: NOTED_VISIT.municipalityCode } }];
const SETTINGS_ROUTES = [{ name: "Settings" }];

let cloudFiles;
let clock;
let app;

beforeEach(() => {
  cloudFiles = new Map();
  clock = createFakeClock();
  app = null;
});

/** Returns the same photos for every device, with asset ids that only deviceName has. */
function buildLibrary(deviceName) {
  return Array.from({ length: PHOTO_COUNT }, (_, index) => {
    const time = addHours("2016-01-01T00:00:00Z", index).toISOString();
    return buildAssetIn(VISITS[index % VISITS.length].municipalityCode, time, { id: `ph://${deviceName}-${index}` });
  });
}

function createDevice(deviceName, storedState, files = cloudFiles) {
  const photoLibrary = { permission: "granted", assets: () => buildLibrary(deviceName) };
  const standIns = { photoLibrary, syncStore: { files, fileName: deviceName } };
  return { ...createScenarioServices({ storedState, standIns }), clock };
}

/** Lets the open app sync and clean up, closes it, and opens the app on `services` an hour later. */
async function launchApp(services, routes) {
  await advanceTime(COPY_CLEANUP_DELAY_MS);
  await app?.unmount();
  clock.setNow(addHours(clock.getNow(), 1));
  app = await renderApp({ services, routes });
}

async function attachPickedPhoto(services) {
  await launchApp(services, DETAIL_ROUTES);
  await pressButton(app.user, "Add photo");
}

async function readSyncedVisits(services) {
  await launchApp(services, SETTINGS_ROUTES);
  return readStoredVisits(app);
}

async function findFirstPhotoUri() {
  const tile = await screen.findByRole("button", { name: "Photo 1 of 1" });
  return (await within(tile).findByTestId("thumbnail-image")).props.source[0].uri;
}

async function replaceAndUndo(backupText) {
  await pickInSettings(app, backupText);
  await confirmReplace(app.user);
  await advanceTime(COPY_CLEANUP_DELAY_MS);
  await pressButton(app.user, "Undo");
}

test("a suggestion from the phone's scan is found in the tablet's library", async () => {
  await launchApp(createDevice("phone", { visits: VISITS }), SCAN_ROUTES);
  await pressButton(app.user, "Scan my photos");
  await advanceTime(SCAN_DURATION_MS);
  await launchApp(app.services, DETAIL_ROUTES);
  await app.user.press((await screen.findAllByRole("button", { name: /^Add suggested photo/ }))[0]);

  await launchApp(createDevice("tablet"), DETAIL_ROUTES);

  const expectedAssetId = `ph://tablet-${VISITS.indexOf(NOTED_VISIT)}`;
  expect(await findFirstPhotoUri()).toBe(app.services.photoLibrary.getAssetUri(expectedAssetId));
});

test("a scan on a new tablet, before its first sync, erases no note on the phone", async () => {
  const [phone, tablet] = [createDevice("phone", { visits: VISITS }), createDevice("tablet")];
  const expectedNotes = (await readSyncedVisits(phone)).map((visit) => visit.note);
  tablet.syncStore.setStatus("unavailable");
  await launchApp(tablet, SCAN_ROUTES);
  await pressButton(app.user, "Scan my photos");
  await advanceTime(SCAN_DURATION_MS);

  await pressButton(app.user, /^Import [\d,]+ visits$/);
  tablet.syncStore.setStatus("on");

  expect((await readSyncedVisits(phone)).map((visit) => visit.note)).toEqual(expectedNotes);
  expect(cloudFiles.has("tablet")).toBe(true);
});

test("Undo of a backup import on a new tablet that is offline removes nothing from the phone", async () => {
  const phone = createDevice("phone", { visits: VISITS });
  await launchApp(phone, SETTINGS_ROUTES);
  const backupText = await exportFromSettings(app);
  const expectedVisits = await readStoredVisits(app);
  const offlineFiles = new Map();
  await launchApp(createDevice("tablet", {}, offlineFiles), SETTINGS_ROUTES);
  await pickInSettings(app, backupText);
  await pressButton(app.user, "Merge with my visits");
  await advanceTime(CHANGE_DEBOUNCE_MS);

  await pressButton(app.user, "Undo");
  await advanceTime(CHANGE_DEBOUNCE_MS);
  cloudFiles.set("tablet", offlineFiles.get("tablet"));

  expect(await readSyncedVisits(phone)).toEqual(expectedVisits);
});

describe("a photo that exists only as a copy", () => {
  let phone;
  let expectedUri;

  beforeEach(async () => {
    phone = createDevice("phone", { visits: VISITS });
    await attachPickedPhoto(phone);
    expectedUri = await findFirstPhotoUri();
  });

  test("survives an unmark, its Undo and a relaunch", async () => {
    await unmarkInDetail(app.user);
    await pressButton(app.user, "Undo");

    await launchApp(phone, DETAIL_ROUTES);

    expect(await findFirstPhotoUri()).toBe(expectedUri);
  });

  test("survives Replace with an older backup, its Undo and a relaunch", async () => {
    await launchApp(phone, SETTINGS_ROUTES);
    await replaceAndUndo(buildBackupText({ visits: VISITS }));

    await launchApp(phone, DETAIL_ROUTES);

    expect(await findFirstPhotoUri()).toBe(expectedUri);
  });

  test("shows again when sync brings back its visit after damage to the stored data", async () => {
    await readSyncedVisits(phone);
    const shardKeys = (await phone.storage.getAllKeys()).filter(isShardKey);
    await Promise.all(shardKeys.map((key) => phone.storage.setItem(key, "[{")));
    await quarantineCorruptData(phone);

    await launchApp(phone, DETAIL_ROUTES);

    expect(await findFirstPhotoUri()).toBe(expectedUri);
  });

  test("survives a Replace that it receives from the tablet, and the tablet's later Undo", async () => {
    await advanceTime(CHANGE_DEBOUNCE_MS);
    const tablet = createTestStore({ services: createDevice("tablet") });
    await syncDevices(tablet);
    const change = tablet.dispatch(replaceVisits(VISITS));
    await syncDevices(tablet);
    await launchApp(phone, DETAIL_ROUTES);
    await advanceTime(COPY_CLEANUP_DELAY_MS);

    tablet.dispatch(undoChange(change));
    await syncDevices(tablet);
    await launchApp(phone, DETAIL_ROUTES);

    expect(await findFirstPhotoUri()).toBe(expectedUri);
  });
});

describe("Undo of a Replace that removed every visit", () => {
  let phone;

  beforeEach(async () => {
    phone = createDevice("phone", { visits: VISITS });
    await launchApp(phone, SETTINGS_ROUTES);
    await replaceAndUndo(buildBackupText({ visits: [] }));
  });

  test("restores the widget's count, with no celebration for the complete province", async () => {
    const countText = VISITS.length.toLocaleString("en");

    expect(phone.widget.snapshots.map((snapshot) => snapshot.countText)).toEqual([countText, "0", countText]);
    expect(screen.queryByRole("button", { name: "Share the map" })).toBeNull();
  });

  test("leaves every visit on the tablet", async () => {
    expect(await readSyncedVisits(createDevice("tablet", { visits: VISITS }))).toHaveLength(VISITS.length);
  });
});

test("a CSV export that is imported after Delete all data brings every date and note to the tablet", async () => {
  const tablet = createDevice("tablet", { visits: VISITS });
  const expectedVisits = (await readSyncedVisits(tablet)).map((visit) => ({ ...visit, source: "import" }));
  await launchApp(createDevice("phone"), SETTINGS_ROUTES);
  const csvText = await exportFromSettings(app, "Export CSV");
  await deleteAllDataInSettings(app.user);

  await pickInSettings(app, csvText, "Import CSV");
  await pressButton(app.user, /^Import [\d,]+ visits$/);

  expect(await readSyncedVisits(tablet)).toEqual(expectedVisits);
});

describe("an unanswered note conflict", () => {
  beforeEach(async () => {
    await launchApp(createDevice("phone", { visits: VISITS, noteConflicts: NOTE_CONFLICTS }), DETAIL_ROUTES);
    await unmarkInDetail(app.user);
  });

  test("returns with Undo of an unmark", async () => {
    await pressButton(app.user, "Undo");

    await launchApp(app.services, DETAIL_ROUTES);

    expect(screen.getByText(DRAFT_NOTE)).toBeOnTheScreen();
  });

  test("does not return with a new mark", async () => {
    await launchApp(app.services, DETAIL_ROUTES);

    await pressButton(app.user, "Mark as visited");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
  });
});

describe("Delete all data on the phone", () => {
  let phone;
  let tablet;

  beforeEach(async () => {
    tablet = createDevice("tablet", { visits: VISITS, noteConflicts: NOTE_CONFLICTS });
    phone = createDevice("phone");
    await attachPickedPhoto(tablet);
    await launchApp(phone, SETTINGS_ROUTES);
    await deleteAllDataInSettings(app.user);
    await launchApp(tablet, SETTINGS_ROUTES);
    await advanceTime(COPY_CLEANUP_DELAY_MS);
  });

  test("leaves no note or draft in iCloud or in the storage file of either device", async () => {
    const remainingText = JSON.stringify([[...cloudFiles], phone.storage.compactions, tablet.storage.compactions]);

    expect([phone, tablet].map(({ storage }) => storage.compactions.length)).toEqual([1, 1]);
    expect([NOTED_VISIT.note, DRAFT_NOTE].filter((note) => remainingText.includes(note))).toEqual([]);
  });

  test("deletes the tablet's photo copies", () => {
    expect(tablet.photoFiles.getSavedPaths()).toEqual([]);
  });
});
