import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.js';
import { matchError } from '../support/errors.js';
import { getMe, signIn } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/test-server.js';

describe('session token', () => {
  it('is not stored in plain text', async () => {
    const server = await startTestServer();

    const user = await signIn(server);

    const rows = await server.db.runAsSystem((system) => system.table('sessions'));
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(user.sessionToken);
  });

  it('expires after 180 days without use', async () => {
    const server = await startTestServer();
    const user = await signIn(server);

    server.clock.advance(180 * DAY_MS);

    expect(await user.api.get('/me')).toMatchObject(matchError(401, 'unauthenticated'));
  });

  it('is extended by each use', async () => {
    const server = await startTestServer();
    const user = await signIn(server);
    server.clock.advance(179 * DAY_MS);
    await getMe(user);

    server.clock.advance(179 * DAY_MS);

    await user.api.get('/me').expect(200);
  });

  it.each(['Bearer unknown', 'Bearer', 'Basic abc'])(
    'is refused in the header %j',
    async (header) => {
      const server = await startTestServer();

      await server.api.get('/me').set('Authorization', header).expect(401);
    },
  );

  it.each(['', 'unknown', 42, null, {}])(
    'is refused in a socket handshake as %j',
    async (token) => {
      const server = await startTestServer();

      const connection = connectSocket({ serverUrl: server.url, sessionToken: token as string });

      await expect(connection).rejects.toMatchObject({
        data: { error: { code: 'unauthenticated' } },
      });
    },
  );
});

describe('DELETE /auth/session', () => {
  it('invalidates the token', async () => {
    const user = await signIn(await startTestServer());

    await user.api.delete('/auth/session').expect(204);

    await user.api.get('/me').expect(401);
  });

  it('closes the sockets of the token', async () => {
    const user = await signIn(await startTestServer());
    const socket = await connectSocket(user);
    const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));

    await user.api.delete('/auth/session').expect(204);

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it('keeps another device of the user signed in', async () => {
    const server = await startTestServer();
    const firstDevice = await signIn(server);
    server.clock.advance(MINUTE_MS);
    const secondDevice = await signIn(server, firstDevice.email);
    await connectSocket(secondDevice);

    await firstDevice.api.delete('/auth/session').expect(204);

    await secondDevice.api.get('/me').expect(200);
    expect(server.context.realtime.getSockets(secondDevice.id)).toHaveLength(1);
  });
});
