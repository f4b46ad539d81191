import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#7145F0';

const config: ExpoConfig = {
  name: 'Palier',
  slug: 'palier',
  scheme: 'palier',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'org.palier.app' },
  android: {
    package: 'org.palier.app',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Palier uses the camera when you take a photo for a post, a message or your profile.',
        photosPermission:
          'Palier opens your photos when you choose one for a post, a message or your profile.',
        microphonePermission: false,
      },
    ],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    './plugins/with-firebase-auto-init-disabled',
    'expo-secure-store',
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 280, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
