import { screen } from "@testing-library/react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { renderApp } from "../helpers/renderApp";
import { deleteAllDataInSettings } from "../helpers/settingsActions";

const NOTE = "Marzipan by the cathedral";
const visits = [buildVisit({ municipalityCode: "45168", note: NOTE })];

function renderSettings({ settings = {}, standIns, language } = {}) {
  return renderApp({ storedState: { visits, settings }, standIns, language, routes: [{ name: "Settings" }] });
}

describe("sync", () => {
  test("shows the time of the last sync", async () => {
    await renderSettings();

    expect(await screen.findByText(/Last synced 1[123] Oct 2026/)).toBeOnTheScreen();
  });

  test("reads Unavailable when the user is signed out of iCloud", async () => {
    await renderSettings({ standIns: { syncStore: { status: "unavailable" } } });

    expect(await screen.findByText("Unavailable")).toBeOnTheScreen();
  });

  test("reads Off after the switch is turned off", async () => {
    const { user } = await renderSettings();

    await user.press(screen.getByRole("switch", { name: "Sync with iCloud" }));

    expect(await screen.findByText("Off")).toBeOnTheScreen();
  });

  test("pushes the visits after the switch is turned on", async () => {
    const { services, user } = await renderSettings({ settings: { syncEnabled: false } });

    await user.press(screen.getByRole("switch", { name: "Sync with iCloud" }));
    await screen.findByText(/Last synced/);

    expect([...services.syncStore.files.values()]).toMatchObject([{ visits: [{ note: NOTE }] }]);
  });

  test("Sync now recovers from Unavailable", async () => {
    const { services, user } = await renderSettings({ standIns: { syncStore: { status: "unavailable" } } });
    services.syncStore.setStatus("on");

    await user.press(await screen.findByRole("button", { name: "Sync now" }));

    expect(await screen.findByText("On")).toBeOnTheScreen();
  });
});

describe("Delete all data", () => {
  test("is disabled until the keyword is typed", async () => {
    const { user } = await renderSettings();
    await user.press(screen.getByRole("button", { name: "Delete all data" }));

    await user.type(await screen.findByLabelText("Type DELETE to confirm"), "DELET");

    expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  });

  test("says that it reaches other devices when sync is on", async () => {
    const { user } = await renderSettings();

    await user.press(screen.getByRole("button", { name: "Delete all data" }));

    expect(await screen.findByText(/also deleted from iCloud and your other devices/)).toBeOnTheScreen();
  });

  test("leaves no note in storage", async () => {
    const { services, user } = await renderSettings();

    await deleteAllDataInSettings(user);

    expect(JSON.stringify(services.storage.getEntries())).not.toContain(NOTE);
  });
});

test("the photo scan row shows the date of the last scan", async () => {
  await renderSettings({ settings: { lastScanAt: "2026-09-20T11:00:00.000Z" } });

  expect(screen.getByRole("button", { name: /Run photo scan/ })).toHaveTextContent(/Last scan: 20 Sep 2026/);
});

test.each([
  "Obra derivada de BDLJE 2026-08-10 CC-BY 4.0 ign.es",
  "Obra derivada de NGMEP 2026 CC-BY 4.0 ign.es",
  "Elaboración propia con datos extraídos del sitio web del INE: www.ine.es. IGR_POBLACIONES 2024 CC-BY 4.0 scne.es",
  "CC BY-SA 4.0",
])("Attributions shows %s", async (credit) => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole("button", { name: "Attributions" }));

  expect(await screen.findByText(credit)).toBeOnTheScreen();
});

test("the text is Spanish on a Spanish device", async () => {
  await renderSettings({ language: "es-ES" });

  expect(screen.getByRole("button", { name: "Borrar todos los datos" })).toBeOnTheScreen();
});
