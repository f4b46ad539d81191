/** @jest-environment ./test/time-zone-environment.ts */
import { formatTimeRange } from '../dates';

describe('formatTimeRange', () => {
  it.each([
    ['Europe/Paris', 'Sat 18:30'],
    ['America/New_York', 'Sat 12:30'],
    ['Asia/Kathmandu', 'Sat 23:15'],
    ['Pacific/Auckland', 'Sun 06:30'],
  ])('shows 17:30 UTC in %s as %s', (timeZone, expectedText) => {
    setTimeZone(timeZone);

    expect(formatTimeRange('2026-01-24T17:30:00Z', null)).toBe(expectedText);
  });

  it.each([
    [
      'the start of daylight saving',
      '2026-03-29T00:30:00Z',
      '2026-03-29T01:30:00Z',
      'Sun 01:30 – 03:30',
    ],
    [
      'the end of daylight saving',
      '2026-10-24T23:30:00Z',
      '2026-10-25T02:30:00Z',
      'Sun 01:30 – 03:30',
    ],
    [
      'local midnight',
      '2026-07-04T19:00:00Z',
      '2026-07-04T23:00:00Z',
      'Sat 21:00 – Sun 5 Jul, 01:00',
    ],
  ])('shows local times across %s', (_, startsAt, endsAt, expectedText) => {
    setTimeZone('Europe/Paris');

    expect(formatTimeRange(startsAt, endsAt)).toBe(expectedText);
  });
});
