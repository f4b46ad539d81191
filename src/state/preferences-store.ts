import type { Language } from '@/api/schema';
import { createPersistedStore } from '@/storage/persisted-store';

/** Belongs to the phone, not to the account, so it survives a sign-out. */
export interface Preferences {
  language: Language | 'system';
  theme: 'system' | 'light' | 'dark';
  isHighContrast: boolean;
  /** Multiplies the system's font scale. */
  textScale: number;
  /** Reduces motion even if the system's setting does not. */
  isMotionReduced: boolean;
  canReadAloud: boolean;
}

export const usePreferencesStore = createPersistedStore<Preferences>('preferences', {
  language: 'system',
  theme: 'system',
  isHighContrast: false,
  textScale: 1,
  isMotionReduced: false,
  canReadAloud: true,
});
