import type { Context } from '../../context.js';
import type { MessageRow } from '../../db/rows.js';
import { fetchPage, type Page } from '../../pagination.js';
import { requireConversation } from './access.js';
import type { Message } from './schemas.js';

const PAGE_SIZE = 50;

export function listMessages(
  { db }: Context,
  userId: string,
  conversationId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  return db.runAsUser(userId, async (trx) => {
    await requireConversation(trx, userId, conversationId);
    const page = await fetchPage(trx.from('messages').where({ conversation_id: conversationId }), {
      keyColumns: ['sequence'],
      direction: 'desc',
      pageSize: PAGE_SIZE,
      cursor,
    });
    return { ...page, items: page.items.map(toMessage) };
  });
}

export function toMessage(row: MessageRow): Message {
  return {
    id: row.id,
    conversationId: row.conversation_id,
    sequence: row.sequence,
    senderId: row.sender_id,
    text: row.text,
    createdAt: row.created_at,
    deletedAt: row.deleted_at,
  };
}
