import { compact } from 'es-toolkit';
import { getAdapters } from '@/config/runtime';
import { useMessageDraftStore, usePostDraftStore } from '@/state/draft-stores';
import { useMessageQueueStore } from '@/state/message-queue-store';

/** Deletes each picked photo that no draft and no queued message refers to. */
export function deleteUnusedPhotos(): void {
  const messages = [
    ...useMessageQueueStore.getState().messages,
    ...Object.values(useMessageDraftStore.getState()),
  ];
  const usedPhotos = compact([
    ...usePostDraftStore.getState().photos,
    ...messages.map((message) => message?.localPhoto),
  ]);
  getAdapters().photos.deleteAllExcept(usedPhotos.map((photo) => photo.fileName));
}
