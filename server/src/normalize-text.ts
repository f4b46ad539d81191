/** Matches zero-width characters, direction marks, soft hyphens and fillers. */
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** U+2800 is the blank Braille pattern, which Unicode classifies as a symbol. */
const VISIBLE_CHARACTER = /[^\s\p{Control}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/**
 * Returns text trimmed and in NFC, or '' if it has no visible character. Otherwise the invisible
 * characters stay, because emoji sequences and some scripts need them.
 */
export function normalizeText(text: string): string {
  if (!VISIBLE_CHARACTER.test(text)) return '';
  return text.toWellFormed().replaceAll('\0', '').normalize().trim();
}

/** Like normalizeText, with each run of whitespace, line breaks included, as one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Returns code in upper case, without spaces, dashes or invisible characters. */
export function normalizeCode(code: string): string {
  return removeInvisibleCharacters(code.normalize('NFKC'))
    .replace(/[\s\p{Dash}]/gu, '')
    .toUpperCase();
}
