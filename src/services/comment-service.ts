import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';
import type { CommentRequest } from '@/api/schema';

export const commentService = {
  listComments: (postId: string, cursor: Cursor) =>
    callApi('get', '/posts/{id}/comments', { path: { id: postId }, query: { cursor } }),
  createComment: (postId: string, body: CommentRequest) =>
    callApi('post', '/posts/{id}/comments', { path: { id: postId }, body }),
  deleteComment: (id: string) => callApi('delete', '/comments/{id}', { path: { id } }),
};
