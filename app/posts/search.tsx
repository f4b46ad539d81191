import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { PostList } from '@/components/feed/post-list';
import { StackHeader } from '@/components/navigation/stack-header';
import { OfflineBanner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { usePostSearchQuery } from '@/hooks/posts';

const DEBOUNCE_MS = 250;

/** Sits at the top instead of the center, where the keyboard would cover it. */
function SearchNotice({ title, message }: { title: string; message: string }) {
  return (
    <ScrollContent>
      <EmptyState icon="search" title={title} message={message} />
    </ScrollContent>
  );
}

function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const query = usePostSearchQuery(searchText);
  if (query.data?.length === 0)
    return (
      <SearchNotice
        title={t('search.noResults', { query: searchText })}
        message={t('search.noResultsHint')}
      />
    );
  return (
    <QueryContent query={query} skeleton={<CardsSkeleton />}>
      {(posts) => (
        <PostList key={searchText} posts={posts} query={query} onRefresh={query.refetch} />
      )}
    </QueryContent>
  );
}

export default function PostSearchScreen() {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), DEBOUNCE_MS);
  return (
    <Screen>
      <StackHeader title={t('search.title')} />
      <SearchField
        autoFocus
        label={t('search.field')}
        value={typedText}
        onChangeText={setTypedText}
      />
      <OfflineBanner message={t('offline.search')} />
      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <SearchNotice title={t('search.intro')} message={t('search.introHint')} />
      )}
    </Screen>
  );
}
