// @ts-check
const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for Apple's push service, and our notifications are all local. List this
 * before it, because mods run last to first.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
