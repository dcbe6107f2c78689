const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_SDK_VERSION = '28';

/** expo-image-picker refuses to open the camera without this permission, but only up to Android 9. */
module.exports = function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter((entry) => entry.$['android:name'] !== PERMISSION),
      {
        $: {
          'android:name': PERMISSION,
          'android:maxSdkVersion': ANDROID_9_SDK_VERSION,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return manifestConfig;
  });
};
