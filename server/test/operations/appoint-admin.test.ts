import { describe, expect, it } from 'vitest';
import { DAY_MS, getTimestamp } from '../../src/clock.js';
import { grantAdminRole } from '../../src/commands/grant-admin-role.js';
import {
  createTestApplicant,
  getMe,
  leaveBuilding,
  startServerWithBuilding,
} from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

describe('grantAdminRole', () => {
  it('changes only the role of an approved membership', async () => {
    const { server, resident } = await startServerWithBuilding();
    const { membership } = await getMe(resident);
    server.clock.advance(DAY_MS);

    await grantAdminRole(server.db, server.clock, resident.email);

    expect((await getMe(resident)).membership).toEqual({ ...membership, role: 'admin' });
  });

  it('approves a pending membership', async () => {
    const { server, building } = await startServerWithBuilding();
    const applicant = await createTestApplicant(server, building);

    await grantAdminRole(server.db, server.clock, applicant.email);

    expect((await getMe(applicant)).membership).toMatchObject({
      role: 'admin',
      status: 'approved',
      decidedAt: getTimestamp(server.clock),
    });
  });

  it('refuses a user who has left the building', async () => {
    const { server, resident } = await startServerWithBuilding();
    await leaveBuilding(resident);

    await expect(grantAdminRole(server.db, server.clock, resident.email)).rejects.toThrow(
      'has no approved or pending membership',
    );
  });

  it('refuses an unknown address', async () => {
    const { db, clock } = await startTestServer();

    await expect(grantAdminRole(db, clock, 'unknown@example.org')).rejects.toThrow(
      'No account has the address unknown@example.org',
    );
  });
});
