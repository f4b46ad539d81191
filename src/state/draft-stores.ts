import { omit } from 'es-toolkit';
import type { Post, PostRequest } from '@/api/schema';
import { createPersistedStore } from '@/storage/persisted-store';

/** A picked photo that is not part of a stored post or message yet. */
export interface LocalPhoto {
  fileName: string;
  /** Set after the upload, so that a retry skips it. */
  uploadedPath?: string;
}

export interface EventDraft {
  title: string;
  startsAt: string | null;
  endsAt: string | null;
  location: string;
}

export interface PollDraft {
  options: string[];
  closesAt: string | null;
}

/** Holds the fields of every kind, so that switching the kind loses nothing. */
export interface PostDraft {
  /** The last attempt to publish. The server may have stored it although no response arrived. */
  lastRequest: PostRequest | null;
  text: string;
  photos: LocalPhoto[];
  kind: Post['kind'];
  event: EventDraft;
  poll: PollDraft;
}

export const usePostDraftStore = createPersistedStore<PostDraft>('post-draft', {
  lastRequest: null,
  text: '',
  photos: [],
  kind: 'post',
  event: { title: '', startsAt: null, endsAt: null, location: '' },
  poll: { options: ['', ''], closesAt: null },
});

export interface MessageDraft {
  text?: string;
  localPhoto?: LocalPhoto;
  replyToMessageId?: string;
}

/** The unsent input of each chat, by conversation id. */
export const useMessageDraftStore = createPersistedStore<Partial<Record<string, MessageDraft>>>(
  'message-drafts',
  {},
);

export function updateMessageDraft(conversationId: string, changes: MessageDraft): void {
  useMessageDraftStore.setState((drafts) => ({
    [conversationId]: { ...drafts[conversationId], ...changes },
  }));
}

/** Removes the draft of a conversation, and returns it. */
export function takeMessageDraft(conversationId: string): MessageDraft | undefined {
  const drafts = useMessageDraftStore.getState();
  useMessageDraftStore.setState(omit(drafts, [conversationId]), true);
  return drafts[conversationId];
}
