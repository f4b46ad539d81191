import { chunk, countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { SECOND_MS } from '../../src/clock.js';
import { matchError } from '../support/errors.js';
import {
  createTestApplicant,
  createTestBuilding,
  createTestUser,
  getMe,
  leaveBuilding,
  signIn,
  startServerWithBuilding,
  updateMembershipRow,
} from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';
import { connectSocket, getReceivedEvents, getReceivedPayloads } from '../support/sockets.js';
import { startTestServer } from '../support/test-server.js';

describe('POST /join', () => {
  it.each(['K7MP4XRD', 'k7mp-4xrd', ' K7MP 4XRD ', 'K7MP–4XRD'])(
    'creates a pending membership for the code %j',
    async (inviteCode) => {
      const { server, building } = await startServerWithBuilding();
      await server.db.runAsSystem((system) =>
        system.update('buildings', { id: building.id }, { invite_code: 'K7MP4XRD' }),
      );
      const user = await createTestUser(server, { apartmentLabel: '3B' });

      const { body } = await user.api.post('/join').send({ inviteCode });

      expect(body).toMatchObject({
        buildingId: building.id,
        status: 'pending',
        apartmentLabel: '3B',
      });
    },
  );

  it('returns 404 for an unknown code', async () => {
    const user = await createTestUser(await startTestServer());

    const response = await user.api.post('/join').send({ inviteCode: 'K7MP4XRD' });

    expect(response).toMatchObject(
      matchError(404, 'invite_code_not_found', { field: 'inviteCode' }),
    );
  });

  it('returns 409 without a profile', async () => {
    const { server, building } = await startServerWithBuilding();
    const user = await signIn(server);

    const response = await user.api.post('/join').send({ inviteCode: building.inviteCode });

    expect(response).toMatchObject(matchError(409, 'profile_required'));
  });

  it('returns 409 to a resident of another building', async () => {
    const { server, resident } = await startServerWithBuilding();
    const { inviteCode } = await createTestBuilding(server);

    const response = await resident.api.post('/join').send({ inviteCode });

    expect(response).toMatchObject(matchError(409, 'membership_exists'));
  });

  it('accepts one of two parallel requests', async () => {
    const { server, building } = await startServerWithBuilding();
    const user = await createTestUser(server);

    const responses = await Promise.all(
      range(2).map(() => user.api.post('/join').send({ inviteCode: building.inviteCode })),
    );

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 409: 1 });
  });

  it('gives a former admin a pending membership with the role resident', async () => {
    const { building, admin } = await startServerWithBuilding();
    await leaveBuilding(admin);

    await admin.api.post('/join').send({ inviteCode: building.inviteCode });

    expect(await getMe(admin)).toMatchObject({
      membership: { role: 'resident', status: 'pending' },
    });
  });

  it('emits members:changed to the admins only', async () => {
    const { server, building, admin, resident } = await startServerWithBuilding();
    const adminSocket = await connectSocket(admin);
    const residentSocket = await connectSocket(resident);

    await createTestApplicant(server, building);

    expect(await getReceivedPayloads(adminSocket, 'members:changed')).toHaveLength(1);
    expect(await getReceivedEvents(residentSocket)).toEqual([]);
  });
});

describe('GET /members/requests', () => {
  it('shows the name, apartment and email of an applicant', async () => {
    const { server, building, admin } = await startServerWithBuilding();
    const profile = { displayName: 'Marie', apartmentLabel: '3B' };
    const { membershipId, email } = await createTestApplicant(server, building, profile);

    const { body } = await admin.api.get('/members/requests');

    expect(body.items).toMatchObject([
      { ...profile, id: membershipId, email, previousStatus: null },
    ]);
  });

  it.each(['rejected', 'removed'] as const)('shows the earlier status %s', async (status) => {
    const { server, building, admin, resident } = await startServerWithBuilding();
    await updateMembershipRow(server, resident.membershipId, { status });
    await resident.api.post('/join').send({ inviteCode: building.inviteCode });

    const { body } = await admin.api.get('/members/requests');

    expect(body.items).toMatchObject([{ previousStatus: status }]);
  });

  it('lists 50 requests a page, oldest first', async () => {
    const { server, building, admin } = await startServerWithBuilding();
    const membershipIds: string[] = [];
    while (membershipIds.length < 51) {
      membershipIds.push((await createTestApplicant(server, building)).membershipId);
      server.clock.advance(SECOND_MS);
    }

    expect(await fetchAllPages(admin, '/members/requests', 'id')).toEqual(chunk(membershipIds, 50));
  });
});
