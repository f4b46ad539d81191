import { BUILDING_KEY, queryClient } from '@/api/query-client';
import type { ServerEventHandlers } from '@/api/socket-client';
import { cacheNewComment, evictComment } from '@/hooks/comments';
import { cacheReadReceipt } from '@/hooks/conversations';
import { refetchInfo } from '@/hooks/info';
import { refetchMe } from '@/hooks/me';
import { cacheDeletedMessage, cacheNewMessage } from '@/hooks/messages';
import { refetchPost } from '@/hooks/post-mutations';
import { cacheNewPost, evictPost, findCachedPost, refetchFeed } from '@/hooks/posts';
import { refetchReports } from '@/hooks/reports';
import { handlePush } from './push';

export const eventHandlers: ServerEventHandlers = {
  'message:new': cacheNewMessage,
  'message:read': cacheReadReceipt,
  'message:deleted': cacheDeletedMessage,
  'post:new': cacheNewPost,
  // A post that has just been pinned can be older than everything in the cache.
  'post:updated': ({ postId, isPinned }) =>
    isPinned && !findCachedPost(postId) ? refetchFeed('pinned') : refetchPost(postId),
  'post:deleted': ({ postId }) => evictPost(postId),
  'comment:new': cacheNewComment,
  'comment:deleted': ({ postId, commentId }) => evictComment(postId, commentId),
  'info:changed': refetchInfo,
  'reports:changed': refetchReports,
  push: handlePush,
  'me:changed': refetchMe,
  // Most of the building's lists embed names and avatars.
  'members:changed': () => queryClient.invalidateQueries({ queryKey: [BUILDING_KEY] }),
};
