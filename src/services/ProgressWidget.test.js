import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import vm from "node:vm";
import { createWidget } from "expo-widgets";
import { darkTheme, lightTheme } from "../../components/theme";
import { buildVisit } from "../../dev/sampleVisits";
import { PROJECT_DIRECTORY } from "../../scripts/dataset/directories";
import { runExpo } from "../../scripts/runExpo";
import { createTestStore } from "../../test/helpers/createTestStore";
import { testDataset } from "../../test/helpers/testDataset";
import { startWidgetUpdates } from "../redux/startWidgetUpdates";
import { createWidgetAdapter } from "./createWidgetAdapter";
import { ProgressWidget } from "./ProgressWidget";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));
// The layout is a string in the app. The extension's bundle supplies these modules.
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

const BUILD_TIMEOUT_MS = 600_000;
const FAMILIES = ["systemSmall", "accessoryCircular", "accessoryRectangular", "accessoryInline"];
const PACKAGE_DIRECTORY = path.dirname(require.resolve("expo-widgets/package.json"));
const VISITS = testDataset
  .getMunicipalityCodes()
  .slice(0, 1559)
  .map((municipalityCode) => buildVisit({ municipalityCode }));

const extensionContext = vm.createContext({});

/** Runs the command of the package's scripts/build-bundle.mjs, which can only write inside node_modules. */
function buildExtensionBundle() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "lindes-widget-"));
  const bundlePath = path.join(outputDirectory, "ExpoWidgets.bundle");
  const fileFlags = ["--entry-file", path.join(PACKAGE_DIRECTORY, "bundle/index.ts"), "--bundle-output", bundlePath];
  try {
    runExpo(["export:embed", "--platform", "ios", "--dev", "false", "--skip-server", ...fileFlags], PROJECT_DIRECTORY, {
      EXPO_OVERRIDE_METRO_CONFIG: path.join(PACKAGE_DIRECTORY, "metro.config.js"),
    });
    return readFileSync(bundlePath, "utf8");
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

beforeAll(() => {
  vm.runInContext(buildExtensionBundle(), extensionContext);
  extensionContext.__expoWidgetLayout = vm.runInContext(`(${ProgressWidget})`, extensionContext);
}, BUILD_TIMEOUT_MS);

function readPackageFile(relativePath) {
  return readFileSync(path.join(PACKAGE_DIRECTORY, relativePath), "utf8");
}

/** Returns the props that the app sends to the extension for VISITS. */
function getSentProps(language = "en") {
  const updateSnapshot = jest.fn();
  createWidget.mockReturnValue({ updateSnapshot });
  const services = { widget: createWidgetAdapter(), locale: { getLanguageTags: () => [language] } };
  const store = createTestStore({ visits: VISITS, services });
  startWidgetUpdates(store, store.services);
  return updateSnapshot.mock.lastCall[0];
}

function flattenNodes(node) {
  return [node, ...[node.props.children].flat().filter(Boolean).flatMap(flattenNodes)];
}

function renderNodes(props, environment) {
  const defaults = { widgetFamily: "systemSmall", widgetRenderingMode: "fullColor", colorScheme: "light" };
  return flattenNodes(extensionContext.__expoWidgetRender(props, { ...defaults, ...environment }));
}

function getTexts(nodes) {
  return nodes.flatMap(({ props }) => props.text ?? []);
}

function findModifier(nodes, type) {
  return nodes.flatMap(({ props }) => props.modifiers ?? []).find(({ $type }) => $type === type);
}

test.each([
  ["systemSmall", ["Lindes", "19.0%", "1,559", "of 8,220 municipalities"]],
  ["accessoryCircular", ["1,559", "19.0%"]],
  ["accessoryRectangular", ["19.0%", "Lindes", "1,559"]],
  ["accessoryInline", ["Lindes · 1,559 · 19.0%"]],
])("%s shows the count and the percentage", (widgetFamily, expectedTexts) => {
  expect(getTexts(renderNodes(getSentProps(), { widgetFamily }))).toEqual(expectedTexts);
});

test("the text follows the app's language", () => {
  expect(getTexts(renderNodes(getSentProps("es")))).toEqual(["Lindes", "19,0\u00a0%", "1559", "de 8220 municipios"]);
});

test.each(FAMILIES.slice(0, 3))("the ring of %s shows the visited fraction", (widgetFamily) => {
  const gauge = renderNodes(getSentProps(), { widgetFamily }).find(({ type }) => type === "GaugeView");

  expect(gauge.props.value).toBe(1559 / 8220);
});

test.each(FAMILIES)("%s renders a placeholder without props", (widgetFamily) => {
  expect(getTexts(renderNodes({}, { widgetFamily })).join(" ")).toMatch(/^(Lindes|[–· ])+$/);
});

test.each(FAMILIES)("a tap on %s opens the map", (widgetFamily) => {
  expect(findModifier(renderNodes(getSentProps(), { widgetFamily }), "widgetURL").url).toBe("lindes://map");
});

test.each(FAMILIES)("%s uses only views that the extension can draw", (widgetFamily) => {
  const swiftSource = readPackageFile("ios/Widgets/DynamicView.swift");

  const types = renderNodes(getSentProps(), { widgetFamily }).map(({ type }) => type);

  expect(types.filter((type) => !swiftSource.includes(`case "${type}":`))).toEqual([]);
});

test.each([
  ["light", lightTheme.colors.surface],
  ["dark", darkTheme.colors.surface],
])("the %s background is %s", (colorScheme, expectedColor) => {
  const nodes = renderNodes(getSentProps(), { colorScheme });

  expect(findModifier(nodes, "containerBackground").style.color).toBe(expectedColor);
});

test("the Lock Screen uses no theme colour", () => {
  const [root] = renderNodes(getSentProps(), { widgetFamily: "accessoryRectangular", widgetRenderingMode: "vibrant" });

  expect(JSON.stringify(root)).not.toContain("#");
});

test("VoiceOver reads one sentence", () => {
  const { label } = findModifier(renderNodes(getSentProps()), "accessibilityLabel");

  expect(label).toBe("1,559 of 8,220 municipalities visited, 19.0%");
});
