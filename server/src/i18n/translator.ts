import { createInstance, type TFunction } from 'i18next';
import { de } from './de.js';
import { en } from './en.js';
import { fr } from './fr.js';
import { DEFAULT_LANGUAGE } from './language.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr }, de: { translation: de } },
  fallbackLng: DEFAULT_LANGUAGE,
  // Translations are plain text; the HTML templates escape them.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: string): TFunction {
  return i18n.getFixedT(language);
}
