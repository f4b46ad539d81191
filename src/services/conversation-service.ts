import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';
import type { MessageRequest, ReadRequest } from '@/api/schema';
import { emitEvent } from '@/api/socket-client';

export const conversationService = {
  listConversations: (cursor: Cursor) => callApi('get', '/conversations', { query: { cursor } }),
  getConversation: (id: string) => callApi('get', '/conversations/{id}', { path: { id } }),
  openConversation: (userId: string) => callApi('post', '/conversations', { body: { userId } }),
  listMessages: (id: string, cursor: Cursor) =>
    callApi('get', '/conversations/{id}/messages', { path: { id }, query: { cursor } }),
  getMessage: (id: string) => callApi('get', '/messages/{id}', { path: { id } }),
  deleteMessage: (id: string) => callApi('delete', '/messages/{id}', { path: { id } }),
  sendMessage: (request: MessageRequest) => emitEvent('message:send', request),
  sendReadMark: (request: ReadRequest) => emitEvent('message:read', request),
};
