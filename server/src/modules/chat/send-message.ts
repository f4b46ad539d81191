import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { isRowPolicyViolation } from '../../db/errors.js';
import type { MessageRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { createCannotMessageError, requireConversation } from './access.js';
import { toMessage } from './history.js';
import type { Message, MessageRequest } from './schemas.js';

/** Stores and delivers a message. A retry with the same request.id returns the stored message. */
export async function sendMessage(
  context: Context,
  senderId: string,
  request: MessageRequest,
): Promise<Message> {
  const { db, clock, realtime, rateLimiter } = context;
  await rateLimiter.consume('messagePerUser', senderId);

  const { message, recipientId } = await db.runAsUser(senderId, async (trx) => {
    const conversation = await requireConversation(trx, senderId, request.conversationId);
    const storedRow = await trx
      .from('messages')
      .where({ id: request.id, sender_id: senderId })
      .first();
    if (storedRow) return { message: toMessage(storedRow) };

    const row: MessageRow = {
      id: request.id,
      conversation_id: conversation.id,
      sequence: conversation.last_sequence + 1,
      sender_id: senderId,
      text: request.text,
      created_at: getTimestamp(clock),
      deleted_at: null,
    };
    await insertMessage(trx, row);
    return { message: toMessage(row), recipientId: conversation.neighbor_id };
  });

  if (recipientId) realtime.emit([recipientId, senderId], 'message:new', message);
  return message;
}

/** messages_insert_policy holds the rule for who may message whom. */
async function insertMessage(trx: Transaction, row: MessageRow): Promise<void> {
  try {
    await trx.insert('messages', row);
  } catch (error) {
    throw isRowPolicyViolation(error) ? createCannotMessageError() : error;
  }
}
