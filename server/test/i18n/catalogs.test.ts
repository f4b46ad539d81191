import { flattenObject, mapValues, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { de } from '../../src/i18n/de.js';
import { en } from '../../src/i18n/en.js';
import { fr } from '../../src/i18n/fr.js';
import { LANGUAGES, type Language } from '../../src/i18n/language.js';

const CATALOGS: Record<Language, object> = { en, fr, de };
const PLURAL_SUFFIX = /_(one|many|other)$/;
const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);

function getPlaceholdersByKey(language: Language) {
  const texts: Record<string, string> = flattenObject(CATALOGS[language]);
  return mapValues(texts, (text) => (text.match(/\{\{\w+\}\}/g) ?? []).sort());
}

/** Returns the English keys and placeholders, with the plural forms of language. */
function getExpectedPlaceholdersByKey(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = Object.entries(getPlaceholdersByKey('en')).flatMap(([key, placeholders]) =>
    pluralCategories.map((category) => [key.replace(PLURAL_SUFFIX, `_${category}`), placeholders]),
  );
  return Object.fromEntries(entries);
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts') && !path.startsWith('i18n'))
    .map((path) => readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8'))
    .join('\n');
}

/** A key that matches a template literal is used if its variable segment is a string or property. */
function isKeyUsed(key: string, sourceCode: string) {
  if (sourceCode.includes(`t('${key}'`)) return true;
  return [...sourceCode.matchAll(/\bt\(`(.+?)`/g)].some(([, template = '']) => {
    const segment = key.match(`^${template.replace(/\$\{\w+\}/, '(\\w+)')}$`)?.[1];
    return segment !== undefined && new RegExp(`'${segment}'|\\b${segment}:`).test(sourceCode);
  });
}

describe('translation catalogs', () => {
  it.each(LANGUAGES)('%s has every key, plural form and placeholder, and no other', (language) => {
    expect(getPlaceholdersByKey(language)).toEqual(getExpectedPlaceholdersByKey(language));
  });

  it('has no unused key', () => {
    const sourceCode = readSourceCode();
    const keys = Object.keys(flattenObject(en)).map((key) => key.replace(PLURAL_SUFFIX, ''));

    expect(uniq(keys).filter((key) => !isKeyUsed(key, sourceCode))).toEqual([]);
  });

  it.each(['signIn.unusedKey', 'notifications.unusedKey.title'])('detects %s as unused', (key) => {
    expect(isKeyUsed(key, readSourceCode())).toBe(false);
  });
});
