const { withAndroidManifest } = require('expo/config-plugins');

const ANDROID_9_API_LEVEL = '28';

/** The camera of expo-image-picker requires WRITE_EXTERNAL_STORAGE only below Android 10. */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const permission = manifestConfig.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    return manifestConfig;
  });
