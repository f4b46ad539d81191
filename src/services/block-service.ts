import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';

export const blockService = {
  listBlocks: (cursor: Cursor) => callApi('get', '/blocks', { query: { cursor } }),
  blockUser: (userId: string) => callApi('put', '/blocks/{userId}', { path: { userId } }),
  unblockUser: (userId: string) => callApi('delete', '/blocks/{userId}', { path: { userId } }),
};
