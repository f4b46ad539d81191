import { noop } from 'es-toolkit';
import type { Session } from '@/api/schema';
import { getAdapters } from '@/config/runtime';
import { startRealtime, stopRealtime } from '@/realtime/connection';
import { authService } from '@/services/auth-service';
import { meService } from '@/services/me-service';
import { useDataOwnerStore, useSessionStore } from '@/state/session-store';
import { clearPrivateData } from '@/storage/clear-private-data';

const SESSION_KEY = 'palier.session';

async function activateSession(session: Session): Promise<void> {
  if (useDataOwnerStore.getState().userId !== session.userId) {
    await clearPrivateData('account');
    useDataOwnerStore.setState({ userId: session.userId });
  }
  useSessionStore.setState({ session, isRestored: true });
  startRealtime(session.sessionToken);
}

async function deactivateSession(): Promise<void> {
  stopRealtime();
  useSessionStore.setState({ session: null });
  await getAdapters().secureStorage.removeItem(SESSION_KEY);
}

export async function restoreSession(): Promise<void> {
  // An unreadable keystore entry is equivalent to no session: the user signs in again.
  const storedSession = await getAdapters().secureStorage.getItem(SESSION_KEY).catch(noop);
  if (storedSession) await activateSession(JSON.parse(storedSession) as Session);
  else useSessionStore.setState({ isRestored: true });
}

export async function startSession(session: Session): Promise<void> {
  await getAdapters().secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await activateSession(session);
}

/** Handles a 401. The message queue and the drafts stay, in case the same user signs in again. */
export async function expireSession(): Promise<void> {
  await deactivateSession();
  await clearPrivateData('session');
}

async function endSession(): Promise<void> {
  await deactivateSession();
  await clearPrivateData('account');
}

export async function signOut(): Promise<void> {
  // Otherwise the server closes the socket, which triggers GET /me with the revoked token.
  stopRealtime();
  // Offline, the token is only discarded here, and the server expires the unused session.
  await authService.deleteSession().catch(noop);
  await endSession();
}

export async function deleteAccount(shouldDeleteContent: boolean): Promise<void> {
  // The server closes the socket before it responds, which would look like an expired session.
  stopRealtime();
  try {
    await meService.deleteAccount(shouldDeleteContent);
  } catch (error) {
    const sessionToken = useSessionStore.getState().session?.sessionToken;
    if (sessionToken) startRealtime(sessionToken);
    throw error;
  }
  await endSession();
}
