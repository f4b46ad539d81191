import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RowList } from '@/components/ui/list';
import { QueryContent } from '@/components/ui/query-content';
import { SearchField } from '@/components/ui/search-field';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useResidentsQuery } from '@/hooks/members';
import { buildSearchIndex, searchResidents } from '@/utils/people';
import { ResidentRow } from './resident-row';

interface ResidentSearchProps {
  excludedUserId?: string;
  /** Defaults to opening the profile. */
  onSelect?: (userId: string) => unknown;
}

export function ResidentSearch({ excludedUserId, onSelect }: ResidentSearchProps) {
  const { t, i18n } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useResidentsQuery();
  const searchIndex = useMemo(
    () => buildSearchIndex(query.data ?? [], i18n.language),
    [query.data, i18n.language],
  );
  const isSearching = searchText.trim() !== '';
  const hasNeighbors = (query.data?.length ?? 0) > 1;

  const noResults = (
    <EmptyState
      icon="search"
      title={t('directory.noResults', { query: searchText.trim() })}
      message={t('directory.noResultsHint')}
    />
  );
  const inviteButton = (
    <Button
      variant={hasNeighbors ? 'secondary' : 'accent'}
      icon="person-add-outline"
      label={t('invite.title')}
      onPress={() => router.navigate('/building/invite')}
    />
  );

  const footer = (
    <View className="pt-3">
      {hasNeighbors ? (
        inviteButton
      ) : (
        <EmptyState title={t('directory.empty')}>{inviteButton}</EmptyState>
      )}
    </View>
  );

  return (
    <>
      <SearchField label={t('directory.search')} value={searchText} onChangeText={setSearchText} />
      <QueryContent query={query} skeleton={<RowsSkeleton />}>
        {() => (
          <RowList
            data={searchResidents(searchIndex, searchText).filter(
              ({ userId }) => userId !== excludedUserId,
            )}
            keyExtractor={(resident) => resident.userId}
            renderRow={(resident) => <ResidentRow resident={resident} onSelect={onSelect} />}
            onRefresh={query.refetch}
            ListEmptyComponent={isSearching ? noResults : null}
            ListFooterComponent={isSearching ? null : footer}
          />
        )}
      </QueryContent>
    </>
  );
}
