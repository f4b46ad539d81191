import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import type { ConversationSummaryRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { requireRow } from '../../errors.js';
import { fetchPage, type Page } from '../../pagination.js';
import { createFieldError } from '../../validation.js';
import type { ResidentActor } from '../auth/access.js';
import { findResident, loadPeople } from '../directory/residents.js';
import { createCannotMessageError } from './access.js';
import { assembleMessages } from './assemble.js';
import type { Conversation } from './schemas.js';

const PAGE_SIZE = 50;

/** Returns the conversation with neighborId, creating it if needed. */
export function openConversation(
  { db }: Context,
  { userId, buildingId }: ResidentActor,
  neighborId: string,
): Promise<Conversation> {
  return db.runAsUser(userId, async (trx) => {
    if (neighborId === userId) throw createFieldError('userId', 'is the caller');
    const storedRow = await trx.from('conversations').where({ neighbor_id: neighborId }).first();
    if (storedRow) return readConversation(trx, storedRow.id);

    if (!(await findResident(trx, neighborId))) {
      requireRow(
        await trx.from('former_residents').where({ user_id: neighborId }).first(),
        `Resident ${neighborId}`,
      );
      throw createCannotMessageError();
    }
    const id = randomUUID();
    const [memberA, memberB] = [userId, neighborId].sort();
    await trx.insert('conversations', {
      id,
      building_id: buildingId,
      member_a: memberA,
      member_b: memberB,
    });
    return readConversation(trx, id);
  });
}

export function getConversation(
  { db }: Context,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  return db.runAsUser(userId, (trx) => readConversation(trx, conversationId));
}

export function listConversations(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  return db.runAsUser(userId, async (trx) => {
    const page = await fetchPage(
      trx.from('conversation_summaries').whereNotNull('last_message_at'),
      {
        keyColumns: ['last_message_at', 'id'],
        direction: 'desc',
        pageSize: PAGE_SIZE,
        cursor,
      },
    );
    return { ...page, items: await assembleConversations(trx, page.items) };
  });
}

async function readConversation(trx: Transaction, id: string): Promise<Conversation> {
  const rows = await trx.from('conversation_summaries').where({ id });
  const [conversation] = await assembleConversations(trx, rows);
  return requireRow(conversation, `Conversation ${id}`);
}

async function assembleConversations(
  trx: Transaction,
  rows: ConversationSummaryRow[],
): Promise<Conversation[]> {
  const getPerson = await loadPeople(
    trx,
    rows.map((row) => row.neighbor_id),
  );
  const conversationIds = rows.map((row) => row.id);
  const lastMessages = await assembleMessages(
    trx,
    await trx.from('last_messages').whereIn('conversation_id', conversationIds),
  );
  return rows.map((row) => ({
    id: row.id,
    neighbor: getPerson(row.neighbor_id),
    lastMessage: lastMessages.find((message) => message.conversationId === row.id) ?? null,
    unreadCount: row.unread_count,
    readSequence: row.read_sequence,
    neighborReadSequence: row.neighbor_read_sequence,
  }));
}
