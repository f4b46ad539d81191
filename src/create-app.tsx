import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { setRuntime } from '@/config/runtime';
import { startApp } from '@/lifecycle/start-app';
import type { PlatformAdapters } from '@/platform/adapters';

/** Starts the app's services and returns its root component. */
export function createApp(adapters: PlatformAdapters, apiUrl: string) {
  setRuntime({ adapters, apiUrl });
  void SplashScreen.preventAutoHideAsync();
  void startApp();

  const routes = require.context('../app', true, /\.tsx$/);
  return function App() {
    return <ExpoRoot context={routes} />;
  };
}
