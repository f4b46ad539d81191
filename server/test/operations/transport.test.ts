import { describe, expect, it } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../../src/http/app.js';
import { MAX_SOCKET_PAYLOAD_BYTES } from '../../src/realtime/accept-sockets.js';
import { startServerWithConversation } from '../support/chat.js';
import { matchError } from '../support/errors.js';
import { sendTestMessage } from '../support/sockets.js';
import { startTestServer } from '../support/test-server.js';

async function postJsonBody(byteCount: number) {
  const server = await startTestServer();
  const body = JSON.stringify({ email: 'user@example.org' }).padEnd(byteCount);
  return server.api.post('/auth/link').type('json').send(body);
}

describe('HSTS', () => {
  it.each(['/health', '/unknown'])('is set for one year on %s', async (path) => {
    const server = await startTestServer();

    await server.api.get(path).expect('Strict-Transport-Security', /^max-age=31536000;/);
  });
});

describe('upgrade-insecure-requests', () => {
  it.each([
    { publicUrl: 'https://palier.example', isSet: true },
    { publicUrl: 'http://localhost', isSet: false },
  ])('is set for $publicUrl: $isSet', async ({ publicUrl, isSet }) => {
    const server = await startTestServer({ PUBLIC_URL: publicUrl });

    const response = await server.api.get('/account/delete');

    const policy = response.get('Content-Security-Policy');
    expect(policy?.includes('upgrade-insecure-requests')).toBe(isSet);
  });
});

describe('size limits', () => {
  it('accepts a JSON body of MAX_JSON_BODY_BYTES', async () => {
    expect((await postJsonBody(MAX_JSON_BODY_BYTES)).status).toBe(204);
  });

  it('returns 413 for a larger JSON body', async () => {
    expect(await postJsonBody(MAX_JSON_BODY_BYTES + 1)).toMatchObject(
      matchError(413, 'payload_too_large'),
    );
  });

  it('accepts the longest message in 4-byte characters', async () => {
    const { adminSocket, conversationId } = await startServerWithConversation();
    const text = '🏠'.repeat(4000);

    expect(await sendTestMessage(adminSocket, conversationId, { text })).toMatchObject({
      message: { text },
    });
  });

  it('closes a socket whose payload exceeds MAX_SOCKET_PAYLOAD_BYTES', async () => {
    const { adminSocket, conversationId } = await startServerWithConversation();
    const text = 'a'.repeat(MAX_SOCKET_PAYLOAD_BYTES);

    await expect(sendTestMessage(adminSocket, conversationId, { text })).rejects.toThrow(
      'disconnected',
    );
  });
});
