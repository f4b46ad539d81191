import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/components/building/info-card';
import { StackHeader } from '@/components/navigation/stack-header';
import { OfflineBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { CardSeparator, List } from '@/components/ui/list';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useInfoQuery } from '@/hooks/info';
import { useIsAdmin } from '@/hooks/me';

const openNewEntry = () => router.navigate(`/building/info/${randomUUID()}`);

export default function BuildingInfoScreen() {
  const { t } = useTranslation();
  const query = useInfoQuery();
  const isAdmin = useIsAdmin();
  const emptyState = (
    <EmptyState title={t('info.empty')} message={t('info.emptyHint')}>
      {isAdmin && <Button label={t('info.addFirst')} onPress={openNewEntry} />}
    </EmptyState>
  );
  return (
    <Screen>
      <StackHeader title={t('info.title')}>
        {isAdmin && (
          <IconButton icon="add" variant="primary" label={t('info.add')} onPress={openNewEntry} />
        )}
      </StackHeader>
      <OfflineBanner />
      <QueryContent
        query={query}
        skeleton={<CardsSkeleton hasAuthor={false} />}
        emptyState={emptyState}
      >
        {(entries) => (
          <List
            data={entries}
            keyExtractor={(entry) => entry.id}
            renderItem={({ item }) => <InfoCard entry={item} />}
            ItemSeparatorComponent={CardSeparator}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
