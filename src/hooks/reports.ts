import { useQuery } from '@tanstack/react-query';
import { BUILDING_KEY, queryClient } from '@/api/query-client';
import type { Resolution } from '@/api/schema';
import { reportService } from '@/services/report-service';
import { fetchAdminList, useIsAdmin } from './me';

const REPORTS_KEY = [BUILDING_KEY, 'reports'];

export const { createReport } = reportService;

export function useReportsQuery() {
  return useQuery({
    queryKey: REPORTS_KEY,
    queryFn: () => fetchAdminList(reportService.listReports),
    enabled: useIsAdmin(),
  });
}

export function refetchReports(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: REPORTS_KEY });
}

export async function resolveReport(reportId: string, resolution: Resolution): Promise<void> {
  await reportService.resolveReport(reportId, resolution);
  await refetchReports();
}
