import { describe, expect, it } from 'vitest';
import { startServerWithConversation } from '../support/chat.js';
import { matchFieldError } from '../support/errors.js';
import { decideRequest, leaveBuilding, startServerWithBuilding } from '../support/factories.js';
import { sendTestMessage } from '../support/sockets.js';

/** Starts a server whose resident has blocked the admin. */
async function startServerWithBlock() {
  const fixture = await startServerWithConversation();
  await fixture.resident.api.put(`/blocks/${fixture.admin.id}`).expect(204);
  return fixture;
}

describe('blocks', () => {
  it.each(['adminSocket', 'residentSocket'] as const)(
    'refuses a message from %s',
    async (socketName) => {
      const fixture = await startServerWithBlock();

      const { error } = await sendTestMessage(fixture[socketName], fixture.conversationId);

      expect(error).toEqual({ code: 'cannot_message', message: "Can't message this neighbor." });
    },
  );

  it('lists a repeated block once', async () => {
    const { resident, admin } = await startServerWithBlock();

    await resident.api.put(`/blocks/${admin.id}`).expect(204);

    expect((await resident.api.get('/blocks')).body.items).toMatchObject([{ userId: admin.id }]);
  });

  it('accepts messages after an unblock', async () => {
    const { resident, admin, adminSocket, conversationId } = await startServerWithBlock();

    await resident.api.delete(`/blocks/${admin.id}`);

    expect(await sendTestMessage(adminSocket, conversationId)).toHaveProperty('message');
  });

  it('persists after the blocker leaves and joins again', async () => {
    const { building, resident, admin, adminSocket, conversationId } = await startServerWithBlock();
    await leaveBuilding(resident);
    const { body } = await resident.api.post('/join').send({ inviteCode: building.inviteCode });
    await decideRequest(admin, body.id, 'approve').expect(200);

    const { error } = await sendTestMessage(adminSocket, conversationId);

    expect(error.code).toBe('cannot_message');
  });

  it('refuses to block the caller', async () => {
    const { resident } = await startServerWithBuilding();

    expect(await resident.api.put(`/blocks/${resident.id}`)).toMatchObject(
      matchFieldError('userId'),
    );
  });
});
