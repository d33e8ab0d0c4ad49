const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Removes what other plugins always add: push notifications and Live Activities (expo-widgets), and a public iCloud
 * Drive directory (react-native-cloud-storage).
 * Mods run in the reverse order of the `plugins` list, so this plugin is listed first.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    delete modConfig.modResults.NSUbiquitousContainers;
    return modConfig;
  });
};
