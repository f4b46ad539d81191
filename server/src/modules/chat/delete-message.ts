import { getTimestamp, type Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError, requireRow } from '../../errors.js';
import { markPhotosDeleted } from '../media/attachments.js';
import { purgeDeletedPhotos } from '../media/service.js';
import { assembleMessage, requireMessageRow } from './assemble.js';
import type { Message } from './schemas.js';

interface Deletion {
  message: Message;
  recipientIds: string[];
}

/** Returns the column values of a deleted message. The row stays, to keep its id and sequence. */
export function getErasedMessageColumns(clock: Clock) {
  return {
    text: null,
    photo_path: null,
    reply_to_message_id: null,
    deleted_at: getTimestamp(clock),
  };
}

export async function deleteOwnMessage(
  context: Context,
  userId: string,
  messageId: string,
): Promise<void> {
  const deletion = await context.db.runAsUser(userId, async (trx) => {
    const row = await requireMessageRow(trx, messageId);
    if (row.sender_id !== userId) throw new ApiError('forbidden', 'The user is not the sender');
    return eraseMessage(trx, context.clock, messageId);
  });
  await completeDeletion(context, deletion);
}

/** Runs as the system, because the admin who resolves the report cannot read the conversation. */
export async function deleteReportedMessage(context: Context, messageId: string): Promise<void> {
  const deletion = await context.db.runAsSystem((system) =>
    eraseMessage(system, context.clock, messageId),
  );
  await completeDeletion(context, deletion);
}

async function eraseMessage(trx: Transaction, clock: Clock, id: string): Promise<Deletion> {
  await trx.update('messages', { id, deleted_at: null }, getErasedMessageColumns(clock));
  await markPhotosDeleted(trx, clock, { message_id: id });

  return trx.runAsSystem(async (system) => {
    const row = requireRow(await system.table('messages').where({ id }).first(), `Message ${id}`);
    const conversation = requireRow(
      await system.table('conversations').where({ id: row.conversation_id }).first(),
      `Conversation ${row.conversation_id}`,
    );
    const recipientIds = await system
      .table('memberships')
      .where({ building_id: conversation.building_id, status: 'approved' })
      .whereIn('user_id', [conversation.member_a, conversation.member_b])
      .pluck('user_id');
    return { message: await assembleMessage(system, row), recipientIds };
  });
}

async function completeDeletion(
  context: Context,
  { message, recipientIds }: Deletion,
): Promise<void> {
  context.realtime.emit(recipientIds, 'message:deleted', message);
  await purgeDeletedPhotos(context);
}
