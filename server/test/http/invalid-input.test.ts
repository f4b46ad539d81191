import { describe, expect, it } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../../src/http/app.js';
import { matchError, matchFieldError } from '../support/errors.js';
import { createTestBuilding } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

const id = '6f1c2a52-8d0b-4b7e-9a55-0c3f1d2e4b6a';

interface BodyCase {
  method: 'post' | 'put';
  path: string;
  validBody: object;
  invalidValues: Record<string, unknown[]>;
}

const BODY_CASES: BodyCase[] = [
  {
    method: 'post',
    path: '/auth/link',
    validBody: {},
    invalidValues: {
      email: [
        undefined,
        42,
        'marie',
        'a@example.org,b@example.org',
        'a@example.org\nBcc: b@example.org',
        `${'a'.repeat(250)}@example.org`,
      ],
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    validBody: { email: 'marie@example.org' },
    invalidValues: {
      token: [undefined, '', {}, 'a'.repeat(201)],
      code: ['1234567', 'abcdefgh', 12345678],
    },
  },
  {
    method: 'put',
    path: '/me/profile',
    validBody: { displayName: 'Marie', apartmentLabel: '3B' },
    invalidValues: {
      displayName: [undefined, ' ', '\0', 'a'.repeat(41)],
      apartmentLabel: [null, '', 'a'.repeat(21)],
      bio: [42, 'a'.repeat(281)],
      showEmail: ['true'],
    },
  },
  {
    method: 'post',
    path: '/buildings',
    validBody: { name: 'Rue Test 12', addressLine: 'Lyon' },
    invalidValues: { name: [' ', 'a'.repeat(81)], addressLine: [[], 'a'.repeat(161)] },
  },
  {
    method: 'post',
    path: '/join',
    validBody: {},
    invalidValues: { inviteCode: [null, 'K7MP4XR', 'K7MP4XRDD', '--------'] },
  },
  {
    method: 'post',
    path: `/members/${id}/decision`,
    validBody: {},
    invalidValues: { decision: [undefined, 'approved'] },
  },
  {
    method: 'post',
    path: '/posts',
    validBody: { id, text: 'Hello' },
    invalidValues: { id: [undefined, 'abc'], text: ['', ' \n\t', 42] },
  },
  { method: 'post', path: '/conversations', validBody: {}, invalidValues: { userId: ['abc', {}] } },
];

describe.each(BODY_CASES)('$method $path', ({ method, path, validBody, invalidValues }) => {
  const fieldCases = Object.entries(invalidValues).flatMap(([field, values]) =>
    values.map((value) => ({ field, value })),
  );

  it.each(fieldCases)('returns 400 naming $field for $value', async ({ field, value }) => {
    const { admin } = await createTestBuilding(await startTestServer());

    const response = await admin.api[method](path).send({ ...validBody, [field]: value });

    expect(response).toMatchObject(matchFieldError(field));
  });

  it('returns 400 without a body', async () => {
    const { admin } = await createTestBuilding(await startTestServer());

    expect(await admin.api[method](path)).toMatchObject(matchFieldError('body'));
  });
});

function encodeCursor(key: unknown) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

describe('invalid path and query parameters', () => {
  it.each([
    ['/feed?cursor=abc', 'cursor'],
    ['/feed?cursor=a&cursor=b', 'cursor'],
    [`/feed?cursor=${encodeCursor([1, 2, 3, 4])}`, 'cursor'],
    [`/feed?cursor=${encodeCursor([{}])}`, 'cursor'],
    ['/directory?q=a&q=b', 'q'],
    [`/directory?q=${'a'.repeat(101)}`, 'q'],
    ['/directory/abc', 'userId'],
    ['/members/requests?cursor=abc', 'cursor'],
    ['/conversations?cursor=abc', 'cursor'],
    ['/conversations/abc', 'id'],
    ['/conversations/abc/messages', 'id'],
  ])('GET %s returns 400 naming %s', async (url, field) => {
    const { admin } = await createTestBuilding(await startTestServer());

    expect(await admin.api.get(url)).toMatchObject(matchFieldError(field));
  });
});

describe('undecodable requests', () => {
  it.each([
    { body: '{"email":', headers: {} },
    { body: 'null', headers: {} },
    { body: '{}', headers: { 'Content-Encoding': 'gzip' } },
    { body: '{}', headers: { 'Content-Type': 'application/json; charset=unknown' } },
  ])('returns 400 for the body $body with the headers $headers', async ({ body, headers }) => {
    const server = await startTestServer();

    const response = await server.api.post('/auth/link').type('json').set(headers).send(body);

    expect(response).toMatchObject(
      matchError(400, 'invalid_request', { message: expect.stringContaining('body') }),
    );
  });

  it('returns 400 for invalid percent-encoding in the path', async () => {
    const server = await startTestServer();

    expect(await server.api.get('/directory/%E0%A4')).toMatchObject(
      matchError(400, 'invalid_request'),
    );
  });

  it('returns 413 for a body over the size limit', async () => {
    const server = await startTestServer();

    const response = await server.api
      .post('/auth/link')
      .send({ email: 'a'.repeat(MAX_JSON_BODY_BYTES) });

    expect(response).toMatchObject(matchError(413, 'payload_too_large'));
  });
});
