import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import appConfig from "../../app.config";
import { PROJECT_DIRECTORY } from "../../scripts/dataset/directories";
import { runExpo } from "../../scripts/runExpo";

const PREBUILD_TIMEOUT_MS = 600_000;
const { bundleIdentifier } = appConfig.ios;
const EXPECTED_PERMISSION_KEYS = [
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

let workingDirectory;

// The prebuild runs on a copy, so that it leaves a developer's own ios/ directory alone.
beforeAll(() => {
  workingDirectory = mkdtempSync(path.join(tmpdir(), "lindes-prebuild-"));
  for (const name of ["app.config.js", "assets", "package.json", "plugins"]) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(workingDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(workingDirectory, "node_modules"));
  runExpo(["prebuild", "--platform", "ios", "--no-install"], workingDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(workingDirectory, { recursive: true }));

function readProjectFile(relativePath) {
  return readFileSync(path.join(workingDirectory, "ios", relativePath), "utf8");
}

function readPlist(relativePath) {
  return plist.parse(readProjectFile(relativePath));
}

test("the Xcode project has the widget extension target", () => {
  expect(readProjectFile("Lindes.xcodeproj/project.pbxproj")).toContain("com.apple.product-type.app-extension");
});

test("the widget's gallery description has a Spanish translation", () => {
  const [, description] = readProjectFile("ExpoWidgetsTarget/ProgressWidget.swift").match(/\.description\("(.+)"\)/);

  const { strings } = JSON.parse(readProjectFile("ExpoWidgetsTarget/Localizable.xcstrings"));

  expect(strings[description].localizations.es.stringUnit.value).toBe("Los municipios de España que has visitado.");
});

test("the widget target bundles its string catalog and its privacy manifest", () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(workingDirectory);

  const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey("ExpoWidgetsTarget"));

  const resourcePaths = files
    .map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
    .map((fileRef) => IOSConfig.XcodeUtils.unquote(project.pbxFileReferenceSection()[fileRef].path));
  expect(resourcePaths).toEqual(["Localizable.xcstrings", "PrivacyInfo.xcprivacy"]);
});

test.each(["Lindes", "ExpoWidgetsTarget"])("the %s target is in the app group", (targetName) => {
  const entitlements = readPlist(`${targetName}/${targetName}.entitlements`);

  expect(entitlements["com.apple.security.application-groups"]).toEqual([`group.${bundleIdentifier}`]);
});

test("the entitlements are only iCloud Documents and the app group", () => {
  expect(Object.keys(readPlist("Lindes/Lindes.entitlements")).sort()).toEqual([
    "com.apple.developer.icloud-container-environment",
    "com.apple.developer.icloud-container-identifiers",
    "com.apple.developer.icloud-services",
    "com.apple.developer.ubiquity-container-identifiers",
    "com.apple.security.application-groups",
  ]);
});

test("Info.plist asks for no unused permission", () => {
  // expo-dev-launcher's build phase removes its local network key from Release builds.
  const { NSLocalNetworkUsageDescription, ...releaseInfo } = readPlist("Lindes/Info.plist");

  const permissionKeys = Object.keys(releaseInfo).filter((key) => key.endsWith("UsageDescription"));

  expect(permissionKeys.sort()).toEqual(EXPECTED_PERMISSION_KEYS);
});

test.each(["UIBackgroundModes", "NSSupportsLiveActivities", "NSUbiquitousContainers"])(
  "Info.plist has no %s",
  (key) => {
    expect(readPlist("Lindes/Info.plist")).not.toHaveProperty(key);
  },
);

test("Info.plist has no AppGroupIdentifier, which would move MMKV to an empty directory", () => {
  expect(readPlist("Lindes/Info.plist")).not.toHaveProperty("AppGroupIdentifier");
});

test.each(["en", "es"])("each permission has a text in language %s", (language) => {
  const strings = readProjectFile(`Lindes/Supporting/${language}.lproj/InfoPlist.strings`);

  expect(strings.match(/NS\w+UsageDescription/g).sort()).toEqual(EXPECTED_PERMISSION_KEYS);
});

test("the iPad supports the four orientations that Split View requires", () => {
  expect(readPlist("Lindes/Info.plist")["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
});

test("the privacy manifest declares no tracking and no collected data", () => {
  expect(readPlist("Lindes/PrivacyInfo.xcprivacy")).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test.each(["Lindes", "ExpoWidgetsTarget"])(
  "the %s target declares its use of the app group's defaults",
  (targetName) => {
    expect(readPlist(`${targetName}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes).toEqual([
      {
        NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
        NSPrivacyAccessedAPITypeReasons: ["1C8F.1"],
      },
    ]);
  },
);
