import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { resetUnreadReminder } from '../notifications/unread-reminders.js';
import { requireConversation } from './access.js';
import type { ReadReceipt, ReadRequest } from './schemas.js';

/** Moves the user's read position forward to request.sequence; it never moves back. */
export async function markConversationRead(
  { db, clock, realtime }: Context,
  userId: string,
  request: ReadRequest,
): Promise<ReadReceipt> {
  const { conversationId } = request;
  const { sequence, recipientIds } = await db.runAsUser(userId, async (trx) => {
    const conversation = await requireConversation(trx, userId, conversationId);
    const key = { conversation_id: conversationId, user_id: userId };
    const storedSequence = (await trx.from('read_marks').where(key).first())?.sequence ?? 0;
    const newSequence = Math.min(request.sequence, conversation.last_sequence);
    if (newSequence <= storedSequence) return { sequence: storedSequence, recipientIds: [] };

    await trx.upsert('read_marks', key, {
      sequence: newSequence,
      last_read_at: getTimestamp(clock),
    });
    await trx.runAsSystem((system) => resetUnreadReminder(system, userId));
    // A neighbor whose membership has ended can still have an open socket.
    const residentIds = await trx
      .from('residents')
      .whereIn('user_id', [conversation.neighbor_id, userId])
      .pluck('user_id');
    return { sequence: newSequence, recipientIds: residentIds };
  });
  const receipt = { conversationId, userId, sequence };
  realtime.emit(recipientIds, 'message:read', receipt);
  return receipt;
}
