import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';
import type { Decision } from '@/api/schema';

export const memberService = {
  listResidents: (cursor: Cursor) => callApi('get', '/directory', { query: { cursor } }),
  listJoinRequests: (cursor: Cursor) => callApi('get', '/members/requests', { query: { cursor } }),
  decideJoinRequest: (id: string, decision: Decision) =>
    callApi('post', '/members/{id}/decision', { path: { id }, body: { decision } }),
};
