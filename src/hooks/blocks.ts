import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '@/api/pagination';
import { BUILDING_KEY, queryClient } from '@/api/query-client';
import { blockService } from '@/services/block-service';

const BLOCKS_KEY = [BUILDING_KEY, 'blocks'];

export function useBlocksQuery() {
  return useQuery({ queryKey: BLOCKS_KEY, queryFn: () => fetchAllPages(blockService.listBlocks) });
}

export function useIsBlocked(userId: string | undefined): boolean {
  return useBlocksQuery().data?.some((block) => block.userId === userId) ?? false;
}

export async function setBlocked(userId: string, isBlocked: boolean): Promise<void> {
  await (isBlocked ? blockService.blockUser(userId) : blockService.unblockUser(userId));
  await queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
}
