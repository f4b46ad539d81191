import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { isTransientError } from './api-error';

/** The first element of each query key whose data requires an approved membership. */
export const BUILDING_KEY = 'building';

export const queryClient = new QueryClient({
  defaultOptions: {
    mutations: { networkMode: 'always', gcTime: 0 },
    queries: {
      // Socket events keep the data current, and each reconnect invalidates all of it.
      staleTime: 5 * 60_000,
      gcTime: Infinity,
      // Offline, a query fails with network_error instead of pausing behind a skeleton.
      networkMode: 'always',
      refetchOnReconnect: true,
      refetchOnWindowFocus: 'always',
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
  },
});

/**
 * Applies update to the data of each query under queryKey. A running fetch may have read the
 * server before the change, so update runs again on its result and must be idempotent.
 */
export function updateCachedData<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () => {
      const { isInvalidated, dataUpdatedAt } = query.state;
      queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data), {
        updatedAt: dataUpdatedAt,
      });
      // setQueryData marks the query as valid, which would hide the events that it missed.
      if (isInvalidated) query.invalidate();
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, noop);
  }
}
