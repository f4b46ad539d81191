import type { Context } from '../../context.js';
import type { Transaction } from '../../db/transaction.js';
import { requireRow } from '../../errors.js';
import { createFieldError } from '../../validation.js';
import type { ResidentActor } from '../auth/access.js';
import { deleteReportedMessage } from '../chat/delete-message.js';
import { requireCommentRow } from '../comments/records.js';
import { deleteComment } from '../comments/service.js';
import { findResident } from '../directory/residents.js';
import { readPost, requirePostRow } from '../posts/assemble.js';
import { getFullText } from '../posts/content.js';
import { deletePost } from '../posts/delete.js';
import type { Report } from './schemas.js';

interface ReportTarget {
  /** Reads the target as the reporter, who must be able to see it. */
  readSnapshot(
    trx: Transaction,
    targetId: string,
  ): Promise<{ authorId: string; text: string | null }>;
  deleteContent(context: Context, admin: ResidentActor, targetId: string): Promise<void>;
}

export const REPORT_TARGETS: Record<Report['targetType'], ReportTarget> = {
  post: {
    async readSnapshot(trx, postId) {
      const row = await requirePostRow(trx, postId);
      return { authorId: row.author_id, text: getFullText(await readPost(trx, postId)) };
    },
    deleteContent: deletePost,
  },
  comment: {
    async readSnapshot(trx, commentId) {
      const comment = await requireCommentRow(trx, commentId);
      return { authorId: comment.author_id, text: comment.text };
    },
    deleteContent: deleteComment,
  },
  message: {
    async readSnapshot(trx, messageId) {
      const message = await trx.from('messages').where({ id: messageId, deleted_at: null }).first();
      const { sender_id: authorId, text } = requireRow(message, `Message ${messageId}`);
      return { authorId, text };
    },
    deleteContent: (context, _admin, messageId) => deleteReportedMessage(context, messageId),
  },
  user: {
    async readSnapshot(trx, userId) {
      const resident = requireRow(await findResident(trx, userId), `Resident ${userId}`);
      return { authorId: userId, text: [resident.display_name, resident.bio].join('\n').trim() };
    },
    deleteContent: () =>
      Promise.reject(createFieldError('resolution', 'must be dismiss for a report of a user')),
  },
};
