import type { Context } from '../../context.js';
import { requireRow } from '../../errors.js';
import { fetchPage, type Page } from '../../pagination.js';
import type { ResidentActor } from '../auth/access.js';
import { listResidentIds } from '../directory/residents.js';
import type { InfoEntry } from './schemas.js';

const PAGE_SIZE = 50;

export async function listInfoEntries(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<InfoEntry>> {
  const page = await db.runAsUser(userId, (trx) =>
    fetchPage(trx.from('info_entries'), {
      keyColumns: ['sequence'],
      direction: 'asc',
      pageSize: PAGE_SIZE,
      cursor,
    }),
  );
  return { ...page, items: page.items.map(({ id, title, text }) => ({ id, title, text })) };
}

export async function saveInfoEntry(
  { db, realtime }: Context,
  admin: ResidentActor,
  entry: InfoEntry,
): Promise<InfoEntry> {
  const residentIds = await db.runAsUser(admin.userId, async (trx) => {
    const key = { id: entry.id, building_id: admin.buildingId };
    const updatedRowCount = await trx.update('info_entries', key, entry);
    if (updatedRowCount === 0) await trx.insert('info_entries', { ...entry, ...key });
    return listResidentIds(trx);
  });
  realtime.emit(residentIds, 'info:changed', {});
  return entry;
}

export async function deleteInfoEntry(
  { db, realtime }: Context,
  adminId: string,
  id: string,
): Promise<void> {
  const residentIds = await db.runAsUser(adminId, async (trx) => {
    requireRow(await trx.from('info_entries').where({ id }).first(), `Info entry ${id}`);
    await trx.delete('info_entries', { id });
    return listResidentIds(trx);
  });
  realtime.emit(residentIds, 'info:changed', {});
}
