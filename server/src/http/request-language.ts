import type { Request } from 'express';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '../i18n/language.js';

/** Returns the supported language that best matches the Accept-Language header. */
export function getRequestLanguage(request: Request): Language {
  const bestMatch = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find((language) => language === bestMatch) ?? DEFAULT_LANGUAGE;
}
