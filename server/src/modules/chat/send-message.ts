import { getTimestamp, type Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import { isRowPolicyViolation } from '../../db/errors.js';
import type { MessageRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { createFieldError } from '../../validation.js';
import { readOwnName } from '../directory/residents.js';
import { attachPhotos } from '../media/attachments.js';
import { createPreview, listOptedOutIds, startPush } from '../notifications/notify.js';
import { createCannotMessageError, requireConversation } from './access.js';
import { assembleMessage } from './assemble.js';
import type { Message, MessageRequest } from './schemas.js';

interface StoredMessage {
  message: Message;
  /** Absent for a retry, because its message has already been delivered. */
  delivery?: { recipientId: string; senderName: string; isPushEnabled: boolean };
}

/** Stores and delivers a message. A retry with the same request.id returns the stored message. */
export async function sendMessage(
  context: Context,
  senderId: string,
  request: MessageRequest,
  /** The socket that gets the message as its acknowledgement, and so needs no event. */
  socketId?: string,
): Promise<Message> {
  const { db, clock, realtime, rateLimiter } = context;
  await rateLimiter.consume('messagePerUser', senderId);
  const { message, delivery } = await db.runAsUserInBatch(senderId, (trx) =>
    storeMessage(trx, clock, senderId, request),
  );

  if (delivery) realtime.emit([delivery.recipientId, senderId], 'message:new', message, socketId);
  if (delivery?.isPushEnabled) {
    startPush(context, delivery.recipientId, {
      type: 'message',
      subject: delivery.senderName,
      preview: createPreview(message.text),
      targetId: message.conversationId,
    });
  }
  return message;
}

async function storeMessage(
  trx: Transaction,
  clock: Clock,
  senderId: string,
  request: MessageRequest,
): Promise<StoredMessage> {
  const conversation = await requireConversation(trx, senderId, request.conversationId);
  const storedRow = await trx
    .from('messages')
    .where({ id: request.id, sender_id: senderId })
    .first();
  if (storedRow) return { message: await assembleMessage(trx, storedRow) };

  const row: MessageRow = {
    id: request.id,
    conversation_id: conversation.id,
    sequence: conversation.last_sequence + 1,
    sender_id: senderId,
    text: request.text || null,
    photo_path: request.photoPath ?? null,
    reply_to_message_id: request.replyToMessageId ?? null,
    created_at: getTimestamp(clock),
    deleted_at: null,
  };
  await assertValidReply(trx, row);
  await insertMessage(trx, row);
  if (row.photo_path) {
    await attachPhotos(trx, clock, [row.photo_path], {
      building_id: conversation.building_id,
      message_id: row.id,
    });
  }

  const recipientId = conversation.neighbor_id;
  const optedOutIds = await trx.runAsSystem((system) =>
    listOptedOutIds(system, 'messages', [recipientId]),
  );
  return {
    message: await assembleMessage(trx, row),
    delivery: {
      recipientId,
      senderName: await readOwnName(trx),
      isPushEnabled: optedOutIds.length === 0,
    },
  };
}

async function assertValidReply(trx: Transaction, row: MessageRow): Promise<void> {
  if (!row.reply_to_message_id) return;
  const original = await trx
    .from('messages')
    .where({ id: row.reply_to_message_id, conversation_id: row.conversation_id })
    .first();
  if (!original) throw createFieldError('replyToMessageId', 'is not a message of the conversation');
}

/** messages_insert_policy holds the rule for who may message whom. */
async function insertMessage(trx: Transaction, row: MessageRow): Promise<void> {
  try {
    await trx.insert('messages', row);
  } catch (error) {
    throw isRowPolicyViolation(error) ? createCannotMessageError() : error;
  }
}
