import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '@/api/pagination';
import { BUILDING_KEY, queryClient } from '@/api/query-client';
import type { InfoEntry } from '@/api/schema';
import { infoService } from '@/services/info-service';

const infoOptions = queryOptions({
  queryKey: [BUILDING_KEY, 'info'],
  queryFn: () => fetchAllPages(infoService.listInfoEntries),
});

export const useInfoQuery = () => useQuery(infoOptions);
export const prefetchInfo = () => queryClient.prefetchQuery(infoOptions);
export const refetchInfo = () => queryClient.invalidateQueries({ queryKey: infoOptions.queryKey });

export async function saveInfoEntry(entry: InfoEntry): Promise<void> {
  await infoService.saveInfoEntry(entry);
  await refetchInfo();
}

export async function deleteInfoEntry(entryId: string): Promise<void> {
  await infoService.deleteInfoEntry(entryId);
  await refetchInfo();
}
