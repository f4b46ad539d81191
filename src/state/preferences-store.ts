import type { Language } from '@/api/schema';
import { createPersistedStore } from '@/storage/persisted-store';

/** Belongs to the phone, not to the account, so it survives a sign-out. */
export interface Preferences {
  language: Language | 'system';
}

export const usePreferencesStore = createPersistedStore<Preferences>('preferences', {
  language: 'system',
});
