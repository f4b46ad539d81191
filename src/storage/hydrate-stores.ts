import { useCommentDraftStore, usePendingCommentStore } from '@/state/comment-stores';
import { useMessageDraftStore, usePostDraftStore } from '@/state/draft-stores';
import { useMessageQueueStore } from '@/state/message-queue-store';
import { useOnboardingStore } from '@/state/onboarding-store';
import { usePreferencesStore } from '@/state/preferences-store';
import { useReadMarkStore } from '@/state/read-mark-store';
import { useDataOwnerStore, useInstallationStore } from '@/state/session-store';

/** Listed explicitly, because a store that only a route imports is not loaded yet at startup. */
export const PERSISTED_STORES = [
  usePreferencesStore,
  useDataOwnerStore,
  useInstallationStore,
  useOnboardingStore,
  useMessageQueueStore,
  useReadMarkStore,
  useMessageDraftStore,
  usePostDraftStore,
  useCommentDraftStore,
  usePendingCommentStore,
];

export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}
