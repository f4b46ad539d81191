import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';
import type { InfoEntry } from '@/api/schema';

export const infoService = {
  listInfoEntries: (cursor: Cursor) => callApi('get', '/building/info', { query: { cursor } }),
  saveInfoEntry: ({ id, ...body }: InfoEntry) =>
    callApi('put', '/building/info/{id}', { path: { id }, body }),
  deleteInfoEntry: (id: string) => callApi('delete', '/building/info/{id}', { path: { id } }),
};
