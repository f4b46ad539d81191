import { create } from 'zustand';
import type { ClientErrorCode } from '@/api/api-error';
import { createPersistedStore } from '@/storage/persisted-store';

/** Unsent input, by post id. */
export const useCommentDraftStore = createPersistedStore<Partial<Record<string, string>>>(
  'comment-drafts',
  {},
);

export interface PendingComment {
  id: string;
  postId: string;
  text: string;
  /** The reason to show whenever no request is running, such as after a restart. */
  errorCode: ClientErrorCode;
  retryAfterSeconds?: number;
}

/** The comments that the server has not confirmed, by comment id, oldest first. */
export const usePendingCommentStore = createPersistedStore<Record<string, PendingComment>>(
  'pending-comments',
  {},
);

/** Whether a request is running, by comment id. */
export const useSendingCommentStore = create<Partial<Record<string, boolean>>>(() => ({}));
