import { BUILDING_KEY, queryClient } from '@/api/query-client';
import { getAdapters } from '@/config/runtime';
import { useCommentDraftStore, usePendingCommentStore } from '@/state/comment-stores';
import { useMessageDraftStore, usePostDraftStore } from '@/state/draft-stores';
import { useMessageQueueStore } from '@/state/message-queue-store';
import { useOverlayStore } from '@/state/overlay-store';
import { useReadMarkStore } from '@/state/read-mark-store';
import { stopSpeech } from '@/state/speech-store';
import { flushCache } from './cache-persistence';
import { deleteUnusedPhotos } from './local-photos';
import { resetStore } from './persisted-store';

/**
 * Erases from the phone what the user may no longer read. endedScope names what ended:
 * - building: the membership. Only the user's own account data stays.
 * - session: the login session. Only the message queue and the drafts stay.
 * - account: the user's use of this phone. Nothing stays.
 */
export async function clearPrivateData(
  endedScope: 'building' | 'session' | 'account',
): Promise<void> {
  useOverlayStore.setState({ sheet: null, notification: null });
  queryClient.removeQueries({ queryKey: endedScope === 'building' ? [BUILDING_KEY] : [] });
  if (endedScope !== 'session') clearUnsentData();
  const { photos, notifications, sharing } = getAdapters();
  sharing.deleteSharedFiles();
  await Promise.allSettled([
    stopSpeech(),
    flushCache(),
    photos.clearImageCache(),
    notifications.dismissAll(),
    notifications.setBadgeCount(0),
  ]);
}

function clearUnsentData(): void {
  resetStore(useMessageQueueStore);
  resetStore(useReadMarkStore);
  resetStore(useMessageDraftStore);
  resetStore(usePostDraftStore);
  resetStore(useCommentDraftStore);
  resetStore(usePendingCommentStore);
  deleteUnusedPhotos();
}
