import { getTimestamp, type Clock } from '../clock.js';
import type { Database } from '../db/database.js';
import type { BuildingRow } from '../db/rows.js';
import { requireRow } from '../errors.js';
import { findOpenMembership } from '../modules/memberships/records.js';

/** Makes the user an admin, approving a pending membership, and resolves to the building. */
export function grantAdminRole(db: Database, clock: Clock, email: string): Promise<BuildingRow> {
  return db.runAsSystem(async (system) => {
    const user = await system.table('users').where({ email }).first();
    if (!user) throw new Error(`No account has the address ${email}`);
    const membership = await findOpenMembership(system.table('memberships'), user.id);
    if (!membership) throw new Error(`${email} has no approved or pending membership`);

    await system.update(
      'memberships',
      { id: membership.id },
      {
        role: 'admin',
        status: 'approved',
        decided_at: membership.decided_at ?? getTimestamp(clock),
      },
    );
    const building = await system.table('buildings').where({ id: membership.building_id }).first();
    return requireRow(building, `Building ${membership.building_id}`);
  });
}
