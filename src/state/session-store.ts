import { create } from 'zustand';
import type { Session } from '@/api/schema';
import { createPersistedStore } from '@/storage/persisted-store';

interface SessionState {
  /** False until secure storage has been read. */
  isRestored: boolean;
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

/** The user and the approved membership that the stored cache, message queue and drafts belong to. */
export const useDataOwnerStore = createPersistedStore<{
  userId: string | null;
  membershipId: string | null;
}>('data-owner', { userId: null, membershipId: null });

/** A random id of this installation, which serves as its push token. */
export const useInstallationStore = createPersistedStore<{ id: string | null }>('installation', {
  id: null,
});

export const getSessionToken = () => useSessionStore.getState().session?.sessionToken;
export const getUserId = () => useSessionStore.getState().session?.userId;
export const useUserId = () => useSessionStore((state) => state.session?.userId);
