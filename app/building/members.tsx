import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InviteCard } from '@/components/building/invite-card';
import { ResidentRow } from '@/components/directory/resident-row';
import { JoinRequests } from '@/components/members/join-requests';
import { StackHeader } from '@/components/navigation/stack-header';
import { OfflineBanner } from '@/components/ui/banner';
import { RowList } from '@/components/ui/list';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { refetchMembers, useResidentsQuery } from '@/hooks/members';

export default function MembersScreen() {
  const { t } = useTranslation();
  const query = useResidentsQuery();
  return (
    <Screen>
      <StackHeader title={t('members.title')} />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<RowsSkeleton />}>
        {(residents) => (
          <RowList
            data={residents}
            keyExtractor={(resident) => resident.userId}
            renderRow={(resident) => <ResidentRow resident={resident} />}
            onRefresh={refetchMembers}
            ListHeaderComponent={
              <View className="gap-3 pb-3">
                <InviteCard canRegenerate />
                <JoinRequests />
                <SectionHeading
                  title={t('members.residents')}
                  trailing={
                    <Text variant="caption" color="foreground-tertiary">
                      {residents.length}
                    </Text>
                  }
                />
              </View>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
