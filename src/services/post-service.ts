import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';
import type { FeedFilter, PostRequest, PostUpdate, RsvpStatus } from '@/api/schema';

export const postService = {
  listFeed: (filter: FeedFilter, q: string | undefined, cursor: Cursor) =>
    callApi('get', '/feed', { query: { filter, q, cursor } }),
  publishPost: (body: PostRequest) => callApi('post', '/posts', { body }),
  getPost: (id: string) => callApi('get', '/posts/{id}', { path: { id } }),
  editPost: (id: string, body: PostUpdate) => callApi('put', '/posts/{id}', { path: { id }, body }),
  deletePost: (id: string) => callApi('delete', '/posts/{id}', { path: { id } }),
  addReaction: (id: string) => callApi('put', '/posts/{id}/reaction', { path: { id } }),
  removeReaction: (id: string) => callApi('delete', '/posts/{id}/reaction', { path: { id } }),
  pinPost: (id: string, shouldMail: boolean) =>
    callApi('put', '/posts/{id}/pin', { path: { id }, body: { shouldMail } }),
  unpinPost: (id: string) => callApi('delete', '/posts/{id}/pin', { path: { id } }),
  setHelpResolved: (id: string, isResolved: boolean) =>
    callApi('put', '/posts/{id}/help-status', { path: { id }, body: { isResolved } }),
  setCommentsClosed: (id: string, isClosed: boolean) =>
    callApi('put', '/posts/{id}/comment-status', { path: { id }, body: { isClosed } }),
  setVote: (id: string, optionIndex: number) =>
    callApi('put', '/posts/{id}/vote', { path: { id }, body: { optionIndex } }),
  setRsvp: (id: string, status: RsvpStatus) =>
    callApi('put', '/posts/{id}/rsvp', { path: { id }, body: { status } }),
  cancelEvent: (id: string) => callApi('post', '/posts/{id}/cancellation', { path: { id } }),
  listAttendees: (id: string, cursor: Cursor) =>
    callApi('get', '/posts/{id}/attendees', { path: { id }, query: { cursor } }),
  createCalendarLink: (id: string) =>
    callApi('post', '/posts/{id}/calendar-link', { path: { id } }),
};
