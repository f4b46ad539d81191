import type { Context } from '../../context.js';
import type { Transaction } from '../../db/transaction.js';
import type { ResidentActor } from '../auth/access.js';
import { requirePostRow } from '../posts/assemble.js';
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
      const post = await requirePostRow(trx, postId);
      return { authorId: post.author_id, text: post.text };
    },
    deleteContent: deletePost,
  },
};
