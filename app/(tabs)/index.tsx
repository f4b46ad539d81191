import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinnedNotices } from '@/components/feed/pinned-notices';
import { PostList } from '@/components/feed/post-list';
import { TabScreen } from '@/components/navigation/tab-screen';
import { OfflineBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip-row';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryContent } from '@/components/ui/query-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { refreshFeed, useFeedQuery } from '@/hooks/posts';
import { usePostDraftStore } from '@/state/draft-stores';
import { isDraftEmpty } from '@/utils/post-draft-rules';

const FILTERS = ['all', 'events', 'help', 'polls'] as const;
const KIND_BY_FILTER = {
  all: 'post',
  events: 'event',
  help: 'helpRequest',
  polls: 'poll',
} as const;
const EMPTY_ICONS = {
  all: undefined,
  events: 'calendar',
  help: 'hand-left',
  polls: 'stats-chart',
} as const;

export default function FeedScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useFeedQuery(filter);
  const isUnfiltered = filter === 'all';
  const isFeedEmpty = isUnfiltered && query.data?.length === 0;

  function openComposer(): void {
    if (isDraftEmpty(usePostDraftStore.getState()))
      usePostDraftStore.setState({ kind: KIND_BY_FILTER[filter] });
    router.navigate('/posts/new');
  }

  const actions = (
    <>
      {!isFeedEmpty && (
        <IconButton
          icon="search"
          label={t('search.title')}
          onPress={() => router.navigate('/posts/search')}
        />
      )}
      <IconButton icon="add" variant="primary" label={t('composer.title')} onPress={openComposer} />
    </>
  );

  const emptyState = (
    <EmptyState icon={EMPTY_ICONS[filter]} title={t(`feed.empty.${filter}`)}>
      <Button label={t(`feed.write.${filter}`)} onPress={openComposer} />
      {isUnfiltered && (
        <Button
          variant="secondary"
          label={t('invite.title')}
          onPress={() => router.navigate('/building/invite')}
        />
      )}
    </EmptyState>
  );

  return (
    <TabScreen title={t('feed.title')} actions={actions}>
      {!isFeedEmpty && (
        <ChipRow
          label={t('feed.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`feed.filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      <OfflineBanner />
      <QueryContent query={query} skeleton={<CardsSkeleton />} emptyState={emptyState}>
        {(posts) => (
          <PostList
            key={filter}
            posts={posts}
            query={query}
            header={isUnfiltered ? <PinnedNotices /> : undefined}
            onRefresh={refreshFeed}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
