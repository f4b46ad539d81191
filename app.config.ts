import type { ExpoConfig } from 'expo/config';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';

const BRAND_COLOR = '#7145F0';
const DEFAULT_IDENTIFIER = 'org.palier.app';
const LOCALES = { en, fr, de };

/** Each comment names what declares the permission. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW', // Expo's project template
  'android.permission.READ_EXTERNAL_STORAGE', // expo-file-system, expo-image, expo-image-picker
  'android.permission.ACCESS_WIFI_STATE', // NetInfo
  'android.permission.USE_BIOMETRIC', // expo-secure-store, through androidx.biometric
  'android.permission.USE_FINGERPRINT', // expo-secure-store, through androidx.biometric
  'android.permission.RECEIVE_BOOT_COMPLETED', // expo-notifications
  'android.permission.WAKE_LOCK', // expo-notifications, through Firebase Messaging
  'com.google.android.c2dm.permission.RECEIVE', // expo-notifications, through Firebase Messaging
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE', // expo-application
];

const bundleIdentifier = process.env.IOS_BUNDLE_IDENTIFIER;
const androidPackage = process.env.ANDROID_PACKAGE;
const apiHost = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '')?.hostname;

function createAppLinkFilter(host: string) {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [
      { scheme: 'https', host, path: '/auth/open' },
      { scheme: 'https', host, pathPrefix: '/invite/' },
    ],
  };
}

const config: ExpoConfig = {
  name: 'Palier',
  slug: 'palier',
  scheme: 'palier',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: LOCALES,
  ios: {
    bundleIdentifier: bundleIdentifier || DEFAULT_IDENTIFIER,
    buildNumber: '1',
    // The server's apple-app-site-association file lists the paths.
    associatedDomains: bundleIdentifier && apiHost ? [`applinks:${apiHost}`] : undefined,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: androidPackage || DEFAULT_IDENTIFIER,
    versionCode: 1,
    intentFilters: androidPackage && apiHost ? [createAppLinkFilter(apiHost)] : undefined,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    './plugins/with-api-url-check',
    'expo-router',
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    './plugins/with-storage-permission-limit',
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    './plugins/with-push-entitlement-removed',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    './plugins/with-firebase-auto-init-disabled',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 280, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
