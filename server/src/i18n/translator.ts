import { createInstance, type TFunction } from 'i18next';
import { en } from './en.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en } },
  fallbackLng: 'en',
  // Translations are plain text; the HTML templates escape them.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: string): TFunction {
  return i18n.getFixedT(language);
}
