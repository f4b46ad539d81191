import { describe, expect, it } from 'vitest';
import { matchError } from '../support/errors.js';
import { createSecondSession, signIn } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/test-server.js';

async function startServerWithTwoSessions() {
  const server = await startTestServer();
  const user = await signIn(server);
  return { server, user, secondSession: await createSecondSession(server, user) };
}

describe('DELETE /auth/other-sessions', () => {
  it('ends the other sessions', async () => {
    const { user, secondSession } = await startServerWithTwoSessions();

    await user.api.delete('/auth/other-sessions').expect(204);

    expect(await secondSession.api.get('/me')).toMatchObject(matchError(401, 'unauthenticated'));
  });

  it('keeps the calling session and those of other users', async () => {
    const { server, user } = await startServerWithTwoSessions();
    const otherUser = await signIn(server);

    await user.api.delete('/auth/other-sessions').expect(204);

    await user.api.get('/me').expect(200);
    await otherUser.api.get('/me').expect(200);
  });

  it('disconnects the sockets of the other sessions only', async () => {
    const { user, secondSession } = await startServerWithTwoSessions();
    const sockets = [await connectSocket(user), await connectSocket(secondSession)];

    await user.api.delete('/auth/other-sessions').expect(204);

    await expect.poll(() => sockets.map((socket) => socket.connected)).toEqual([true, false]);
  });
});
