import type { Language } from '@/api/schema';

/** Each name is written in its own language, so that a user can always find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
};

export function isLanguage(code: string | null): code is Language {
  return code !== null && code in LANGUAGE_NAMES;
}
