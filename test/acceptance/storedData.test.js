import { screen } from "@testing-library/react-native";
import { buildStoredEntries } from "../../dev/buildStoredEntries";
import { buildVisit } from "../../dev/sampleVisits";
import { advanceTime, renderApp } from "../helpers/renderApp";

const TOLEDO_CODE = "45168";
const NOTE = "Marzipan by the cathedral";
const ERROR_TITLE = "Your saved data can’t be opened";
const WRITE_FAILURE_TITLE = "Your latest changes aren’t saved yet";
const RETRY_DELAY_MS = 60_000;

const entries = buildStoredEntries({ visits: [buildVisit({ municipalityCode: TOLEDO_CODE, note: NOTE })] });
const truncatedStorage = { entries: { ...entries, "persist:visits": entries["persist:visits"].slice(0, -5) } };
const newerStorage = { entries: { ...entries, "persist:visits": '{"version":2}' } };
const unreadableStorage = { entries, failingMethods: ["getItem"] };

async function confirmRecovery(user) {
  await user.press(screen.getByRole("button", { name: "Open what can be read" }));
  await user.press(await screen.findByRole("button", { name: "Open" }));
}

describe.each([
  ["truncated stored JSON", truncatedStorage, /Part of it is damaged/],
  ["a failing read", unreadableStorage, /didn’t let Lindes read it/],
  ["a newer format version", newerStorage, /newer version of Lindes/],
])("with %s", (description, storage, expectedCause) => {
  test("a screen states the cause", async () => {
    await renderApp({ standIns: { storage } });

    expect(screen.getByRole("heading", { name: ERROR_TITLE })).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  test("the stored bytes stay unchanged", async () => {
    const { services, user } = await renderApp({ standIns: { storage } });

    await user.press(screen.getByRole("button", { name: "Retry" }));
    services.appLifecycle.setState("background");
    await advanceTime(RETRY_DELAY_MS);

    expect(services.storage.getEntries()).toEqual(storage.entries);
  });
});

test("Retry opens the data once it can be read", async () => {
  const { services, user } = await renderApp({
    standIns: { storage: unreadableStorage },
    routes: [{ name: "Detail", params: { municipalityCode: TOLEDO_CODE } }],
  });
  services.storage.setFailingMethods([]);

  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

test("Export raw data shares a file with the stored notes", async () => {
  const { services, user } = await renderApp({ standIns: { storage: truncatedStorage } });

  await user.press(screen.getByRole("button", { name: "Export raw data" }));
  await advanceTime(0);

  expect(services.files.readCacheFile(services.sharing.sharedFiles[0].uri)).toContain(NOTE);
});

test("Open what can be read shows the intact visits", async () => {
  const { user } = await renderApp({
    standIns: { storage: truncatedStorage },
    routes: [{ name: "Detail", params: { municipalityCode: TOLEDO_CODE } }],
  });

  await confirmRecovery(user);

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

test("Open what can be read reports a failed write", async () => {
  const { user } = await renderApp({ standIns: { storage: { ...truncatedStorage, failingMethods: ["setItem"] } } });

  await confirmRecovery(user);

  expect(await screen.findByText(/couldn’t be set aside/)).toBeOnTheScreen();
});

test.each([
  ["a failing read", unreadableStorage],
  ["a newer format version", newerStorage],
])("Open what can be read is not offered for %s", async (_description, storage) => {
  await renderApp({ standIns: { storage } });

  expect(screen.queryByRole("button", { name: "Open what can be read" })).not.toBeOnTheScreen();
});

describe("when storage refuses a write", () => {
  async function changeSetting() {
    const { services, user } = await renderApp({ routes: [{ name: "Settings" }] });
    services.storage.setFailingMethods(["setItem"]);
    await user.press(screen.getByRole("switch", { name: "Sync with iCloud" }));
    await advanceTime(1000);
    return services;
  }

  test("a banner says that changes are not saved", async () => {
    await changeSetting();

    expect(screen.getByText(WRITE_FAILURE_TITLE)).toBeOnTheScreen();
  });

  test("the banner disappears after a retry succeeds", async () => {
    const services = await changeSetting();

    services.storage.setFailingMethods([]);
    await advanceTime(RETRY_DELAY_MS);

    expect(screen.queryByText(WRITE_FAILURE_TITLE)).not.toBeOnTheScreen();
  });
});
