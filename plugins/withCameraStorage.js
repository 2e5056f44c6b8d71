const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// expo-image-picker's camera needs this permission up to Android 9, and on no later version.

const NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(android.modResults);
    const request = {
      'android:name': NAME,
      'android:maxSdkVersion': '28',
      // The libraries ask for it up to Android 12.
      'tools:replace': 'android:maxSdkVersion',
    };
    const others = manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== NAME) ?? [];
    manifest['uses-permission'] = [...others, { $: request }];
    return android;
  });
