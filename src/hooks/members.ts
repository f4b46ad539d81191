import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '@/api/pagination';
import { BUILDING_KEY, queryClient } from '@/api/query-client';
import type { Decision, Role } from '@/api/schema';
import { memberService } from '@/services/member-service';
import { fetchAdminList, refetchMe, useIsAdmin } from './me';

const MEMBERS_KEY = [BUILDING_KEY, 'members'];

/** Loads the whole directory, so that it can be searched offline. */
const residentsOptions = queryOptions({
  queryKey: [...MEMBERS_KEY, 'residents'],
  queryFn: () => fetchAllPages(memberService.listResidents),
});

export const useResidentsQuery = () => useQuery(residentsOptions);
export const prefetchResidents = () => queryClient.prefetchQuery(residentsOptions);

export function useJoinRequestsQuery() {
  return useQuery({
    queryKey: [...MEMBERS_KEY, 'requests'],
    queryFn: () => fetchAdminList(memberService.listJoinRequests),
    enabled: useIsAdmin(),
  });
}

export function refetchMembers(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: MEMBERS_KEY });
}

export async function decideJoinRequest(membershipId: string, decision: Decision): Promise<void> {
  await memberService.decideJoinRequest(membershipId, decision);
  await refetchMembers();
}

export async function removeMember(membershipId: string): Promise<void> {
  await memberService.removeMember(membershipId);
  await refetchMembers();
}

export async function setMemberRole(membershipId: string, role: Role): Promise<void> {
  await memberService.setMemberRole(membershipId, role);
  // First, so that the admin queries are disabled after stepping down.
  await refetchMe();
  await refetchMembers();
}
