const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, since every notification is local.
 * Mods run in reverse order of registration, so it must be listed before expo-notifications.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNoPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
