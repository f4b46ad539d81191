import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';
import type { Decision, Role } from '@/api/schema';

export const memberService = {
  listResidents: (cursor: Cursor) => callApi('get', '/directory', { query: { cursor } }),
  listJoinRequests: (cursor: Cursor) => callApi('get', '/members/requests', { query: { cursor } }),
  removeMember: (id: string) => callApi('delete', '/members/{id}', { path: { id } }),
  setMemberRole: (id: string, role: Role) =>
    callApi('put', '/members/{id}/role', { path: { id }, body: { role } }),
  decideJoinRequest: (id: string, decision: Decision) =>
    callApi('post', '/members/{id}/decision', { path: { id }, body: { decision } }),
};
