import { deburr } from 'es-toolkit';
import { removeInvisibleCharacters } from './normalize-text.js';

/** Removes case, diacritics, whitespace and name punctuation: "Weiß-Léon" gives "weissleon". */
export function foldText(text: string): string {
  const visibleText = removeInvisibleCharacters(text.normalize('NFKC'));
  return deburr(visibleText.toLowerCase()).replace(/[\s.'’-]/g, '');
}

/** Returns the folded, non-empty words of text. */
export function foldWords(text: string): string[] {
  return text.split(/\s+/).map(foldText).filter(Boolean);
}
