import { splitLinks } from '../links';

const getUrls = (text: string) => splitLinks(text).flatMap(({ url }) => url ?? []);

describe('splitLinks', () => {
  it.each([
    ['04 65 71 20 12', 'tel:0465712012'],
    ['04.65.71.20.12', 'tel:0465712012'],
    ['0465712012', 'tel:0465712012'],
    ['+33 (0)4 65 71 20 12', 'tel:+33465712012'],
    ['lodge@example.org', 'mailto:lodge@example.org'],
    ['example.org/0465712012', 'https://example.org/0465712012'],
  ])('links %s to %s', (text, expectedUrl) => {
    expect(getUrls(`Use ${text}.`)).toEqual([expectedUrl]);
  });

  it.each([
    '9:00 to 12:00',
    '69003 Lyon',
    '10.03.2026',
    '10.03.2026 18:30',
    '10/03/2026 9:00',
    '2026-03-10 18:30',
    '1234 5678 9012 3456',
  ])('does not link %s', (text) => {
    expect(getUrls(text)).toEqual([]);
  });

  it('keeps every character of the text', () => {
    const text = 'Call 04 65 71 20 12\nfrom 8:00, or see example.org.';

    const segmentTexts = splitLinks(text).map((segment) => segment.text);

    expect(segmentTexts.join('')).toBe(text);
  });
});
