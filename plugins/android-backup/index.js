// @ts-check
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const { join } = require('node:path');

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const rules = join(projectRoot, 'plugins/android-backup/res');
      await cp(rules, join(platformProjectRoot, 'app/src/main/res'), { recursive: true });
      return mod;
    },
  ]);

/**
 * Android's own backup carries the records (SQLite) and the settings (RKStorage) to a new phone.
 * Naming them leaves out all else, and so the secure store with the tokens and the device id.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/records_backup',
      'android:dataExtractionRules': '@xml/records_extraction',
    });
    return mod;
  });
