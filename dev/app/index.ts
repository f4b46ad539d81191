import '../../global.css';
import './preview.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '@/create-app';
import type { PlatformAdapters } from '@/platform/adapters';

const isBrowser = Platform.OS === 'web';

/** Loads one set only, because each imports modules that the other platform lacks. */
function loadAdapters(): PlatformAdapters {
  /* eslint-disable @typescript-eslint/no-require-imports */
  return isBrowser
    ? require('./browser-adapters').browserAdapters
    : require('@/platform/native-adapters').nativeAdapters;
  /* eslint-enable @typescript-eslint/no-require-imports */
}

// The dev server runs on the same computer as Metro.
const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';

registerRootComponent(createApp(loadAdapters(), `http://${host}:${port}`));
