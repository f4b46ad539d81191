import type { Context } from '../../context.js';
import { fetchPage, type Page } from '../../pagination.js';
import { requireConversation } from './access.js';
import { assembleMessage, assembleMessages, requireMessageRow } from './assemble.js';
import type { Message } from './schemas.js';

const PAGE_SIZE = 50;

export function listMessages(
  { db }: Context,
  userId: string,
  conversationId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  return db.runAsUser(userId, async (trx) => {
    const page = await fetchPage(trx.from('messages').where({ conversation_id: conversationId }), {
      keyColumns: ['sequence'],
      direction: 'desc',
      pageSize: PAGE_SIZE,
      cursor,
    });
    if (page.items.length === 0) await requireConversation(trx, userId, conversationId);
    return { ...page, items: await assembleMessages(trx, page.items) };
  });
}

export function getMessage({ db }: Context, userId: string, messageId: string): Promise<Message> {
  return db.runAsUser(userId, async (trx) =>
    assembleMessage(trx, await requireMessageRow(trx, messageId)),
  );
}
