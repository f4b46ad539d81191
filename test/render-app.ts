import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/api/query-client';
import type { Me } from '@/api/schema';
import { setRuntime } from '@/config/runtime';
import { i18n } from '@/i18n/i18n';
import { startApp } from '@/lifecycle/start-app';
import { stopRealtime } from '@/realtime/connection';
import { runAction } from './actions';
import { createMe, createPage, createSession, NOW } from './factories';
import { fakeAdapters, resetFakeAdapters } from './fake-adapters';
import { abortPendingRequests, fakeApi, resetFakeApi } from './fake-api';
import { resetFakeSocket } from './fake-socket';
import { setPhoneLanguages } from './locales';
import { resetAllStores } from './store-registry';

interface AppOptions {
  /** The response of GET /me, or null to start signed out. Defaults to an approved resident. */
  me?: Me | null;
  url?: string;
}

// Measured on the fake clock; covers the delay before a failed query is retried.
configure({ asyncUtilTimeout: 3000 });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  await AsyncStorage.clear();
  setPhoneLanguages('en');
  resetFakeAdapters();
  resetFakeSocket();
  resetFakeApi();
  fakeApi.setResponse('GET /feed', createPage([]));
  fakeApi.setResponse('GET /posts/{id}/comments', createPage([]));
  fakeApi.setResponse('GET /building/info', createPage([]));
  fakeApi.setResponse('GET /conversations', createPage([]));
  fakeApi.setResponse('GET /directory', createPage([]));
  fakeApi.setResponse('GET /members/requests', createPage([]));
  fakeApi.setResponse('GET /reports', createPage([]));
  fakeApi.setResponse('GET /blocks', createPage([]));
  fakeApi.setResponse('GET /conversations/{id}/messages', createPage([]));
  fakeApi.setResponse('PUT /me/push-token', undefined);
  fakeApi.setResponse('PUT /me/language', undefined);
});

afterEach(terminateApp);

/** Discards everything that the app holds in memory. */
async function terminateApp(): Promise<void> {
  await cleanupAsync();
  stopRealtime();
  queryClient.clear();
  abortPendingRequests();
  focusManager.setFocused(undefined);
  resetAllStores();
  await i18n.changeLanguage('en');
  jest.clearAllTimers();
}

async function launchApp(url: string): Promise<void> {
  setRuntime({ adapters: fakeAdapters, apiUrl: 'https://palier.test' });
  renderRouter('./app', { initialUrl: url });
  await runAction(startApp);
}

/** Renders the real routes over fakeAdapters, fakeApi and fakeSocketServer. */
export async function renderApp({ me = createMe(), url = '/' }: AppOptions = {}): Promise<void> {
  if (me) {
    const session = createSession({ userId: me.user.id });
    await fakeAdapters.secureStorage.setItem('palier.session', JSON.stringify(session));
    fakeApi.setResponse('GET /me', me);
  }
  await launchApp(url);
}

/** Terminates the app. AsyncStorage and secure storage are kept. */
export async function terminateAppKeepingStorage(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await terminateApp();
  // Resetting a persisted store overwrites its entry.
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries as [string, string][]);
}

export async function restartApp(url = '/'): Promise<void> {
  await terminateAppKeepingStorage();
  await launchApp(url);
}
