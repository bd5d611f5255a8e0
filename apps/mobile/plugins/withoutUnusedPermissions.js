const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

/** Each comes from the named package's manifest or from one of its Maven dependencies. */
const UNUSED_PERMISSIONS_BY_PACKAGE = {
  expo: ['android.permission.SYSTEM_ALERT_WINDOW'],
  '@react-native-community/netinfo': ['android.permission.ACCESS_WIFI_STATE'],
  'expo-application': ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  'expo-secure-store': ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'],
  'expo-notifications': [
    // Scheduled and remote notifications.
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
    // Badge counts on the launcher icon.
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

/** expo-notifications always adds this entitlement, which local notifications do not need. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/**
 * Must precede expo-notifications in app.json, because Expo applies the plugins' changes in reverse order.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withoutPushEntitlement(config),
    Object.values(UNUSED_PERMISSIONS_BY_PACKAGE).flat(),
  );
