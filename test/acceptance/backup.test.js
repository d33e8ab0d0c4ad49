import { screen } from "@testing-library/react-native";
import { buildRescannedVisit } from "../../dev/deletedVisits";
import { buildPhoto, buildVisit } from "../../dev/sampleVisits";
import { serializeBackup } from "../../src/features/backup/serializeBackup";
import { confirmReplace, exportFromSettings, pickInSettings, pressButton } from "../helpers/backupActions";
import { buildBackupText } from "../helpers/buildBackupText";
import { getVisitContent, readStoredVisits } from "../helpers/readStoredVisits";
import { advanceTime, renderApp } from "../helpers/renderApp";
import { deleteAllDataInSettings } from "../helpers/settingsActions";

const TOLEDO_CODE = "45168";
const CUENCA_CODE = "16078";
const THUMB_PATH = "photos/toledo.jpg";
const VISITS = [
  buildVisit({ municipalityCode: "01059", date: "1998", source: "import" }),
  buildVisit({ municipalityCode: "28107", date: null, source: "gps" }),
  buildVisit({ municipalityCode: TOLEDO_CODE, note: "Corpus", photos: [buildPhoto({ thumbPath: THUMB_PATH })] }),
];
const VISIT_CONTENTS = VISITS.map(getVisitContent);

function renderSettings({ visits = VISITS, syncEnabled = false, standIns } = {}) {
  return renderApp({ storedState: { visits, settings: { syncEnabled } }, standIns, routes: [{ name: "Settings" }] });
}

describe.each([false, true])("with syncEnabled %s", (syncEnabled) => {
  test("export, Delete all data and Replace restore the same visits (acceptance check 9)", async () => {
    const app = await renderSettings({ syncEnabled });
    const backupText = await exportFromSettings(app);
    await deleteAllDataInSettings(app.user);

    await pickInSettings(app, backupText);
    await confirmReplace(app.user);

    expect(await screen.findByText("3 visits added")).toBeOnTheScreen();
    expect(await readStoredVisits(app)).toEqual(VISIT_CONTENTS);
  });

  test("a malformed file shows an error and changes nothing (acceptance check 10)", async () => {
    const app = await renderSettings({ syncEnabled });

    await pickInSettings(app, "{ version: 1, visits: [] }");

    expect(screen.getByRole("heading", { name: "This backup is damaged" })).toBeOnTheScreen();
    expect(await readStoredVisits(app)).toEqual(VISIT_CONTENTS);
  });
});

describe("a refused file", () => {
  test.each([
    ["a truncated file", buildBackupText({ visits: [{ municipalityCode: CUENCA_CODE }] }).slice(0, -9), /cut short/],
    ["null", "null", "This isn’t a Lindes backup"],
    ["version 2", buildBackupText({ version: 2 }), /uses version 2 of the backup format/],
    [
      "a bad last record",
      buildBackupText({ visits: [{ municipalityCode: CUENCA_CODE }, { municipalityCode: "42173", date: "ayer" }] }),
      /In visit 2 of 2, “date” is missing or isn’t valid/,
    ],
  ])("%s shows its cause and changes nothing", async (_, content, expectedText) => {
    const app = await renderSettings();

    await pickInSettings(app, content);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(await readStoredVisits(app)).toEqual(VISIT_CONTENTS);
  });

  test("another file can be chosen from the error", async () => {
    const app = await renderSettings();
    await pickInSettings(app, "null");
    app.services.files.setPickedFile({ name: "other.json", content: buildBackupText() });

    await pressButton(app.user, "Choose another file");

    expect(await screen.findByRole("heading", { name: "Backup of 0 visits" })).toBeOnTheScreen();
  });

  test.each([
    ["pickFile", /The file couldn’t be opened/],
    ["readBytes", "This file can’t be read"],
  ])("a failure of %s is shown", async (methodName, expectedText) => {
    const app = await renderSettings({ standIns: { files: { failingMethods: [methodName] } } });

    await pickInSettings(app, buildBackupText());

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("Merge", () => {
  test("keeps the note and photos that a newer record lacks", async () => {
    const app = await renderSettings();
    await pickInSettings(app, buildBackupText({ visits: [{ municipalityCode: TOLEDO_CODE, date: "2020-01-01" }] }));

    await pressButton(app.user, "Merge with my visits");

    expect(await readStoredVisits(app)).toContainEqual({ ...VISIT_CONTENTS[2], date: "2020-01-01" });
  });

  test("adds no visit or photo when the same file is imported twice", async () => {
    const assetIds = ["ph://A", "ph://B", "ph://C", "ph://D", "ph://E"];
    const photos = assetIds.map((assetId, order) => ({ municipalityCode: CUENCA_CODE, assetId, order }));
    const backupText = buildBackupText({ visits: [{ municipalityCode: CUENCA_CODE }], photos });
    const app = await renderSettings({ visits: [] });
    await pickInSettings(app, backupText);
    await pressButton(app.user, "Merge with my visits");
    await pressButton(app.user, "See my map");
    await pressButton(app.user, "Settings");

    await pickInSettings(app, backupText);

    expect(screen.getByRole("button", { name: "Merge with my visits" })).toBeDisabled();
    expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: CUENCA_CODE, assetIds }]);
  });

  test("offers to restore the visits lost to Delete all data", async () => {
    const app = await renderSettings();
    const backupText = await exportFromSettings(app);
    await deleteAllDataInSettings(app.user);
    await pickInSettings(app, backupText);

    await app.user.press(screen.getByRole("checkbox", { name: /Restore 3 deleted visits/, checked: false }));
    await pressButton(app.user, "Merge with my visits");

    expect(await readStoredVisits(app)).toEqual(VISIT_CONTENTS);
  });

  test("offers to restore the note and photos of a visit that was marked again after Delete all data", async () => {
    const app = await renderSettings({ visits: VISITS.slice(2).map(buildRescannedVisit) });
    await pickInSettings(app, serializeBackup({ [TOLEDO_CODE]: VISITS[2] }, app.services.clock.getNow()));

    await app.user.press(screen.getByRole("checkbox", { name: /Restore the details of 1 visit/ }));
    await pressButton(app.user, "Merge with my visits");

    expect(await readStoredVisits(app)).toEqual([{ ...VISIT_CONTENTS[2], source: "photos" }]);
  });

  test("the result counts the deleted visits that were not restored", async () => {
    const app = await renderSettings({ visits: VISITS.slice(2).map(buildRescannedVisit) });
    const records = Object.fromEntries(VISITS.map((visit) => [visit.municipalityCode, visit]));
    await pickInSettings(app, serializeBackup(records, app.services.clock.getNow()));

    await pressButton(app.user, "Merge with my visits");

    expect(screen.getByText(/1 visit has deleted data that wasn’t restored/)).toBeOnTheScreen();
  });

  test("counts the records with unknown codes", async () => {
    const app = await renderSettings();
    const visits = ["99001", "99002", "99003"].map((municipalityCode) => ({ municipalityCode }));

    await pickInSettings(app, buildBackupText({ visits }));

    expect(screen.getByText("3 records skipped")).toBeOnTheScreen();
  });
});

describe("Replace", () => {
  test("previews how many visits an empty backup removes", async () => {
    const app = await renderSettings();
    await pickInSettings(app, buildBackupText({ visits: [] }));

    await pressButton(app.user, "Replace");

    expect(screen.getByRole("button", { name: "To remove: 3" })).toBeOnTheScreen();
  });

  test("previews what a changed visit loses", async () => {
    const app = await renderSettings();
    await pickInSettings(app, buildBackupText({ visits: [{ municipalityCode: TOLEDO_CODE }] }));

    await pressButton(app.user, "Replace");
    await pressButton(app.user, "To change: 1");

    expect(screen.getByText("Removes your note · Removes 1 photo")).toBeOnTheScreen();
  });

  test("can be undone minutes later, with the photo copies", async () => {
    const app = await renderSettings();
    const visits = [{ municipalityCode: CUENCA_CODE }, { municipalityCode: TOLEDO_CODE }];
    await pickInSettings(app, buildBackupText({ visits }));
    await confirmReplace(app.user);
    await advanceTime(120_000);

    await pressButton(app.user, "Undo");

    expect(await readStoredVisits(app)).toEqual(VISIT_CONTENTS);
    expect(app.services.photoFiles.findCopyUri(THUMB_PATH)).not.toBeNull();
  });
});

describe("export", () => {
  test("shares no file when there are no visits", async () => {
    const app = await renderSettings({ visits: [] });

    await pressButton(app.user, "Export JSON");

    expect(await screen.findByText("There are no visits to export yet")).toBeOnTheScreen();
    expect(app.services.sharing.sharedFiles).toEqual([]);
  });

  test("shows a failed write", async () => {
    const app = await renderSettings({ standIns: { files: { failingMethods: ["writeCacheFile"] } } });

    await pressButton(app.user, "Export JSON");

    expect(await screen.findByText(/The file couldn’t be exported/)).toBeOnTheScreen();
  });
});
