import type { VisibleConversationRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError, requireRow } from '../../errors.js';
import { createMembershipRequiredError } from '../auth/access.js';
import { findResident } from '../directory/residents.js';

/** One answer for every cause, so that the sender cannot infer the cause. */
export function createCannotMessageError(): ApiError {
  return new ApiError('cannot_message', "Can't message this neighbor.");
}

/** Also checks the membership, because a socket stays open after its user's membership ends. */
export async function requireConversation(
  trx: Transaction,
  userId: string,
  conversationId: string,
): Promise<VisibleConversationRow> {
  const conversation = await trx.from('conversations').where({ id: conversationId }).first();
  if (!conversation && !(await findResident(trx, userId))) throw createMembershipRequiredError();
  return requireRow(conversation, `Conversation ${conversationId}`);
}
