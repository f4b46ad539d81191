import { deburr } from 'es-toolkit';

/** Counts the Unicode code points that the server stores for text. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize().trim()).length;
}

/** Splits text into words without case, diacritics or name punctuation. */
export function foldWords(text: string): string[] {
  const foldedText = deburr(text.normalize('NFKC').toLowerCase()).replace(/[.'’-]/g, '');
  return foldedText.split(/\s+/).filter(Boolean);
}

/** Removes the spaces and dashes that people type or paste inside a code. */
export function compactCode(code: string): string {
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

type TextPart = string | false | null | undefined;

/** Joins the non-empty parts for display. */
export const joinDetails = (...parts: TextPart[]) => parts.filter(Boolean).join(' · ');

/** Joins the non-empty parts for a screen reader. */
export const joinLabels = (...parts: TextPart[]) => parts.filter(Boolean).join(', ');
