import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Spinner } from './spinner';

/** Waits for a running refetch, which fetchNextPage would otherwise cancel. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

/** The end of a paged list: a spinner while the next page loads, or a button that loads it. */
export function PagingStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="min-h-16 items-center justify-center">
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <Button
          isCompact
          variant="link"
          label={t(query.isFetchNextPageError ? 'common.loadMoreFailed' : 'common.loadMore')}
          onPress={() => loadNextPage(query)}
        />
      )}
    </View>
  );
}
