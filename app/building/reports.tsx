import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/navigation/stack-header';
import { ReportCard } from '@/components/reports/report-card';
import { OfflineBanner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { CardSeparator, List } from '@/components/ui/list';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useReportsQuery } from '@/hooks/reports';

export default function ReportsScreen() {
  const { t } = useTranslation();
  const query = useReportsQuery();
  return (
    <Screen>
      <StackHeader title={t('reports.title')} />
      <OfflineBanner />
      <QueryContent
        query={query}
        skeleton={<CardsSkeleton />}
        emptyState={<EmptyState title={t('reports.empty')} message={t('reports.emptyHint')} />}
      >
        {(reports) => (
          <List
            data={reports}
            keyExtractor={(report) => report.id}
            renderItem={({ item }) => <ReportCard report={item} />}
            ItemSeparatorComponent={CardSeparator}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
