import { setAccessErrorHandlers } from '@/api/http-client';
import { refetchMe } from '@/hooks/me';
import { deleteUnusedPhotos } from '@/storage/local-photos';
import { hydrateStores } from '@/storage/persisted-store';
import { watchDeviceState } from './device-state';
import { expireSession, restoreSession } from './session';

/** Loads the stored state and opens the connections. Resolves once the first screen is known. */
export async function startApp(): Promise<void> {
  setAccessErrorHandlers({ onUnauthenticated: expireSession, onForbidden: refetchMe });
  watchDeviceState();
  await hydrateStores();
  await restoreSession();
  deleteUnusedPhotos();
}
