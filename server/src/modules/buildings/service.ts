import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { BuildingRow, VisibleBuildingRow } from '../../db/rows.js';
import { requireRow } from '../../errors.js';
import type { ResidentActor } from '../auth/access.js';
import { listResidentIds } from '../directory/residents.js';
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

async function updateBuilding(
  { db, realtime }: Context,
  admin: ResidentActor,
  changes: Partial<BuildingRow>,
): Promise<Building> {
  const { row, residentIds } = await db.runAsUser(admin.userId, async (trx) => {
    await trx.update('buildings', { id: admin.buildingId }, changes);
    return { row: await trx.from('buildings').first(), residentIds: await listResidentIds(trx) };
  });
  realtime.emit(residentIds, 'me:changed', {});
  return toBuilding(requireRow(row, `Building ${admin.buildingId}`));
}

export function editBuilding(
  context: Context,
  admin: ResidentActor,
  { name, addressLine }: BuildingRequest,
): Promise<Building> {
  return updateBuilding(context, admin, { name, address_line: addressLine });
}

export function regenerateInviteCode(context: Context, admin: ResidentActor): Promise<Building> {
  return updateBuilding(context, admin, { invite_code: generateInviteCode() });
}

export function toBuilding(row: VisibleBuildingRow): Building {
  return { id: row.id, name: row.name, addressLine: row.address_line, inviteCode: row.invite_code };
}
