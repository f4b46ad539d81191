import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useConnectionStore } from '@/state/connection-store';
import { fetchRecentConversations } from './conversations';
import { prefetchInfo } from './info';
import { prefetchResidents } from './members';
import { prefetchMessages } from './messages';
import { prefetchFeed } from './posts';

const RECENT_CHAT_COUNT = 10;

/** After each connection, loads what must be readable offline even if the user never opened it. */
export function useOfflinePrefetch(isEnabled: boolean): void {
  const synchronizationCount = useConnectionStore((state) => state.synchronizationCount);

  useEffect(() => {
    if (!isEnabled || synchronizationCount === 0) return;
    void prefetchFeed('all');
    void prefetchFeed('events');
    void prefetchInfo();
    void prefetchResidents();
    fetchRecentConversations(RECENT_CHAT_COUNT).then((conversations) => {
      for (const { id } of conversations) void prefetchMessages(id);
    }, noop);
  }, [isEnabled, synchronizationCount]);
}
