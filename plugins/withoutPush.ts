import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * expo-notifications adds the push entitlement even for local notifications. Mods run last to
 * first, so this plugin must be listed before it.
 */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
