import { describe, expect, it } from 'vitest';
import { emailSchema } from '../../src/modules/auth/schemas.js';
import { matchError } from '../support/errors.js';
import { startTestServer } from '../support/test-server.js';

describe('emailSchema', () => {
  it.each([
    ['a zero-width space', 'marie\u200B@example.org'],
    ['direction marks', '\u202Amarie@example.org\u202C'],
    ['a mailto: prefix', 'MAILTO:marie@example.org'],
    ['a mailto: query', 'mailto:marie@example.org?subject=Hello'],
    ['a trailing dot', 'marie@example.org. '],
    ['a display name', 'Marie Curie <marie@example.org>;'],
    ['full-width characters', 'marie＠example．org'],
  ])('normalizes an address with %s', (_title, input) => {
    expect(emailSchema.parse(input)).toBe('marie@example.org');
  });

  it.each([
    ['jan@Müller.example', 'jan@xn--mller-kva.example'],
    ['ivan@example.бг', 'ivan@example.xn--90ae'],
    ['E\u0301lodie@example.org', 'élodie@example.org'],
    ['o’brien@example.org', "o'brien@example.org"],
    ['marie.curie+home@example.org', 'marie.curie+home@example.org'],
  ])('parses %s as %s', (input, expected) => {
    expect(emailSchema.parse(input)).toBe(expected);
  });

  it.each([
    'marie@example',
    'marie@example,org',
    'marie curie@example.org',
    'marie..curie@example.org',
    'marie@example.org/path',
    'a@example.org, B <b@example.org>',
    'mailto:',
  ])('rejects %s', (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});

describe('POST /auth/link', () => {
  it('applies one resend limit to both spellings of an international domain', async () => {
    const server = await startTestServer();
    await server.api.post('/auth/link').send({ email: 'jan@müller.example' }).expect(204);

    const response = await server.api
      .post('/auth/link')
      .send({ email: 'jan@xn--mller-kva.example' });

    expect(response).toMatchObject(matchError(429, 'resend_too_soon'));
  });
});
