import { z } from 'zod';

export const LANGUAGES = ['en', 'fr', 'de'] as const;
export const DEFAULT_LANGUAGE = LANGUAGES[0];

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;
