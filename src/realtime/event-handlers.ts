import { BUILDING_KEY, queryClient } from '@/api/query-client';
import type { ServerEventHandlers } from '@/api/socket-client';
import { cacheReadReceipt } from '@/hooks/conversations';
import { refetchMe } from '@/hooks/me';
import { cacheNewMessage } from '@/hooks/messages';
import { cacheNewPost } from '@/hooks/posts';

export const eventHandlers: ServerEventHandlers = {
  'message:new': cacheNewMessage,
  'message:read': cacheReadReceipt,
  'post:new': cacheNewPost,
  'me:changed': refetchMe,
  // Most of the building's lists embed names and avatars.
  'members:changed': () => queryClient.invalidateQueries({ queryKey: [BUILDING_KEY] }),
};
