const { writeFileSync } = require("node:fs");
const path = require("node:path");
const plist = require("@expo/plist").default;
const { withXcodeProject } = require("expo/config-plugins");

// The name that expo-widgets gives to its target, its Xcode group and its directory.
const TARGET_NAME = "ExpoWidgetsTarget";

/** SwiftUI looks a string literal up in the catalog, so each entry's English text is its key. */
function buildStringCatalog(translations) {
  const strings = {};
  for (const textsByLanguage of translations) {
    const localizations = {};
    for (const [language, value] of Object.entries(textsByLanguage)) {
      localizations[language] = { stringUnit: { state: "translated", value } };
    }
    strings[textsByLanguage.en] = { extractionState: "manual", localizations };
  }
  return JSON.stringify({ sourceLanguage: "en", strings, version: "1.0" }, null, 2);
}

/**
 * Adds a string catalog of `translations` (`[{ en, es }]`) and the app's privacy manifest to the widget extension,
 * which expo-widgets creates without resources. Mods run in reverse order, so list this plugin before expo-widgets.
 */
module.exports = function withWidgetResources(config, { translations }) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targetKey = project.findTargetKey(TARGET_NAME);
    const groupKey = project.findPBXGroupKey({ name: TARGET_NAME });

    function addResource(fileName, lastKnownFileType, content) {
      writeFileSync(path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME, fileName), content);
      project.addResourceFile(fileName, { target: targetKey, lastKnownFileType }, groupKey);
    }

    if (!project.buildPhase("Resources", targetKey)) {
      project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetKey);
    }
    addResource("Localizable.xcstrings", "text.json.xcstrings", buildStringCatalog(translations));
    addResource("PrivacyInfo.xcprivacy", "text.xml", plist.build(config.ios.privacyManifests));
    return modConfig;
  });
};
