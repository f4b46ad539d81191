const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds aps-environment, which local notifications do not need.
 * List this plugin before expo-notifications, because mods run in reverse order.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
