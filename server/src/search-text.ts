import { deburr } from 'es-toolkit';

/** Removes case, diacritics, whitespace and name punctuation: "Weiß-Léon" gives "weissleon". */
export function foldText(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase()).replace(/[\s.'’-]/g, '');
}

/** Returns the folded, non-empty words of text. */
export function foldWords(text: string): string[] {
  return text.split(/\s+/).map(foldText).filter(Boolean);
}
