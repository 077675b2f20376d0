// @ts-check
const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SCHEME = 'whatsapp';

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidQuery = (config) =>
  withAndroidManifest(config, (mod) => {
    const queries = (mod.modResults.manifest.queries ??= []);
    const declared = queries
      .flatMap(({ intent = [] }) => intent)
      .some(({ data = [] }) => data.some(({ $ }) => $['android:scheme'] === SCHEME));
    if (!declared) {
      const action = [{ $: { 'android:name': 'android.intent.action.VIEW' } }];
      queries.push({ intent: [{ action, data: [{ $: { 'android:scheme': SCHEME } }] }] });
    }
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withIosQuery = (config) =>
  withInfoPlist(config, (mod) => {
    const schemes = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, SCHEME])];
    return mod;
  });

/**
 * Lets the app ask whether WhatsApp, or WhatsApp Business, is installed.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withIosQuery(withAndroidQuery(config));
