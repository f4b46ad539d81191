import type { MessageRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { requireRow } from '../../errors.js';
import { toPhoto } from '../media/attachments.js';
import type { Photo } from '../media/schemas.js';
import type { Message } from './schemas.js';

export async function requireMessageRow(trx: Transaction, id: string): Promise<MessageRow> {
  return requireRow(await trx.from('messages').where({ id }).first(), `Message ${id}`);
}

async function loadPhotos(trx: Transaction, rows: MessageRow[]): Promise<Photo[]> {
  const paths = rows.flatMap((row) => row.photo_path ?? []);
  return paths.length > 0 ? (await trx.from('media').whereIn('path', paths)).map(toPhoto) : [];
}

function toMessage(row: MessageRow, photos: Photo[]): Message {
  return {
    id: row.id,
    conversationId: row.conversation_id,
    sequence: row.sequence,
    senderId: row.sender_id,
    text: row.text,
    photo: photos.find((photo) => photo.path === row.photo_path) ?? null,
    replyToMessageId: row.reply_to_message_id,
    createdAt: row.created_at,
    deletedAt: row.deleted_at,
  };
}

export async function assembleMessages(trx: Transaction, rows: MessageRow[]): Promise<Message[]> {
  const photos = await loadPhotos(trx, rows);
  return rows.map((row) => toMessage(row, photos));
}

export async function assembleMessage(trx: Transaction, row: MessageRow): Promise<Message> {
  return toMessage(row, await loadPhotos(trx, [row]));
}
