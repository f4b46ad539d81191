import { useIsAdmin } from './me';
import { useJoinRequestsQuery } from './members';
import { useReportsQuery } from './reports';

/** Counts the items that wait for an admin's decision; 0 for other residents. */
export function useAdminCounts() {
  const isAdmin = useIsAdmin();
  const requests = useJoinRequestsQuery().data ?? [];
  const reports = useReportsQuery().data ?? [];
  return { requestCount: isAdmin ? requests.length : 0, reportCount: isAdmin ? reports.length : 0 };
}
