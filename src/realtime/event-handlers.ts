import { BUILDING_KEY, queryClient } from '@/api/query-client';
import type { ServerEventHandlers } from '@/api/socket-client';
import { cacheReadReceipt } from '@/hooks/conversations';
import { refetchMe } from '@/hooks/me';
import { cacheDeletedMessage, cacheNewMessage } from '@/hooks/messages';
import { cacheNewPost, evictPost, refetchPost } from '@/hooks/posts';
import { refetchReports } from '@/hooks/reports';
import { handlePush } from './push';

export const eventHandlers: ServerEventHandlers = {
  'message:new': cacheNewMessage,
  'message:read': cacheReadReceipt,
  'message:deleted': cacheDeletedMessage,
  'post:new': cacheNewPost,
  'post:updated': ({ postId }) => refetchPost(postId),
  'post:deleted': ({ postId }) => evictPost(postId),
  'reports:changed': refetchReports,
  push: handlePush,
  'me:changed': refetchMe,
  // Most of the building's lists embed names and avatars.
  'members:changed': () => queryClient.invalidateQueries({ queryKey: [BUILDING_KEY] }),
};
