import { describe, expect, it, vi } from 'vitest';
import { startServerWithConversation } from '../support/chat.js';
import { createTestPost, requestSignInLink } from '../support/factories.js';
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
