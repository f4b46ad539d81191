import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Card, RowGroup } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { StaticRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section';
import { Spinner } from '@/components/ui/spinner';
import { useJoinRequestsQuery } from '@/hooks/members';
import { JoinRequestCard } from './join-request-card';

export function JoinRequests() {
  const { t } = useTranslation();
  const { data: requests, error, isPending, refetch } = useJoinRequestsQuery();
  return (
    <>
      <SectionHeading
        title={t('members.requests')}
        trailing={<Badge count={requests?.length ?? 0} />}
      />
      {isPending && (
        <Card>
          <Spinner />
        </Card>
      )}
      {error && !requests && <ErrorState error={error} onRetry={refetch} />}
      {requests?.map((request) => (
        <JoinRequestCard key={request.id} request={request} />
      ))}
      {requests?.length === 0 && (
        <RowGroup>
          <StaticRow
            icon="checkmark-done"
            title={t('members.noRequests')}
            subtitle={t('members.noRequestsHint')}
          />
        </RowGroup>
      )}
    </>
  );
}
