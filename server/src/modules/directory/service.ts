import type { Context } from '../../context.js';
import type { ResidentRow } from '../../db/rows.js';
import { requireRow } from '../../errors.js';
import { fetchPage, type Page } from '../../pagination.js';
import { foldWords } from '../../search-text.js';
import { findResident, toProfileSummary } from './residents.js';
import type { Resident, SearchQuery } from './schemas.js';

const PAGE_SIZE = 50;

/** q matches if the apartment label contains it, or if the name contains each of its words. */
export async function listResidents(
  { db }: Context,
  userId: string,
  { q = '', cursor }: SearchQuery,
): Promise<Page<Resident>> {
  const words = foldWords(q);
  const page = await db.runAsUser(userId, (trx) => {
    const query = trx.from('residents');
    if (words.length > 0) {
      const nameCondition = words
        .map(() => "instr(replace(search_name, ' ', ''), ?)")
        .join(' AND ');
      query.whereRaw(`(instr(search_apartment, ?) OR ${nameCondition})`, [
        words.join(''),
        ...words,
      ]);
    }
    return fetchPage(query, {
      keyColumns: ['search_name', 'user_id'],
      direction: 'asc',
      pageSize: PAGE_SIZE,
      cursor,
    });
  });
  return { ...page, items: page.items.map(toResident) };
}

export async function getResident(
  { db }: Context,
  userId: string,
  residentId: string,
): Promise<Resident> {
  const row = await db.runAsUser(userId, (trx) => findResident(trx, residentId));
  return toResident(requireRow(row, `Resident ${residentId}`));
}

export function toResident(row: ResidentRow): Resident {
  return {
    ...toProfileSummary(row),
    membershipId: row.membership_id,
    role: row.role,
    bio: row.bio,
    email: row.email,
  };
}
