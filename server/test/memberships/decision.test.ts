import { sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { Transaction } from '../../src/db/transaction.js';
import { matchError } from '../support/errors.js';
import {
  createTestApplicant,
  createTestBuilding,
  createTestPost,
  decideRequest,
  getMe,
  leaveBuilding,
} from '../support/factories.js';
import { connectSocket, getReceivedPayloads } from '../support/sockets.js';
import { startTestServer } from '../support/test-server.js';

async function startServerWithApplicant() {
  const server = await startTestServer();
  const building = await createTestBuilding(server);
  return { server, admin: building.admin, applicant: await createTestApplicant(server, building) };
}

describe('pending membership', () => {
  it('acceptance check 4: an applicant gets no directory', async () => {
    const { applicant } = await startServerWithApplicant();

    expect(await applicant.api.get('/directory')).toMatchObject({ status: 403 });
  });

  it('acceptance check 4: a direct query as an applicant returns no rows', async () => {
    const { server, admin, applicant } = await startServerWithApplicant();
    await createTestPost(admin);
    const readRows = async (trx: Transaction) => [
      ...(await trx.from('residents')),
      ...(await trx.from('posts')),
    ];

    expect(await server.db.runAsUser(applicant.id, readRows)).toEqual([]);
    expect(await server.db.runAsUser(admin.id, readRows)).toHaveLength(2);
  });
});

describe('POST /members/:id/decision', () => {
  it('gives an approved applicant access to the feed', async () => {
    const { admin, applicant } = await startServerWithApplicant();

    await decideRequest(admin, applicant.membershipId, 'approve').expect(200);

    await applicant.api.get('/feed').expect(200);
  });

  it('reports a rejection in GET /me', async () => {
    const { admin, applicant } = await startServerWithApplicant();

    await decideRequest(admin, applicant.membershipId, 'reject').expect(200);

    expect(await getMe(applicant)).toMatchObject({
      membership: null,
      endedMembership: { reason: 'rejected', buildingName: 'Rue Test 12' },
    });
  });

  it.each(['approve', 'reject'])('emits me:changed to the applicant on %s', async (decision) => {
    const { admin, applicant } = await startServerWithApplicant();
    const socket = await connectSocket(applicant);

    await decideRequest(admin, applicant.membershipId, decision);

    expect(await getReceivedPayloads(socket, 'me:changed')).toHaveLength(1);
  });

  it('returns 409 for the second of two simultaneous decisions', async () => {
    const { admin, applicant } = await startServerWithApplicant();

    const responses = await Promise.all(
      ['approve', 'reject'].map((decision) =>
        decideRequest(admin, applicant.membershipId, decision),
      ),
    );

    expect(sortBy(responses, ['status'])).toMatchObject([
      { status: 200 },
      matchError(409, 'already_decided'),
    ]);
  });

  it('returns 404 to the admin of another building', async () => {
    const { server, applicant } = await startServerWithApplicant();
    const otherBuilding = await createTestBuilding(server);

    await decideRequest(otherBuilding.admin, applicant.membershipId, 'approve').expect(404);
  });

  it('returns 404 for a canceled request', async () => {
    const { admin, applicant } = await startServerWithApplicant();
    await leaveBuilding(applicant);

    await decideRequest(admin, applicant.membershipId, 'approve').expect(404);
  });
});
