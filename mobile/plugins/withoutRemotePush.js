const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always asks for Apple's push capability, which local notifications do not
 * need. List this plugin before it: of two changes to one file, the one listed first runs last.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
