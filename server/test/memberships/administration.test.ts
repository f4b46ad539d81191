import { describe, expect, it } from 'vitest';
import { startServerWithConversation } from '../support/chat.js';
import { matchError, matchFieldError } from '../support/errors.js';
import {
  createTestApplicant,
  createTestPost,
  createTestUser,
  getMe,
  startServerWithBuilding,
  type TestUser,
} from '../support/factories.js';
import { removeMember } from '../support/moderation.js';
import { getReceivedEvents, sendTestMessage } from '../support/sockets.js';

function setRole(admin: TestUser, membershipId: string, role: string) {
  return admin.api.put(`/members/${membershipId}/role`).send({ role });
}

describe('DELETE /members/:id', () => {
  it('sends only the removal to the open socket of the removed resident', async () => {
    const { admin, resident, adminSocket, residentSocket, conversationId } =
      await startServerWithConversation();

    await removeMember(admin, resident.membershipId);
    await createTestPost(admin);
    await sendTestMessage(adminSocket, conversationId);

    expect(await getReceivedEvents(residentSocket)).toEqual([{ name: 'me:changed', payload: {} }]);
  });

  it.each([
    ['residentSocket', 'membership_required'],
    ['adminSocket', 'cannot_message'],
  ] as const)('refuses a later message from %s with %s', async (socketName, code) => {
    const fixture = await startServerWithConversation();

    await removeMember(fixture.admin, fixture.resident.membershipId);

    expect(await sendTestMessage(fixture[socketName], fixture.conversationId)).toMatchObject({
      error: { code },
    });
  });

  it('reports the removal in GET /me', async () => {
    const { admin, resident } = await startServerWithBuilding();

    await removeMember(admin, resident.membershipId);

    expect(await getMe(resident)).toMatchObject({
      building: null,
      endedMembership: { reason: 'removed' },
    });
  });

  it('keeps the posts without the name of their author', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const post = await createTestPost(resident);

    await removeMember(admin, resident.membershipId);

    const { text } = await admin.api.get(`/posts/${post.id}`).expect(200);
    expect(text).not.toContain('Test Resident');
  });

  it('refuses the membership of the caller', async () => {
    const { admin } = await startServerWithBuilding();

    expect(await admin.api.delete(`/members/${admin.membershipId}`)).toMatchObject(
      matchFieldError('id'),
    );
  });
});

describe('PUT /members/:id/role', () => {
  it('makes a resident admin', async () => {
    const { admin, resident } = await startServerWithBuilding();

    await setRole(admin, resident.membershipId, 'admin');

    expect((await getMe(resident)).membership.role).toBe('admin');
  });

  it('lets an admin step down while another remains', async () => {
    const { admin, resident } = await startServerWithBuilding();
    await setRole(admin, resident.membershipId, 'admin');

    await setRole(admin, admin.membershipId, 'resident');

    expect((await getMe(admin)).membership.role).toBe('resident');
  });

  it('returns 409 when the last admin steps down', async () => {
    const { admin } = await startServerWithBuilding();

    const response = await setRole(admin, admin.membershipId, 'resident');

    expect(response).toMatchObject(matchError(409, 'last_admin'));
  });

  it('refuses to demote another admin', async () => {
    const { admin, resident } = await startServerWithBuilding();
    await setRole(admin, resident.membershipId, 'admin');

    const response = await setRole(admin, resident.membershipId, 'resident');

    expect(response).toMatchObject(matchError(403, 'forbidden'));
  });
});

describe('building settings', () => {
  it('shows the edited name and address to residents', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const fields = { name: 'Les Tilleuls', addressLine: 'Paris' };

    await admin.api.put('/building').send(fields);

    expect((await getMe(resident)).building).toMatchObject(fields);
  });

  it('accepts only the new invite code after a regeneration', async () => {
    const { server, building, admin } = await startServerWithBuilding();
    const user = await createTestUser(server);

    const { body } = await admin.api.post('/building/invite-code');

    await user.api.post('/join').send({ inviteCode: building.inviteCode }).expect(404);
    await user.api.post('/join').send({ inviteCode: body.inviteCode }).expect(200);
  });

  it('keeps pending requests after a regeneration', async () => {
    const { server, building, admin } = await startServerWithBuilding();
    const applicant = await createTestApplicant(server, building);

    await admin.api.post('/building/invite-code').expect(200);

    expect((await getMe(applicant)).membership.status).toBe('pending');
  });
});
