import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { buildVisit } from "../../dev/sampleVisits";
import { exportFromSettings, pickInSettings, pressButton } from "../helpers/backupActions";
import { readStoredVisits } from "../helpers/readStoredVisits";
import { renderApp } from "../helpers/renderApp";

const TOLEDO_CODE = "45168";

function renderSettings(visits) {
  return renderApp({ storedState: { visits }, routes: [{ name: "Settings" }] });
}

async function renderPreview(rows, visits = []) {
  const app = await renderSettings(visits);
  await pickInSettings(app, ["Municipio;Fecha;Nota", ...rows].join("\n"), "Import CSV");
  return app;
}

test("imports a row as a visit with the source import", async () => {
  const app = await renderPreview(["Toledo;3/4/2021;Corpus"]);

  await pressButton(app.user, "Import 1 visit");

  expect(await readStoredVisits(app)).toEqual([
    { municipalityCode: TOLEDO_CODE, date: "2021-04-03", note: "Corpus", source: "import", assetIds: [] },
  ]);
});

test("imports the candidate chosen for an ambiguous row", async () => {
  const app = await renderPreview(["Mieres;2019;Sidra"]);

  await app.user.press(screen.getByRole("radio", { name: /Asturias/ }));
  await pressButton(app.user, "Import 1 visit");

  expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: "33037", date: "2019", note: "Sidra" }]);
});

test("skips an ambiguous row without a choice", async () => {
  const app = await renderPreview(["Mieres;;", "Toledo;;"]);

  await pressButton(app.user, "Import 1 visit");

  expect(screen.getByText(/1 row skipped/)).toBeOnTheScreen();
  expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: TOLEDO_CODE }]);
});

test("a second press clears the chosen candidate", async () => {
  const { user } = await renderPreview(["Mieres;;"]);
  await user.press(screen.getByRole("radio", { name: /Asturias/ }));

  await user.press(screen.getByRole("radio", { checked: true }));

  expect(screen.getByRole("button", { name: "Nothing to import" })).toBeDisabled();
});

test("lists a rejected row with its number and cause", async () => {
  const { user } = await renderPreview(["Toledo;;", "Cuenca;1/1/2062;"]);

  await pressButton(user, "Skipped: 1");

  expect(screen.getByText("Row 3")).toBeOnTheScreen();
  expect(screen.getByText("The date 1/1/2062 is in the future")).toBeOnTheScreen();
});

test("says how it reads a date that could be month first", async () => {
  await renderPreview(["Toledo;4/3/2021;"]);

  expect(screen.getByText(/Dates are read day first: in row 2, 4\/3\/2021 is/)).toBeOnTheScreen();
});

test("warns that the ticks of an unknown column are not read", async () => {
  const app = await renderSettings([]);

  await pickInSettings(app, "Municipio;Ruta\nToledo;x\nCuenca;", "Import CSV");

  expect(screen.getByText(/If column Ruta says where you’ve been/)).toBeOnTheScreen();
});

test.each([
  ["date", { date: "2024-05-30", note: "" }, { date: "2024-05-30", note: "From the file" }],
  ["note", { date: null, note: "Corpus" }, { date: "1998", note: "Corpus" }],
])("keeps the %s of an existing visit and fills in the rest", async (_, existingFields, expectedFields) => {
  const existingVisit = buildVisit({ municipalityCode: TOLEDO_CODE, ...existingFields });
  const app = await renderPreview(["Toledo;1998;From the file"], [existingVisit]);

  await pressButton(app.user, "Import 1 visit");

  expect(await readStoredVisits(app)).toMatchObject([expectedFields]);
});

test("Undo removes the new visits and the filled-in note", async () => {
  const app = await renderPreview(["Cuenca;;", "Toledo;;Corpus"], [buildVisit({ municipalityCode: TOLEDO_CODE })]);
  await pressButton(app.user, "Import 2 visits");

  await pressButton(app.user, "Undo");

  expect(await readStoredVisits(app)).toMatchObject([{ municipalityCode: TOLEDO_CODE, note: "" }]);
});

test("Export CSV shares one row per visit", async () => {
  const app = await renderSettings([buildVisit({ municipalityCode: TOLEDO_CODE, date: "1998", note: "Corpus" })]);

  const text = await exportFromSettings(app, "Export CSV");

  expect(text).toBe("\ufeffINE code;Municipality;Province;Date;Note\r\n45168;Toledo;Toledo;1998;Corpus\r\n");
});

describe("in a 320 pt window", () => {
  afterEach(() => Dimensions.get.mockRestore());

  test("the four group tiles take two rows", async () => {
    jest.spyOn(Dimensions, "get").mockReturnValue({ width: 320, height: 820, scale: 2, fontScale: 1 });

    await renderPreview(["Toledo;;"]);

    expect(screen.getByRole("button", { name: "New: 1" })).toHaveStyle({ flexBasis: "40%" });
  });
});
