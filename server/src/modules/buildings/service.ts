import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { BuildingRow, VisibleBuildingRow } from '../../db/rows.js';
import { insertMembership } from '../memberships/records.js';
import { generateInviteCode } from './invite-code.js';
import type { Building, BuildingRequest } from './schemas.js';

export async function createBuilding(
  { db, clock, realtime, rateLimiter }: Context,
  userId: string,
  { name, addressLine }: BuildingRequest,
): Promise<Building> {
  await rateLimiter.consume('joinPerUser', userId);
  const now = getTimestamp(clock);
  const building: BuildingRow = {
    id: randomUUID(),
    name,
    address_line: addressLine,
    invite_code: generateInviteCode(),
    created_by: userId,
    created_at: now,
    archived_at: null,
  };
  await db.runAsSystem(async (system) => {
    await system.insert('buildings', building);
    await insertMembership(system, {
      building_id: building.id,
      user_id: userId,
      role: 'admin',
      status: 'approved',
      requested_at: now,
      decided_at: now,
    });
  });
  realtime.emit([userId], 'me:changed', {});
  return toBuilding(building);
}

export function toBuilding(row: VisibleBuildingRow): Building {
  return { id: row.id, name: row.name, addressLine: row.address_line, inviteCode: row.invite_code };
}
