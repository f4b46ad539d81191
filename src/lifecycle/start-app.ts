import { noop } from 'es-toolkit';
import { setAccessErrorHandlers } from '@/api/http-client';
import { applyLanguage } from '@/hooks/language';
import { refetchMe } from '@/hooks/me';
import { restoreCache } from '@/storage/cache-persistence';
import { deleteUnusedPhotos } from '@/storage/local-photos';
import { hydrateStores } from '@/storage/hydrate-stores';
import { watchDeviceState } from './device-state';
import { expireSession, restoreSession } from './session';

/** Loads the stored state and opens the connections. Resolves once the first screen is known. */
export async function startApp(): Promise<void> {
  setAccessErrorHandlers({ onUnauthenticated: expireSession, onForbidden: refetchMe });
  // The app starts without the cache if that cannot be read.
  await Promise.all([hydrateStores(), restoreCache().catch(noop)]);
  await applyLanguage();
  watchDeviceState();
  await restoreSession();
  deleteUnusedPhotos();
}
