import { describe, expect, it } from 'vitest';
import {
  createTestApplicant,
  createTestPost,
  createTestResident,
  decideRequest,
  leaveBuilding,
  type TestUser,
} from '../support/factories.js';
import { reportPost } from '../support/moderation.js';
import {
  clearNotifications,
  listPushes,
  startNotificationServer,
} from '../support/notifications.js';

function createBuildingPush(user: TestUser, type: string) {
  return { userId: user.id, payload: { type, subject: 'Rue Test 12' } };
}

function setRole(admin: TestUser, membershipId: string, role: string) {
  return admin.api.put(`/members/${membershipId}/role`).send({ role }).expect(204);
}

describe('join request push', () => {
  it('goes to admins only, with the name of the applicant', async () => {
    const { server, building, admin } = await startNotificationServer();

    await createTestApplicant(server, building, { displayName: 'Marie' });

    expect(await listPushes(server)).toEqual([
      { userId: admin.id, payload: { type: 'joinRequest', subject: 'Marie' } },
    ]);
  });

  it('excludes an admin who blocked the applicant', async () => {
    const { server, building, admin, resident } = await startNotificationServer();
    await admin.api.put(`/blocks/${resident.id}`).expect(204);
    await leaveBuilding(resident);

    await resident.api.post('/join').send({ inviteCode: building.inviteCode }).expect(200);

    expect(await listPushes(server)).toEqual([]);
  });
});

describe('decision push', () => {
  it.each([
    ['approve', 'approved'],
    ['reject', 'rejected'],
  ])('goes to the applicant after %s', async (decision, type) => {
    const { server, building, admin } = await startNotificationServer();
    const applicant = await createTestApplicant(server, building);
    await clearNotifications(server);

    await decideRequest(admin, applicant.membershipId, decision).expect(200);

    expect(await listPushes(server)).toEqual([createBuildingPush(applicant, type)]);
  });

  it('reports a rejection when the last resident leaves', async () => {
    const { server, building, admin, resident } = await startNotificationServer();
    const applicant = await createTestApplicant(server, building);
    await leaveBuilding(resident);
    await clearNotifications(server);

    await leaveBuilding(admin);

    expect(await listPushes(server)).toEqual([createBuildingPush(applicant, 'rejected')]);
  });
});

describe('promotion push', () => {
  it('goes to the promoted resident', async () => {
    const { server, admin, resident } = await startNotificationServer();

    await setRole(admin, resident.membershipId, 'admin');

    expect(await listPushes(server)).toEqual([createBuildingPush(resident, 'promoted')]);
  });

  it.each(['admin', 'resident'])(
    'is not sent to an admin whose role is set to %s',
    async (role) => {
      const { server, admin, resident } = await startNotificationServer();
      await setRole(admin, resident.membershipId, 'admin');
      await clearNotifications(server);

      await setRole(resident, resident.membershipId, role);

      expect(await listPushes(server)).toEqual([]);
    },
  );

  it.each(['/me/membership', '/me'])('goes to the successor after DELETE %s', async (path) => {
    const { server, admin, resident } = await startNotificationServer();

    await admin.api.delete(path).expect(204);

    expect(await listPushes(server)).toEqual([createBuildingPush(resident, 'promoted')]);
  });
});

describe('report push', () => {
  async function startServerWithPost() {
    const fixture = await startNotificationServer();
    const post = await createTestPost(await createTestResident(fixture.server, fixture.building));
    await clearNotifications(fixture.server);
    return { ...fixture, post };
  }

  it('goes to admins only', async () => {
    const { server, admin, resident, post } = await startServerWithPost();

    await reportPost(resident, post.id).expect(200);

    expect(await listPushes(server)).toEqual([createBuildingPush(admin, 'report')]);
  });

  it('is sent once for a repeated report', async () => {
    const { server, resident, post } = await startServerWithPost();
    await reportPost(resident, post.id).expect(200);

    await reportPost(resident, post.id).expect(200);

    expect(await listPushes(server)).toHaveLength(1);
  });

  it('excludes an admin who blocked the reporter', async () => {
    const { server, admin, resident, post } = await startServerWithPost();
    await admin.api.put(`/blocks/${resident.id}`).expect(204);

    await reportPost(resident, post.id).expect(200);

    expect(await listPushes(server)).toEqual([]);
  });

  it('excludes the reporting admin', async () => {
    const { server, admin, post } = await startServerWithPost();

    await reportPost(admin, post.id).expect(200);

    expect(await listPushes(server)).toEqual([]);
  });

  it('excludes the reported admin', async () => {
    const { server, admin, resident } = await startNotificationServer();
    const post = await createTestPost(admin);
    await clearNotifications(server);

    await reportPost(resident, post.id).expect(200);

    expect(await listPushes(server)).toEqual([]);
  });
});
