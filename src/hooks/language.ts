import { noop } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import type { Language } from '@/api/schema';
import { i18n } from '@/i18n/i18n';
import { isLanguage } from '@/i18n/languages';
import { meService } from '@/services/me-service';
import { usePreferencesStore, type Preferences } from '@/state/preferences-store';
import { getUserId } from '@/state/session-store';

function resolveLanguage(): Language {
  const { language } = usePreferencesStore.getState();
  if (language !== 'system') return language;
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

/** Tells the server the language of the user's mails. Each connection repeats it. */
export async function reportLanguage(): Promise<void> {
  if (getUserId()) await meService.setLanguage(resolveLanguage()).catch(noop);
}

export async function applyLanguage(): Promise<void> {
  const language = resolveLanguage();
  if (language === i18n.language) return;
  await i18n.changeLanguage(language);
  void reportLanguage();
}

export function chooseLanguage(language: Preferences['language']): void {
  usePreferencesStore.setState({ language });
  void applyLanguage();
}
