import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { CHANGE_DEBOUNCE_MS } from "../../src/redux/startSync";
import { markVisit, setVisitDate, unmarkVisit } from "../../src/redux/visitActions";
import { pressButton } from "../helpers/backupActions";
import { createTestAccount, syncDevices } from "../helpers/createTestAccount";
import { setDeviceTimeZone } from "../helpers/deviceTimeZone";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { unmarkInDetail } from "../helpers/unmarkInDetail";

const TOLEDO_CODE = "45168";
const content = { date: "2020-05-09", note: "Sunset", photos: [buildPhoto({ deleted: false })] };
const visit = buildVisit({ municipalityCode: TOLEDO_CODE, ...content });

let account;
let otherDevice;

function renderSyncedDetail({ visits = [], municipalityCode = TOLEDO_CODE, status, clock } = {}) {
  return renderApp({
    storedState: { visits },
    standIns: { syncStore: { files: account.files, status }, clock },
    routes: [{ name: "Detail", params: { municipalityCode } }],
  });
}

async function setAppStates({ appLifecycle }, appStates) {
  for (const appState of appStates) await act(async () => appLifecycle.setState(appState));
  await advanceTime(0);
}

beforeEach(async () => {
  account = createTestAccount();
  otherDevice = account.addDevice({ visits: [visit] });
  await syncDevices(otherDevice);
});

test("a new installation shows the other device's note", async () => {
  await renderSyncedDetail();

  expect(await screen.findByDisplayValue("Sunset")).toBeOnTheScreen();
});

test("a mark made while iCloud is unavailable receives the other device's note and date", async () => {
  const { services, user } = await renderSyncedDetail({ status: "unavailable" });
  await pressButton(user, "Mark as visited");

  services.syncStore.setStatus("on");
  await setAppStates(services, ["active"]);

  expect(screen.getByDisplayValue("Sunset")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Visit date, 9 May 2020" })).toBeOnTheScreen();
});

test("a note typed just before leaving the app merges with the other device's new date", async () => {
  const { services } = await renderSyncedDetail({ visits: [visit] });
  otherDevice.dispatch(setVisitDate({ municipalityCode: TOLEDO_CODE, date: "1998" }));

  fireEvent.changeText(screen.getByLabelText("Note"), "Rain");
  await setAppStates(services, ["inactive", "background"]);
  await syncDevices(otherDevice);

  expect(otherDevice.getVisit(TOLEDO_CODE)).toMatchObject({ date: "1998", note: "Rain" });
});

test("Undo of an unmark that has synced restores the visit on the other device", async () => {
  const { user } = await renderSyncedDetail({ visits: [visit] });
  await unmarkInDetail(user);
  await advanceTime(CHANGE_DEBOUNCE_MS);
  await syncDevices(otherDevice);
  expect(otherDevice.getVisit(TOLEDO_CODE)).toBeUndefined();

  await pressButton(user, "Undo");
  await advanceTime(CHANGE_DEBOUNCE_MS);
  await syncDevices(otherDevice);

  expect(otherDevice.getVisit(TOLEDO_CODE)).toMatchObject(content);
});

test("a stale device shows a visit that was unmarked elsewhere as unvisited", async () => {
  otherDevice.dispatch(unmarkVisit(TOLEDO_CODE));
  await syncDevices(otherDevice);

  await renderSyncedDetail({ visits: [visit], clock: { now: "2026-11-12T10:00:00Z" } });

  expect(await screen.findByRole("button", { name: "Mark as visited" })).toBeOnTheScreen();
});

test("a mark at 00:30 in Madrid keeps its date in the Canaries, where that day has not begun", async () => {
  const now = "2026-10-12T22:30:00Z";
  setDeviceTimeZone("Europe/Madrid");
  const madridDevice = account.addDevice({ services: { clock: { getNow: () => new Date(now) } } });
  madridDevice.dispatch(markVisit({ municipalityCode: "28079" }));
  await syncDevices(madridDevice);

  setDeviceTimeZone("Atlantic/Canary");
  await renderSyncedDetail({ municipalityCode: "28079", clock: { now } });

  expect(await screen.findByRole("button", { name: "Visit date, 13 Oct 2026" })).toBeOnTheScreen();
});
