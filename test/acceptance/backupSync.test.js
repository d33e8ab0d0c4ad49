import { screen } from "@testing-library/react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { markVisit } from "../../src/redux/visitActions";
import { confirmReplace, exportFromSettings, pickInSettings, pressButton } from "../helpers/backupActions";
import { buildBackupText } from "../helpers/buildBackupText";
import { createTestAccount, syncDevices } from "../helpers/createTestAccount";
import { getVisitContent } from "../helpers/readStoredVisits";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { deleteAllDataInSettings } from "../helpers/settingsActions";

const SYNC_TIMEOUT_MS = 30_000;
const TOLEDO_VISIT = buildVisit({ municipalityCode: "45168", note: "Corpus", photoCount: 2 });

async function renderWithOtherDevice() {
  const account = createTestAccount();
  const app = await renderApp({
    storedState: { visits: [TOLEDO_VISIT] },
    standIns: { syncStore: { files: account.files } },
    routes: [{ name: "Settings" }],
  });
  return { app, otherDevice: account.addDevice() };
}

test("Replace pulls first, and counts the other device's latest visit among those it removes", async () => {
  const { app, otherDevice } = await renderWithOtherDevice();
  await pickInSettings(app, buildBackupText({ visits: [] }));
  await pressButton(app.user, "Replace");
  otherDevice.dispatch(markVisit({ municipalityCode: "16078" }));
  await syncDevices(otherDevice);

  await pressButton(app.user, "Replace my visits");

  expect(await screen.findByText(/^2 visits will be removed/)).toBeOnTheScreen();
});

test("visits restored after Delete all data reach the other device", async () => {
  const { app, otherDevice } = await renderWithOtherDevice();
  const backupText = await exportFromSettings(app);
  await deleteAllDataInSettings(app.user);
  await syncDevices(otherDevice);

  await pickInSettings(app, backupText);
  await confirmReplace(app.user);
  await advanceTime(SYNC_TIMEOUT_MS);
  await syncDevices(otherDevice);

  expect(getVisitContent(otherDevice.getVisit("45168"))).toEqual(getVisitContent(TOLEDO_VISIT));
});
