import type { ConversationRow } from '../../db/rows.js';
import type { Query, SystemTransaction } from '../../db/transaction.js';

/** Selects the user's conversations in every building, whatever the status of the membership. */
export function queryUserConversations(
  system: SystemTransaction,
  userId: string,
): Query<ConversationRow> {
  const memberships = system.table('memberships').where({ user_id: userId });
  return system
    .table('conversations')
    .whereIn('building_id', memberships.select('building_id'))
    .whereRaw('? IN (member_a, member_b)', [userId]);
}
