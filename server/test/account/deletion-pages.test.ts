import { describe, expect, it } from 'vitest';
import { RETENTION_MS } from '../../src/retention.js';
import { createDeletionToken, requestDeletion } from '../support/account.js';
import { listFeedIds, startServerWithPost } from '../support/content.js';
import { signIn } from '../support/factories.js';
import { CLIENT_IP, exhaustLimit } from '../support/rate-limits.js';
import { readDataDirectory } from '../support/storage.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

const CONFIRMATION_PATH = '/account/delete/confirm';
const UNKNOWN_EMAIL = 'unknown@example.org';

function confirmDeletion(server: TestServer, fields: object) {
  return server.api.post(CONFIRMATION_PATH).type('form').send(fields);
}

async function startServerWithDeletionLink() {
  const fixture = await startServerWithPost();
  return { ...fixture, token: await createDeletionToken(fixture.server, fixture.resident.email) };
}

describe('POST /account/delete', () => {
  it.each([
    { isFailing: false, status: 200 },
    { isFailing: true, status: 503 },
  ])(
    'sends the same $status page for a known and an unknown address',
    async ({ isFailing, status }) => {
      const server = await startTestServer();
      const user = await signIn(server);
      server.mailer.isFailing = isFailing;
      const { text } = await requestDeletion(server, user.email).expect(status);

      expect(await requestDeletion(server, UNKNOWN_EMAIL)).toMatchObject({ status, text });
    },
  );

  it('mails no link to an unknown address', async () => {
    const server = await startTestServer();

    await requestDeletion(server, UNKNOWN_EMAIL);

    expect(server.mailer.sentMails).toMatchObject([
      { text: expect.not.stringContaining('token=') },
    ]);
  });

  it('does not store the token in clear text', async () => {
    const { server, token } = await startServerWithDeletionLink();

    expect((await readDataDirectory(server)).includes(token)).toBe(false);
  });

  it.each([
    ['deletionLinkPerIp', CLIENT_IP],
    ['deletionLinkPerEmail', UNKNOWN_EMAIL],
  ] as const)('sends no mail past %s', async (rule, key) => {
    const server = await startTestServer();
    await exhaustLimit(server, rule, key);

    await requestDeletion(server, UNKNOWN_EMAIL).expect(429);

    expect(server.mailer.sentMails).toEqual([]);
  });
});

describe('GET /account/delete/confirm', () => {
  it('names the account', async () => {
    const { server, resident, token } = await startServerWithDeletionLink();

    expect((await server.api.get(CONFIRMATION_PATH).query({ token })).text).toContain(
      resident.email,
    );
  });

  it('does not consume the token', async () => {
    const { server, token } = await startServerWithDeletionLink();

    await server.api.get(CONFIRMATION_PATH).query({ token }).expect(200);

    await confirmDeletion(server, { token }).expect(200);
  });
});

describe('POST /account/delete/confirm', () => {
  it('deletes the account', async () => {
    const { server, resident, token } = await startServerWithDeletionLink();

    await confirmDeletion(server, { token }).expect(200);

    await resident.api.get('/me').expect(401);
  });

  it.each([
    [{}, 1],
    [{ content: 'delete' }, 0],
  ])('with the fields %j, leaves %i post', async (fields, expectedCount) => {
    const { server, admin, token } = await startServerWithDeletionLink();

    await confirmDeletion(server, { token, ...fields }).expect(200);

    expect(await listFeedIds(admin)).toHaveLength(expectedCount);
  });

  it('returns 410 for a used token', async () => {
    const { server, token } = await startServerWithDeletionLink();
    await confirmDeletion(server, { token }).expect(200);

    await confirmDeletion(server, { token }).expect(410);
  });

  it('returns 410 for an expired token', async () => {
    const { server, token } = await startServerWithDeletionLink();
    server.clock.advance(RETENTION_MS.signInLink);

    await confirmDeletion(server, { token }).expect(410);
  });
});
