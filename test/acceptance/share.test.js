import { screen, within } from "@testing-library/react-native";
import { darkTheme, lightTheme } from "../../components/theme";
import { buildVisit } from "../../dev/sampleVisits";
import { renderApp } from "../helpers/renderApp";

const VISITS = ["45168", "38038"].map((municipalityCode) => buildVisit({ municipalityCode }));

function renderShare(options) {
  return renderApp({ storedState: { visits: VISITS }, routes: [{ name: "Share" }], ...options });
}

function getImage() {
  return screen.getByTestId("share-image");
}

function getFillIds() {
  const fills = within(getImage()).getAllByTestId(/^map-fill-/, { includeHiddenElements: true });
  return fills.map((fill) => fill.props.testID);
}

function pressShareImage(user) {
  return user.press(screen.getByRole("button", { name: "Share image" }));
}

test.each([
  { route: { name: "Map" }, expectedLabel: "Map of Spain: 2 of 8,220 visited, 0.0%" },
  { route: { name: "Stats" }, expectedLabel: "Map of Spain: 2 of 8,220 visited, 0.0%" },
  {
    route: { name: "Province", params: { provinceCode: "45" } },
    expectedLabel: "Map of Toledo: 1 of 204 visited, 0.5%",
  },
])("the Share button on $route.name opens a preview", async ({ route, expectedLabel }) => {
  const { user } = await renderShare({ routes: [route] });

  await user.press(screen.getByRole("button", { name: "Share" }));

  expect(screen.getByRole("img", { name: expectedLabel })).toBeOnTheScreen();
});

describe("the image", () => {
  test.each([
    "2 of 8,220 municipalities",
    "0.0% visited",
    "Lindes",
    "Obra derivada de BDLJE 2026-08-10 CC-BY 4.0 ign.es",
  ])('reads "%s"', async (expectedText) => {
    await renderShare();

    expect(within(getImage()).getByText(expectedText)).toBeOnTheScreen();
  });

  test("ignores the text size setting", async () => {
    await renderShare({ window: { fontScale: 2 } });

    const texts = within(getImage()).getAllByText(/./);
    expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
  });

  test.each([2, 3])("has the same layout at a device scale of %d", async (scale) => {
    await renderShare({ window: { width: 375, scale } });

    expect(getImage()).toHaveStyle({ width: 540, height: 675 });
  });

  test("of the other territories does not call them municipalities", async () => {
    await renderShare({ routes: [{ name: "Share", params: { provinceCode: "54" } }] });

    expect(within(getImage()).getByText("0 of 7 territories")).toBeOnTheScreen();
  });

  test("of the country includes the Canaries", async () => {
    await renderShare();

    expect(getFillIds()).toEqual(["map-fill-38", "map-fill-45"]);
  });

  test("shows only the chosen province", async () => {
    const { user } = await renderShare();

    await user.press(screen.getByRole("button", { name: "Toledo" }));

    expect(getFillIds()).toEqual(["map-fill-45"]);
    expect(within(getImage()).getByText("1 of 204 municipalities")).toBeOnTheScreen();
  });

  test("can be dark while the app is light", async () => {
    const { user } = await renderShare();
    expect(getImage()).toHaveStyle({ backgroundColor: lightTheme.colors.mapBackground });

    await user.press(screen.getByRole("button", { name: "Dark" }));

    expect(getImage()).toHaveStyle({ backgroundColor: darkTheme.colors.mapBackground });
  });
});

describe("Share image", () => {
  test("opens the share sheet with a 1,080 × 1,350 px PNG", async () => {
    const { services, user } = await renderShare();

    await pressShareImage(user);

    expect(services.viewCapture.requestedSizes).toEqual([{ pixelWidth: 1080, pixelHeight: 1350 }]);
    expect(services.sharing.sharedFiles).toEqual([
      { uri: services.files.getCacheUris()[0], mimeType: "image/png", uti: "public.png" },
    ]);
  });

  test("ignores a second press while the image is rendered", async () => {
    const { services, user } = await renderShare({ standIns: { viewCapture: { isPending: true } } });
    await pressShareImage(user);

    await user.press(screen.getByRole("button", { name: "Preparing…" }));

    expect(services.viewCapture.requestedSizes).toHaveLength(1);
  });

  test.each([
    ["the capture", { viewCapture: { failureCount: 1 } }],
    ["writing the file", { files: { failingMethods: ["writeCacheFile"] } }],
    ["the share sheet", { sharing: { shouldFail: true } }],
  ])("reports a failure of %s", async (_, standIns) => {
    const { user } = await renderShare({ standIns });

    await pressShareImage(user);

    expect(await screen.findByText("The image couldn’t be shared. Try again.")).toBeOnTheScreen();
  });

  test("succeeds on a retry", async () => {
    const { services, user } = await renderShare({ standIns: { viewCapture: { failureCount: 1 } } });
    await pressShareImage(user);

    await pressShareImage(user);

    expect(services.sharing.sharedFiles).toHaveLength(1);
    expect(screen.queryByText(/couldn’t be shared/)).toBeNull();
  });
});
