import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  createTestApplicant,
  createTestBuilding,
  createTestResident,
  leaveBuilding,
  startServerWithBuilding,
  type TestUser,
} from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';
import { startTestServer } from '../support/test-server.js';

const PROFILES = [
  { displayName: 'Zoé', apartmentLabel: '3B' },
  { displayName: 'Élodie' },
  { displayName: 'amir' },
  { displayName: 'Jonas Müller' },
  { displayName: 'Weiß' },
  { displayName: 'Léo' },
  { displayName: 'Nina 100%' },
  { displayName: 'sam_k' },
];

async function startServerWithProfiles() {
  const server = await startTestServer();
  const building = await createTestBuilding(server);
  for (const profile of PROFILES) await createTestResident(server, building, profile);
  return building;
}

async function listNames(user: TestUser, q?: string) {
  const { body } = await user.api.get('/directory').query({ q }).expect(200);
  return body.items.map((item: { displayName: string }) => item.displayName);
}

describe('GET /directory', () => {
  it('lists only the approved residents of the building', async () => {
    const { server, building, admin } = await startServerWithBuilding();
    await createTestApplicant(server, building);
    await createTestBuilding(server);
    await leaveBuilding(await createTestResident(server, building));

    expect(await listNames(admin)).toEqual(['Test Admin', 'Test Resident']);
  });

  it('sorts by name, ignoring case and diacritics', async () => {
    const { admin } = await startServerWithProfiles();

    expect(await listNames(admin)).toEqual([
      'amir',
      'Élodie',
      'Jonas Müller',
      'Léo',
      'Nina 100%',
      'sam_k',
      'Test Admin',
      'Weiß',
      'Zoé',
    ]);
  });

  it.each([
    ['elodie', ['Élodie']],
    ['MULLER', ['Jonas Müller']],
    ['muller jonas', ['Jonas Müller']],
    ['weiss', ['Weiß']],
    ['Lé', ['Jonas Müller', 'Léo']],
    ['3 b', ['Zoé']],
    ['3', ['Zoé']],
    ['%', ['Nina 100%']],
    ['_', ['sam_k']],
    ['?', []],
  ])('matches q=%j with %j', async (q, expectedNames) => {
    const { admin } = await startServerWithProfiles();

    expect(await listNames(admin, q)).toEqual(expectedNames);
  });

  it('matches an edited name', async () => {
    const { admin, resident } = await startServerWithBuilding();
    await resident.api.put('/me/profile').send({ displayName: 'Marie', apartmentLabel: '1A' });

    expect(await listNames(admin, 'marie')).toEqual(['Marie']);
  });

  it('pages through identical names without a gap or a duplicate', async () => {
    const { server, building, admin } = await startServerWithBuilding();
    await Promise.all(range(50).map(() => createTestResident(server, building)));

    const pages = await fetchAllPages(admin, '/directory', 'userId');

    expect(pages.map((page) => page.length)).toEqual([50, 2]);
    expect(new Set(pages.flat()).size).toBe(52);
  });
});

describe('GET /directory/:userId', () => {
  it('returns the profile without an unshared email', async () => {
    const { admin, resident } = await startServerWithBuilding();

    const { body } = await admin.api.get(`/directory/${resident.id}`);

    expect(body).toMatchObject({ displayName: 'Test Resident', role: 'resident', email: null });
  });

  it('returns a shared email', async () => {
    const { server, building, resident } = await startServerWithBuilding();
    const neighbor = await createTestResident(server, building, { showEmail: true });

    const { body } = await resident.api.get(`/directory/${neighbor.id}`);

    expect(body.email).toBe(neighbor.email);
  });

  it('returns 404 for a resident of another building', async () => {
    const { server, resident } = await startServerWithBuilding();
    const otherBuilding = await createTestBuilding(server);

    await resident.api.get(`/directory/${otherBuilding.admin.id}`).expect(404);
  });

  it('returns 404 for a former resident', async () => {
    const { admin, resident } = await startServerWithBuilding();
    await leaveBuilding(resident);

    await admin.api.get(`/directory/${resident.id}`).expect(404);
  });
});
