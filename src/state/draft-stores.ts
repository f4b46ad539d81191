import { createPersistedStore } from '@/storage/persisted-store';

export interface PostDraft {
  /** Assigned on the first attempt to publish, and reused so that a retry cannot post twice. */
  id: string | null;
  text: string;
}

export const usePostDraftStore = createPersistedStore<PostDraft>('post-draft', {
  id: null,
  text: '',
});

/** Unsent text, by conversation id. */
export const useMessageDraftStore = createPersistedStore<Partial<Record<string, string>>>(
  'message-drafts',
  {},
);
