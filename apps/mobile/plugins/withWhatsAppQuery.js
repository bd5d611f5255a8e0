const { withAndroidManifest } = require('expo/config-plugins');

const WHATSAPP_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'whatsapp' } }],
};

/**
 * Since Android 11, canOpenURL is false for any scheme that the manifest's <queries> does not list.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherQueries = (manifest.queries ?? []).filter((query) => !JSON.stringify(query).includes('whatsapp'));
    manifest.queries = [...otherQueries, { intent: [WHATSAPP_INTENT] }];
    return manifestConfig;
  });
