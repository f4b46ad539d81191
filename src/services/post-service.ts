import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';
import type { PostRequest, PostUpdate } from '@/api/schema';

export const postService = {
  listFeed: (cursor: Cursor) => callApi('get', '/feed', { query: { cursor } }),
  publishPost: (body: PostRequest) => callApi('post', '/posts', { body }),
  getPost: (id: string) => callApi('get', '/posts/{id}', { path: { id } }),
  editPost: (id: string, body: PostUpdate) => callApi('put', '/posts/{id}', { path: { id }, body }),
  deletePost: (id: string) => callApi('delete', '/posts/{id}', { path: { id } }),
};
