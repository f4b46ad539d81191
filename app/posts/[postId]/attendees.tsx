import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ResidentRow } from '@/components/directory/resident-row';
import { StackHeader } from '@/components/navigation/stack-header';
import { OfflineBanner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { RowList } from '@/components/ui/list';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useAttendeesQuery } from '@/hooks/posts';

export default function AttendeesScreen() {
  const { t } = useTranslation();
  const query = useAttendeesQuery(useLocalSearchParams<{ postId: string }>().postId);
  return (
    <Screen>
      <StackHeader title={t('event.attendees')} />
      <OfflineBanner />
      <QueryContent
        query={query}
        skeleton={<RowsSkeleton rowCount={4} />}
        emptyState={<EmptyState title={t('event.noAttendees')} />}
        notFoundTitle={t('post.notFound')}
      >
        {(residents) => (
          <RowList
            data={residents}
            keyExtractor={(resident) => resident.userId}
            renderRow={(resident) => <ResidentRow resident={resident} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
