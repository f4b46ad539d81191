import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';
import type { PostRequest } from '@/api/schema';

export const postService = {
  listFeed: (cursor: Cursor) => callApi('get', '/feed', { query: { cursor } }),
  publishPost: (body: PostRequest) => callApi('post', '/posts', { body }),
};
