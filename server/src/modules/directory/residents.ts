import { uniq } from 'es-toolkit';
import type { ResidentRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import type { Person, ProfileSummary } from './schemas.js';

/** Lists the approved members of the current user's building, the user included. */
export function listResidentIds(trx: Transaction): Promise<string[]> {
  return trx.from('residents').pluck('user_id');
}

export async function readOwnName(trx: Transaction): Promise<string> {
  const [displayName] = await trx.from('users').pluck('display_name');
  return displayName ?? '';
}

export function findResident(trx: Transaction, userId: string): Promise<ResidentRow | undefined> {
  return trx.from('residents').where({ user_id: userId }).first();
}

/** Loads userIds in two queries, and returns a lookup function over them. */
export async function loadPeople(
  trx: Transaction,
  userIds: string[],
): Promise<(userId: string) => Person> {
  const uniqueIds = uniq(userIds);
  const residents = await trx.from('residents').whereIn('user_id', uniqueIds);
  const deletedIds = await trx
    .from('former_residents')
    .whereIn('user_id', uniqueIds)
    .where({ is_deleted: 1 })
    .pluck('user_id');

  return (userId) => {
    const resident = residents.find((row) => row.user_id === userId);
    if (resident) return { status: 'resident', ...toProfileSummary(resident) };
    return { status: deletedIds.includes(userId) ? 'deleted' : 'former' };
  };
}

export function toProfileSummary(
  row: Pick<ResidentRow, 'user_id' | 'display_name' | 'apartment_label' | 'avatar_path'>,
): ProfileSummary {
  return {
    userId: row.user_id,
    displayName: row.display_name,
    apartmentLabel: row.apartment_label,
    avatarPath: row.avatar_path,
  };
}

export function getDisplayName(person: Person): string {
  return person.status === 'resident' ? person.displayName : '';
}
