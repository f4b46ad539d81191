import { describe, expect, it } from 'vitest';
import { getTimestamp, MINUTE_MS } from '../../src/clock.js';
import {
  createTestApplicant,
  createTestBuilding,
  createTestResident,
  decideRequest,
  getMe,
  leaveBuilding,
  signIn,
  startServerWithBuilding,
  updateMembershipRow,
} from '../support/factories.js';
import { connectSocket, getReceivedPayloads } from '../support/sockets.js';
import { startTestServer } from '../support/test-server.js';

describe('DELETE /me/membership', () => {
  it('deletes a pending request', async () => {
    const { server, building } = await startServerWithBuilding();
    const applicant = await createTestApplicant(server, building);

    await leaveBuilding(applicant);

    expect(await server.db.runAsUser(applicant.id, (trx) => trx.from('memberships'))).toEqual([]);
  });

  it('ends the access of a resident', async () => {
    const { resident } = await startServerWithBuilding();

    await leaveBuilding(resident);

    await resident.api.get('/feed').expect(403);
  });

  it('reports no endedMembership to the user who left', async () => {
    const { resident } = await startServerWithBuilding();

    await leaveBuilding(resident);

    expect(await getMe(resident)).toMatchObject({ membership: null, endedMembership: null });
  });

  it('returns 204 without a membership', async () => {
    const user = await signIn(await startTestServer());

    await user.api.delete('/me/membership').expect(204);
  });

  it('emits members:changed to the remaining residents', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const socket = await connectSocket(admin);

    await leaveBuilding(resident);

    expect(await getReceivedPayloads(socket, 'members:changed')).toHaveLength(1);
  });
});

describe('admin succession', () => {
  it('promotes the resident with the earliest approval, not the earliest request', async () => {
    const server = await startTestServer();
    const building = await createTestBuilding(server);
    const firstApplicant = await createTestApplicant(server, building);
    server.clock.advance(MINUTE_MS);
    const firstResident = await createTestResident(server, building);
    server.clock.advance(MINUTE_MS);
    await decideRequest(building.admin, firstApplicant.membershipId, 'approve').expect(200);

    await leaveBuilding(building.admin);

    expect(await getMe(firstResident)).toMatchObject({ membership: { role: 'admin' } });
    expect(await getMe(firstApplicant)).toMatchObject({ membership: { role: 'resident' } });
  });

  it('promotes no resident while another admin remains', async () => {
    const { server, building, admin, resident } = await startServerWithBuilding();
    const secondAdmin = await createTestResident(server, building);
    await updateMembershipRow(server, secondAdmin.membershipId, { role: 'admin' });

    await leaveBuilding(admin);

    expect(await getMe(resident)).toMatchObject({ membership: { role: 'resident' } });
  });

  it('emits me:changed to the new admin', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const socket = await connectSocket(resident);

    await leaveBuilding(admin);

    expect(await getReceivedPayloads(socket, 'me:changed')).toHaveLength(1);
  });
});

describe('departure of the last resident', () => {
  it('archives the building', async () => {
    const server = await startTestServer();
    const { admin } = await createTestBuilding(server);

    await leaveBuilding(admin);

    const rows = await server.db.runAsSystem((system) => system.table('buildings'));
    expect(rows).toMatchObject([{ archived_at: getTimestamp(server.clock) }]);
  });

  it('invalidates the invite code', async () => {
    const { admin, inviteCode } = await createTestBuilding(await startTestServer());

    await leaveBuilding(admin);

    await admin.api.post('/join').send({ inviteCode }).expect(404);
  });

  it('rejects the pending requests as buildingClosed', async () => {
    const server = await startTestServer();
    const building = await createTestBuilding(server);
    const applicant = await createTestApplicant(server, building);

    await leaveBuilding(building.admin);

    expect(await getMe(applicant)).toMatchObject({
      membership: null,
      endedMembership: { reason: 'buildingClosed' },
    });
  });
});
