import { describe, expect, it, vi } from 'vitest';
import { startServerWithConversation } from '../support/chat.js';
import { createTestPost, requestSignInLink, signIn } from '../support/factories.js';
import { sendTestMessage } from '../support/sockets.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

function getLogEntries(server: TestServer) {
  return server.logLines.map((line) => JSON.parse(line));
}

describe('log', () => {
  it('records the operation and status of a request', async () => {
    const server = await startTestServer();

    await server.api.get('/me');

    expect(getLogEntries(server)).toContainEqual(
      expect.objectContaining({ operationId: 'getMe', status: 401 }),
    );
  });

  it('holds no token, code or email address of a sign-in', async () => {
    const server = await startTestServer();
    const email = 'marie@example.org';

    const { token, code } = await requestSignInLink(server, email);
    await server.api.get('/auth/open').query({ token }).expect(200);
    const { body } = await server.api.post('/auth/verify').send({ email, code }).expect(200);
    await server.api.get('/me').auth(body.sessionToken, { type: 'bearer' }).expect(200);

    for (const value of [token, code, email, body.sessionToken]) {
      expect(server.logLines.join('')).not.toContain(value);
    }
  });

  it('holds no search term, post text or message text', async () => {
    const { server, admin, adminSocket, conversationId } = await startServerWithConversation();
    const text = 'private-value';

    await admin.api.get('/directory').query({ q: text }).expect(200);
    await createTestPost(admin, { text });
    await sendTestMessage(adminSocket, conversationId, { text });

    expect(server.logLines.join('')).not.toContain(text);
  });

  it('holds no part of a malformed body', async () => {
    const server = await startTestServer();

    await server.api.post('/auth/link').type('json').send('{"email": marie}').expect(400);

    expect(server.logLines.join('')).not.toContain('marie');
  });

  it('records an SMTP failure without the recipient', async () => {
    const server = await startTestServer();
    server.mailer.isFailing = true;

    await server.api.post('/auth/link').send({ email: 'marie@example.org' });

    expect(server.logLines.join('')).toContain('SMTP delivery failed');
    expect(server.logLines.join('')).not.toContain('marie@example.org');
  });

  it('records an unexpected socket error without its message', async () => {
    const { server, adminSocket, conversationId } = await startServerWithConversation();
    vi.spyOn(server.db, 'runAsUserInBatch').mockRejectedValue(new Error('private-value'));

    await sendTestMessage(adminSocket, conversationId);

    expect(server.logLines.join('')).toContain('Unexpected error');
    expect(server.logLines.join('')).not.toContain('private-value');
  });
});

describe('log entry of an unexpected error', () => {
  function findErrorEntry(server: TestServer) {
    return getLogEntries(server).find((entry) => entry.msg === 'Unexpected error');
  }

  async function logRequestError(error: Error) {
    const server = await startTestServer();
    const user = await signIn(server);
    vi.spyOn(server.db, 'runAsUser').mockRejectedValue(error);
    await user.api.get('/me').expect(500);
    return findErrorEntry(server);
  }

  it('names the operation', async () => {
    expect(await logRequestError(new Error())).toMatchObject({ operationId: 'getMe' });
  });

  it('names the socket event', async () => {
    const { server, adminSocket, conversationId } = await startServerWithConversation();
    vi.spyOn(server.db, 'runAsUserInBatch').mockRejectedValue(new Error());

    await sendTestMessage(adminSocket, conversationId);

    expect(findErrorEntry(server)).toMatchObject({ eventName: 'message:send' });
  });

  it('describes the cause', async () => {
    const properties = { code: 'EACCES', syscall: 'open' };
    const cause = Object.assign(new Error(), properties);

    const entry = await logRequestError(new Error('Failure', { cause }));

    expect(entry.error.cause).toMatchObject(properties);
  });

  it('holds no message line that looks like a stack frame', async () => {
    const entry = await logRequestError(new Error('Meet me\n    at private-value'));

    expect(JSON.stringify(entry)).not.toContain('private-value');
  });

  it('holds the SQL of a failed query, with placeholders for its values', async () => {
    const { db } = await startTestServer();
    const queryError = await db
      .runAsSystem((system) => system.table('users').whereRaw('unknown = ?', ['private-value']))
      .catch((error) => error);

    const entry = await logRequestError(queryError);

    expect(entry.error.message).toBe(
      'select * from `main`.`users` where unknown = ? - no such column: unknown',
    );
  });
});
