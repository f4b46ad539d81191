import { parseApiUrl } from '../api-url';

describe('parseApiUrl', () => {
  it.each([
    'http://palier.test',
    'http://localhost:3000',
    'palier.test',
    'https://',
    '',
    undefined,
  ])('throws for %p', (url) => {
    expect(() => parseApiUrl(url)).toThrow('must be an https URL');
  });

  it('removes trailing slashes from an https URL', () => {
    expect(parseApiUrl('https://palier.test/api//')).toBe('https://palier.test/api');
  });
});
