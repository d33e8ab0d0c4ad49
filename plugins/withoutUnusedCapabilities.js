const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Removes the push notification and Live Activity capabilities, which the expo-widgets plugin always adds.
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
    return modConfig;
  });
};
