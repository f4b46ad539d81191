const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-notifications links Firebase Messaging on Android, which must not contact Google. */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(application, 'firebase_analytics_collection_enabled', 'false');
    return manifestConfig;
  });
