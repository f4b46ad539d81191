import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { generateInviteCode } from '../../src/modules/buildings/invite-code.js';
import { matchError } from '../support/errors.js';
import {
  createTestBuilding,
  createTestUser,
  getMe,
  signIn,
  startServerWithBuilding,
} from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

const fields = { name: 'Les Tilleuls', addressLine: '4 rue Neuve' };

describe('POST /buildings', () => {
  it('makes the creator an approved admin', async () => {
    const user = await createTestUser(await startTestServer());

    await user.api.post('/buildings').send(fields).expect(200);

    expect(await getMe(user)).toMatchObject({
      building: fields,
      membership: { role: 'admin', status: 'approved' },
    });
  });

  it('returns 409 without a profile', async () => {
    const user = await signIn(await startTestServer());

    const response = await user.api.post('/buildings').send(fields);

    expect(response).toMatchObject(matchError(409, 'profile_required'));
  });

  it('creates no building for a user who has a membership', async () => {
    const { server, resident } = await startServerWithBuilding();

    const response = await resident.api.post('/buildings').send(fields);

    expect(response).toMatchObject(matchError(409, 'membership_exists'));
    expect(await server.db.runAsSystem((system) => system.table('buildings'))).toHaveLength(1);
  });

  it.each([
    ['<b>x</b>', '<b>x</b>'],
    ['Les\r\nTilleuls', 'Les Tilleuls'],
  ])('stores the name %j as the single line %j', async (name, expectedName) => {
    const { admin } = await createTestBuilding(await startTestServer(), { name });

    expect(await getMe(admin)).toMatchObject({ building: { name: expectedName } });
  });
});

describe('generateInviteCode', () => {
  it('returns 8 letters or digits other than 0, O, 1, I and L', () => {
    const codes = range(1000).map(generateInviteCode);

    expect(codes.filter((code) => !/^[2-9A-HJKMNP-Z]{8}$/.test(code))).toEqual([]);
  });
});
