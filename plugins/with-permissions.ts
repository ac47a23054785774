import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** What Expo's template and the libraries ask for, for features that the app does not use. */
const UNUSED_ON_ANDROID = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',

  // The rest come with what expo-notifications fetches from Maven: Firebase's push messages,
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Google Play's install referrer,
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // and each launcher's badges.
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
];

const ANDROID_9 = '28';

/** expo-image-picker's camera insists on it only before Android 10. */
const withStorageOnOldAndroid: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission'] ?? []) {
      if ($['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign($, { 'android:maxSdkVersion': ANDROID_9 });
      }
    }
    return mod;
  });

/** Alerts are local, and a free Apple account cannot sign an app that asks for push. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Info.plist needs each text too, and the libraries would put in their own. */
const withEnglishTexts: ConfigPlugin = (config) => {
  const { ios: texts } = config.locales?.en as { ios: Record<string, string> };
  return { ...config, ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...texts } } };
};

/** Asks for no more than the app uses. It must be listed before the plugins that it overrules. */
const withPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ON_ANDROID],
    withStorageOnOldAndroid,
    withoutPush,
    withEnglishTexts,
  ]);

export default withPermissions;
