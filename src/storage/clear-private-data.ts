import { BUILDING_KEY, queryClient } from '@/api/query-client';
import { getAdapters } from '@/config/runtime';
import { useMessageDraftStore, usePostDraftStore } from '@/state/draft-stores';
import { useMessageQueueStore } from '@/state/message-queue-store';
import { closeSheet } from '@/state/overlay-store';
import { useReadMarkStore } from '@/state/read-mark-store';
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
  closeSheet();
  queryClient.removeQueries({ queryKey: endedScope === 'building' ? [BUILDING_KEY] : [] });
  if (endedScope !== 'session') clearUnsentData();
  await getAdapters().photos.clearImageCache();
}

function clearUnsentData(): void {
  resetStore(useMessageQueueStore);
  resetStore(useReadMarkStore);
  resetStore(useMessageDraftStore);
  resetStore(usePostDraftStore);
  deleteUnusedPhotos();
}
