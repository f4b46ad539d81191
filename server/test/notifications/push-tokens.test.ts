import { describe, expect, it } from 'vitest';
import { matchFieldError } from '../support/errors.js';
import { createSecondSession } from '../support/factories.js';
import {
  connectApp,
  registerPushToken,
  startNotificationServer,
} from '../support/notifications.js';
import { getReceivedPayloads } from '../support/sockets.js';
import { listRows } from '../support/storage.js';

const PAYLOAD = { type: 'post', subject: 'Marie' } as const;

describe('push tokens', () => {
  it('delivers to each registered session of the user', async () => {
    const { server, resident } = await startNotificationServer();
    const phone = await connectApp(resident, 'phone');
    const tablet = await connectApp(await createSecondSession(server, resident), 'tablet');

    await server.pushSender.send(resident.id, PAYLOAD);

    expect(await getReceivedPayloads(phone, 'push')).toEqual([PAYLOAD]);
    expect(await getReceivedPayloads(tablet, 'push')).toEqual([PAYLOAD]);
  });

  it('delivers nothing to a session without a token', async () => {
    const { server, admin, adminSocket } = await startNotificationServer();

    await server.pushSender.send(admin.id, PAYLOAD);

    expect(await getReceivedPayloads(adminSocket, 'push')).toEqual([]);
  });

  it('delivers to an open socket once its session registers', async () => {
    const { server, admin, adminSocket } = await startNotificationServer();
    adminSocket.on('push', (_payload, acknowledge) => acknowledge());
    await server.pushSender.send(admin.id, PAYLOAD);

    await registerPushToken(admin, 'phone');

    expect(await server.pushSender.send(admin.id, PAYLOAD)).toBe(true);
  });

  it('stops delivering for a user whose token another user registers', async () => {
    const { server, admin, resident } = await startNotificationServer();
    const socket = await connectApp(resident, 'phone');
    await server.pushSender.send(resident.id, PAYLOAD);

    await registerPushToken(admin, 'phone');
    await server.pushSender.send(resident.id, { ...PAYLOAD, subject: 'After reassignment' });

    expect(await getReceivedPayloads(socket, 'push')).toEqual([PAYLOAD]);
  });

  it("delivers only the new owner's pushes to a reassigned token", async () => {
    const { server, admin, resident } = await startNotificationServer();
    await registerPushToken(admin, 'phone');
    const socket = await connectApp(resident, 'phone');

    await server.pushSender.send(admin.id, { ...PAYLOAD, subject: 'For the previous owner' });
    await server.pushSender.send(resident.id, PAYLOAD);

    expect(await getReceivedPayloads(socket, 'push')).toEqual([PAYLOAD]);
  });

  it('keeps only the latest token of a session', async () => {
    const { server, resident } = await startNotificationServer();
    await registerPushToken(resident, 'first');

    await registerPushToken(resident, 'second');

    expect(await listRows(server, 'push_tokens')).toMatchObject([
      { token: 'second', user_id: resident.id },
    ]);
  });

  it('deletes only the token of the session that signs out', async () => {
    const { server, resident } = await startNotificationServer();
    await registerPushToken(resident, 'phone');
    await registerPushToken(await createSecondSession(server, resident), 'tablet');

    await resident.api.delete('/auth/session').expect(204);

    expect(await listRows(server, 'push_tokens')).toMatchObject([{ token: 'tablet' }]);
  });

  it.each([0, 201])('refuses a token of %i characters', async (length) => {
    const { resident } = await startNotificationServer();

    const response = await resident.api
      .put('/me/push-token')
      .send({ token: 'a'.repeat(length), platform: 'ios' });

    expect(response).toMatchObject(matchFieldError('token'));
  });
});
