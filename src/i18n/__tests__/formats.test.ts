import { formatDate, formatDay, formatTimeRange } from '@/utils/dates';
import { i18n, t } from '../i18n';

const date = new Date(2026, 1, 7, 18, 30).toISOString();
const now = new Date(2026, 2, 10).getTime();

describe('dates', () => {
  it.each([
    ['en', 'Saturday 7 February'],
    ['fr', 'samedi 7 février'],
    ['de', 'Samstag, 7. Februar'],
  ])('formats a day in %s', async (language, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatDay(date, now)).toBe(expectedText);
  });

  it.each([
    ['en', 'Sat 7 Feb, 18:30'],
    ['fr', 'sam. 7 févr. à 18:30'],
    ['de', 'Sa., 7. Feb., 18:30'],
  ])('formats a date with its time in %s', async (language, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatDate(date, 'dateTime')).toBe(expectedText);
  });

  it('formats the start of an event in the current language', async () => {
    await i18n.changeLanguage('de');

    expect(formatTimeRange(date, null)).toBe('Sa. 18:30');
  });
});

describe('numbers', () => {
  it.each([
    [0, 'en', '0 neighbors'],
    [0, 'fr', '0 voisin'],
    [2, 'fr', '2 voisins'],
    [1_000_000, 'fr', '1000000 voisins'],
    [0, 'de', '0 Nachbarn'],
    [1, 'de', '1 Nachbar'],
  ])('selects the plural form of %d in %s', (count, lng, expectedText) => {
    expect(t('directory.count', { count, lng })).toBe(expectedText);
  });

  it.each([
    ['en', '40%'],
    ['fr', '40\u00a0%'],
    ['de', '40\u00a0%'],
  ])('formats a percentage in %s', (lng, expectedText) => {
    expect(t('common.percent', { percent: 40, lng })).toBe(expectedText);
  });
});

describe('a language without a translation', () => {
  it('falls back to English', () => {
    expect(t('feed.title', { lng: 'it' })).toBe('Feed');
  });
});
