import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Block } from '@/api/schema';
import { StackHeader } from '@/components/navigation/stack-header';
import { OfflineBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RowList } from '@/components/ui/list';
import { PersonSummary } from '@/components/ui/person-summary';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { setBlocked, useBlocksQuery } from '@/hooks/blocks';
import { useTheme } from '@/theme/theme';
import { getPersonName, getProfile } from '@/utils/people';
import { joinLabels } from '@/utils/text';

function BlockRow({ userId, person }: Block) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const profile = getProfile(person);
  const name = getPersonName(person);
  return (
    <View className={clsx('gap-3 px-4 py-3', !isLargeText && 'flex-row items-center')}>
      <View accessible className={clsx(!isLargeText && 'flex-1')}>
        <PersonSummary profile={profile} name={name} details={profile?.apartmentLabel} />
      </View>
      <Button
        isCompact
        variant="secondary"
        label={t('blocks.unblock')}
        accessibilityLabel={joinLabels(t('blocks.unblock'), name)}
        onPress={() => setBlocked(userId, false)}
      />
    </View>
  );
}

export default function BlockedScreen() {
  const { t } = useTranslation();
  const query = useBlocksQuery();
  return (
    <Screen>
      <StackHeader title={t('blocks.title')} />
      <OfflineBanner />
      <QueryContent
        query={query}
        skeleton={<RowsSkeleton rowCount={3} />}
        emptyState={<EmptyState title={t('blocks.empty')} message={t('blocks.emptyHint')} />}
      >
        {(blocks) => (
          <RowList
            data={blocks}
            keyExtractor={(block) => block.userId}
            renderRow={(block) => <BlockRow {...block} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
