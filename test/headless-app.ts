import { setRuntime } from '@/config/runtime';
import { startApp } from '@/lifecycle/start-app';
import { runAction } from './actions';
import { createSession } from './factories';
import { fakeAdapters } from './fake-adapters';
import { terminateAppKeepingStorage } from './render-app';

/** Starts the signed-in app's storage, socket and message queue without rendering a screen. */
export async function startHeadlessApp(): Promise<void> {
  await fakeAdapters.secureStorage.setItem('palier.session', JSON.stringify(createSession()));
  setRuntime({ adapters: fakeAdapters, apiUrl: 'https://palier.test' });
  await runAction(startApp);
}

export async function restartHeadlessApp(): Promise<void> {
  await terminateAppKeepingStorage();
  await startHeadlessApp();
}
