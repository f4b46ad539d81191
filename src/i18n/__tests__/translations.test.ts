import { difference, flattenObject, mapValues, pickBy, uniq } from 'es-toolkit';
import { findReferencedKeys } from '../../../test/translation-keys';
import { en } from '../en';
import { i18n } from '../i18n';
import { LANGUAGE_NAMES } from '../languages';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function getTexts(language: string): Record<string, string> {
  return flattenObject(i18n.getResourceBundle(language, 'translation'));
}

const englishTexts = getTexts('en');
const baseKeys = uniq(Object.keys(englishTexts).map((key) => key.replace(PLURAL_SUFFIX, '')));

const getPlaceholders = (text = '') => (text.match(/{{.*?}}/g) ?? []).sort();

describe.each(Object.keys(LANGUAGE_NAMES))('the %s translation', (language) => {
  const texts = getTexts(language);

  it('has exactly the English keys, in each plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = baseKeys.flatMap((key) =>
      key in englishTexts ? key : pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(Object.keys(texts).sort()).toEqual(expectedKeys.sort());
  });

  it('has the placeholders of the English text', () => {
    const expectedPlaceholders = mapValues(texts, (_, key) =>
      getPlaceholders(englishTexts[key.replace(PLURAL_SUFFIX, '_other')]),
    );

    expect(mapValues(texts, getPlaceholders)).toEqual(expectedPlaceholders);
  });

  it('has no empty text', () => {
    expect(pickBy(texts, (text) => text.trim() === '')).toEqual({});
  });
});

describe('French typography', () => {
  it('has a no-break space before high punctuation and inside guillemets', () => {
    const missingSpace = /[^\u00a0]([?!;»%]|:\s)|«[^\u00a0]/;

    expect(pickBy(getTexts('fr'), (text) => missingSpace.test(text))).toEqual({});
  });
});

describe('the product code', () => {
  let referencedKeys: string[];

  beforeAll(() => {
    referencedKeys = findReferencedKeys(Object.keys(en));
  });

  it('references each key', () => {
    expect(difference(baseKeys, referencedKeys)).toEqual([]);
  });

  it('references no undefined key', () => {
    expect(difference(referencedKeys, baseKeys)).toEqual([]);
  });
});
