import { callApi } from '@/api/call-api';
import type { Cursor } from '@/api/pagination';
import type { ReportRequest, Resolution } from '@/api/schema';

export const reportService = {
  createReport: (body: ReportRequest) => callApi('post', '/reports', { body }),
  listReports: (cursor: Cursor) => callApi('get', '/reports', { query: { cursor } }),
  resolveReport: (id: string, resolution: Resolution) =>
    callApi('post', '/reports/{id}/resolution', { path: { id }, body: { resolution } }),
};
