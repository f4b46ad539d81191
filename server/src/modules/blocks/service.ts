import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { requireRow } from '../../errors.js';
import { fetchPage, type Page } from '../../pagination.js';
import { createFieldError } from '../../validation.js';
import { findResident, loadPeople } from '../directory/residents.js';
import type { Block } from './schemas.js';

const PAGE_SIZE = 50;

export function listBlocks(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Block>> {
  return db.runAsUser(userId, async (trx) => {
    const page = await fetchPage(trx.from('blocks'), {
      keyColumns: ['created_at', 'blocked_id'],
      direction: 'desc',
      pageSize: PAGE_SIZE,
      cursor,
    });
    const blockedIds = page.items.map((row) => row.blocked_id);
    const getPerson = await loadPeople(trx, blockedIds);
    return { ...page, items: blockedIds.map((id) => ({ userId: id, person: getPerson(id) })) };
  });
}

export async function blockUser(
  { db, clock, realtime }: Context,
  userId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === userId) throw createFieldError('userId', 'is the caller');
  await db.runAsUser(userId, async (trx) => {
    requireRow(await findResident(trx, blockedId), `Resident ${blockedId}`);
    const key = { blocker_id: userId, blocked_id: blockedId };
    if (await trx.from('blocks').where(key).first()) return;
    await trx.insert('blocks', { ...key, created_at: getTimestamp(clock) });
  });
  realtime.emit([userId], 'members:changed', {});
}

export async function unblockUser(
  { db, realtime }: Context,
  userId: string,
  blockedId: string,
): Promise<void> {
  await db.runAsUser(userId, (trx) =>
    trx.delete('blocks', { blocker_id: userId, blocked_id: blockedId }),
  );
  realtime.emit([userId], 'members:changed', {});
}
