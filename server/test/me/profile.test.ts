import { describe, expect, it } from 'vitest';
import {
  createTestApplicant,
  createTestUser,
  getMe,
  signIn,
  startServerWithBuilding,
  updateMembershipRow,
} from '../support/factories.js';
import { connectSocket, getReceivedPayloads } from '../support/sockets.js';
import { startTestServer } from '../support/test-server.js';

const profile = { displayName: 'Marie', apartmentLabel: '3B' };

describe('GET /me', () => {
  it('has no profile and no membership for a new account', async () => {
    const user = await signIn(await startTestServer());

    expect(await getMe(user)).toMatchObject({
      user: { id: user.id, email: user.email, displayName: null },
      membership: null,
      building: null,
      endedMembership: null,
    });
  });

  it('shows an applicant only the name of the building', async () => {
    const { server, building } = await startServerWithBuilding();
    const applicant = await createTestApplicant(server, building);

    expect(await getMe(applicant)).toMatchObject({
      building: { name: 'Rue Test 12', addressLine: null, inviteCode: null },
    });
  });

  it('shows a resident the address and the invite code', async () => {
    const { building, resident } = await startServerWithBuilding();

    expect(await getMe(resident)).toMatchObject({
      building: { addressLine: 'Lyon', inviteCode: building.inviteCode },
    });
  });

  it('reports a removal', async () => {
    const { server, resident } = await startServerWithBuilding();
    await updateMembershipRow(server, resident.membershipId, { status: 'removed' });

    expect(await getMe(resident)).toMatchObject({
      membership: null,
      building: null,
      endedMembership: { reason: 'removed', buildingName: 'Rue Test 12' },
    });
  });
});

describe('PUT /me/profile', () => {
  it('saves a profile with showEmail off by default', async () => {
    const user = await signIn(await startTestServer());

    const { body } = await user.api.put('/me/profile').send(profile);

    expect(body.user).toMatchObject({ ...profile, bio: null, showEmail: false });
  });

  it('keeps the value of an omitted optional field', async () => {
    const user = await createTestUser(await startTestServer(), { bio: 'Baker', showEmail: true });

    const { body } = await user.api.put('/me/profile').send(profile);

    expect(body.user).toMatchObject({ bio: 'Baker', showEmail: true });
  });

  it.each([null, '', '  '])('clears the bio for %j', async (bio) => {
    const user = await createTestUser(await startTestServer(), { bio: 'Baker' });

    const { body } = await user.api.put('/me/profile').send({ ...profile, bio });

    expect(body.user.bio).toBeNull();
  });

  it.each([
    [' Marie \n Roux ', 'Marie Roux'],
    ['Zoe\u0301', 'Zoé'],
    ['Ma\0rie', 'Marie'],
    ['Marie\ud83d', 'Marie\ufffd'],
  ])('normalizes the displayName %j', async (displayName, expectedName) => {
    const user = await signIn(await startTestServer());

    const { body } = await user.api.put('/me/profile').send({ ...profile, displayName });

    expect(body.user.displayName).toBe(expectedName);
  });

  it('ignores an email in the body', async () => {
    const user = await signIn(await startTestServer());

    const { body } = await user.api.put('/me/profile').send({ ...profile, email: 'x@example.org' });

    expect(body.user.email).toBe(user.email);
  });

  it('copies the apartment label to the open membership', async () => {
    const { resident } = await startServerWithBuilding();

    const { body } = await resident.api.put('/me/profile').send(profile);

    expect(body.membership.apartmentLabel).toBe('3B');
  });

  it('emits members:changed to the neighbors', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const socket = await connectSocket(admin);

    await resident.api.put('/me/profile').send(profile);

    expect(await getReceivedPayloads(socket, 'members:changed')).toHaveLength(1);
  });
});
